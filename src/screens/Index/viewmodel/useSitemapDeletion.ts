import { useState } from 'react';
import { useActivePropertyRef } from '../../../hooks/useActiveProperty';
import { useToast } from '../../../hooks/useToast';
import { deleteSitemap } from '../../../repositories/sitemapWriteRepository';
import { useAppDispatch } from '../../../store/hooks';
import type { Sitemap } from '../../../types';
import { formatUrlInProperty } from '../services/urlFormat';
import { type SitemapWriteState, useSitemapWrite } from './useSitemapWrite';

export interface SitemapDeletion {
  sitemapName: string;
  /** Asks for confirmation. */
  openDialog: (path: string) => void;
  write: SitemapWriteState;
}

export function useSitemapDeletion(
  sitemaps: Sitemap[],
  onDeleted?: () => void,
): SitemapDeletion {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const property = useActivePropertyRef();
  const [path, setPath] = useState('');
  const write = useSitemapWrite(async () => {
    await dispatch(deleteSitemap({ property, path, sitemaps }));
    showToast('Sitemap deleted');
    onDeleted?.();
  }, 'Couldn’t delete the sitemap');

  return {
    sitemapName: formatUrlInProperty(path, property.siteUrl),
    openDialog(sitemapPath) {
      setPath(sitemapPath);
      write.openPrompt();
    },
    write,
  };
}
