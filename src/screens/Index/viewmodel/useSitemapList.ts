import { useActivePropertyRef } from '../../../hooks/useActiveProperty';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCachedResult } from '../../../hooks/useCachedResult';
import { useFailureToast } from '../../../hooks/useToast';
import {
  recountSitemaps,
  useListSitemapsQuery,
  zSitemapList,
} from '../../../repositories/sitemapRepository';
import { useAppDispatch } from '../../../store/hooks';
import type { Resource, SitemapList } from '../../../types';

interface SitemapListState {
  list: Resource<SitemapList>;
  /** Fetches the list again and recounts the sitemaps at `paths`. Never rejects. */
  refreshSitemaps: (paths: string[]) => Promise<unknown>;
}

export function useSitemapList(): SitemapListState {
  const dispatch = useAppDispatch();
  const property = useActivePropertyRef();
  const list = useCachedResult(useListSitemapsQuery(property), zSitemapList);
  const recount = useAsyncAction((paths: string[]) =>
    dispatch(recountSitemaps(property, paths)),
  );
  // A sitemap that was deleted elsewhere disappears from the refreshed list.
  useFailureToast(
    recount.failure?.code === 'not_found' ? undefined : recount.failure,
  );
  return {
    list,
    refreshSitemaps: paths =>
      Promise.all([list.refreshData(), recount.runAction(paths)]),
  };
}
