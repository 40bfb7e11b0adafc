import { randomInt } from 'node:crypto';
import type { PermissionLevel } from '../control/protocol';
import { createSiteNotFoundReply } from '../http/apiErrors';
import { getParameter } from '../http/parameters';
import { createJsonReply } from '../http/reply';
import type { EndpointHandler } from '../http/serveEndpoint';
import { isCreatorProfile } from '../sites/propertyUrls';
import type { Account } from '../state/Account';
import type { Property } from '../state/Property';
import {
  findProperty,
  getPermissionLevel,
  getSubject,
  listProperties,
  requireResourceCaller,
} from './access';

interface SiteEntry {
  siteUrl: string;
  permissionLevel: PermissionLevel;
  platformProperty?: { platform: string; handle?: string };
}

function formatSiteEntry(caller: Account, property: Property): SiteEntry {
  const { siteUrl } = property.site.spec;
  return {
    siteUrl,
    permissionLevel: getPermissionLevel(caller, property),
    platformProperty: isCreatorProfile(siteUrl)
      ? { platform: 'INSTAGRAM', handle: siteUrl.split('/')[1] }
      : undefined,
  };
}

export const listSitesHandler: EndpointHandler = {
  endpoint: 'sites',
  getSubject,
  createReply(state, request) {
    const caller = requireResourceCaller(state, request, 'read');
    const entries = listProperties(state, caller).map(property =>
      formatSiteEntry(caller, property),
    );
    if (entries.length === 0) {
      return createJsonReply({});
    }
    // Google's order changes between calls.
    const offset = randomInt(entries.length);
    return createJsonReply({
      siteEntry: [...entries.slice(offset), ...entries.slice(0, offset)],
    });
  },
};

export const getSiteHandler: EndpointHandler = {
  endpoint: 'sites',
  getSubject,
  createReply(state, request) {
    const caller = requireResourceCaller(state, request, 'read');
    const siteUrl = getParameter(request, 'siteUrl');
    const property = findProperty(state, caller, siteUrl, 'read');
    return property
      ? createJsonReply(formatSiteEntry(caller, property))
      : createSiteNotFoundReply(siteUrl);
  },
};
