import { z } from 'zod';
import { hasWriteAccess, WRITE_SCOPE } from '../services/account';
import { FailureError, toFailure } from '../services/failure';
import { selectAccount } from '../store/accountsSlice';
import type { AppThunk } from '../store/appStore';
import { pageCheckEnded } from '../store/pageChecksSlice';
import { selectProperty } from '../store/propertiesSlice';
import type { RootState } from '../store/slices';
import type { PropertyRef, Sitemap } from '../types';
import { propertyRepository } from './propertyRepository';
import { recountSitemaps, sitemapRepository } from './sitemapRepository';

export interface SitemapWrite {
  property: PropertyRef;
  path: string;
  /** The list before the write. */
  sitemaps: Sitemap[];
}

const UNREAD_SITEMAP = {
  isIndex: false,
  submitted: 0,
  imageCount: 0,
  videoCount: 0,
  newsCount: 0,
  warnings: 0,
  errors: 0,
};

function hasWriteRights(state: RootState, property: PropertyRef): boolean {
  const level = selectProperty(state, property)?.permissionLevel;
  return level === 'owner' || level === 'full';
}

/** Tests the rights before the scope, because consent does not add rights. */
function requireWriteAccess(property: PropertyRef): AppThunk {
  return async (dispatch, getState) => {
    const { accountId } = property;
    if (!hasWriteRights(getState(), property)) {
      // An owner may have granted them since the list was stored.
      await dispatch(
        propertyRepository.endpoints.refreshProperties.initiate(
          { accountId },
          { subscribe: false, forceRefetch: true },
        ),
      );
    }
    if (!hasWriteRights(getState(), property)) {
      throw new FailureError(
        'permission_denied',
        'permissionLevel must be owner or full',
      );
    }
    if (!hasWriteAccess(selectAccount(getState(), accountId)?.scopes ?? [])) {
      throw new FailureError(
        'scope_required',
        `scope ${WRITE_SCOPE} was not granted`,
      );
    }
  };
}

function sendWrite(
  method: 'PUT' | 'DELETE',
  { property, path }: SitemapWrite,
): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    const { accountId, siteUrl } = property;
    await dispatch(requireWriteAccess(property));
    await apiClient.sendRequest(
      { accountId, method, path: '/sitemaps', params: { siteUrl, path } },
      z.null(),
    );
  };
}

/** Shows and caches `sitemaps` at once, then fetches Google's own list. */
function replaceList(property: PropertyRef, sitemaps: Sitemap[]): AppThunk {
  return async dispatch => {
    const { upsertQueryData, invalidateTags } = sitemapRepository.util;
    await dispatch(upsertQueryData('listSitemaps', property, { sitemaps }));
    dispatch(invalidateTags(['Sitemaps']));
  };
}

/** Submits `path`, or resubmits and recounts it if it is already listed. */
export function submitSitemap(write: SitemapWrite): AppThunk {
  return async (dispatch, _getState, { dependencies: { clock } }) => {
    const { property, path, sitemaps } = write;
    await dispatch(sendWrite('PUT', write));

    const previous = sitemaps.find(sitemap => sitemap.path === path);
    const submitted = {
      ...(previous ?? UNREAD_SITEMAP),
      path,
      isPending: true,
      lastSubmitted: new Date(clock.getTime()).toISOString(),
    };
    await dispatch(
      replaceList(property, [
        submitted,
        ...sitemaps.filter(sitemap => sitemap !== previous),
      ]),
    );
    if (previous) {
      // The write succeeded, and a failed recount keeps the dated counts.
      dispatch(recountSitemaps(property, [path])).catch(() => undefined);
    }
  };
}

export function deleteSitemap(write: SitemapWrite): AppThunk {
  return async dispatch => {
    const { property, path, sitemaps } = write;
    try {
      await dispatch(sendWrite('DELETE', write));
    } catch (error) {
      // It was deleted elsewhere, or by an attempt whose response was lost.
      if (toFailure(error).code !== 'not_found') {
        throw error;
      }
    }
    dispatch(pageCheckEnded({ ...property, path }));
    await dispatch(
      replaceList(
        property,
        sitemaps.filter(sitemap => sitemap.path !== path),
      ),
    );
  };
}
