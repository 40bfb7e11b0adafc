import type { PageCheck, SitemapRef } from '../../../services/pageCheck';
import { useAppSelector } from '../../../store/hooks';
import { selectPageCheck } from '../../../store/pageChecksSlice';

/**
 * Gives the running or paused check of `sitemap`, or of another file of its
 * index. One that reached the free limit is hidden while it awaits a purchase.
 */
export function usePageCheck(sitemap: SitemapRef): PageCheck | undefined {
  const check = useAppSelector(state => selectPageCheck(state, sitemap));
  return check?.pause?.failure.code === 'free_limit_reached'
    ? undefined
    : check;
}
