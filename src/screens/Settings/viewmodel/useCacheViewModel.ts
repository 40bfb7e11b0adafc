import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import {
  type AsyncAction,
  useAsyncAction,
} from '../../../hooks/useAsyncAction';
import { useDependencies } from '../../../hooks/useDependencies';
import { useFailureToast, useToast } from '../../../hooks/useToast';
import {
  clearCache,
  useGetCacheSizeQuery,
} from '../../../repositories/cacheRepository';
import { formatSize } from '../../../services/sizeFormat';
import { useAppDispatch } from '../../../store/hooks';

interface CacheViewModel {
  cacheSize: string | undefined;
  cacheClearing: AsyncAction<[]>;
}

function formatCacheSize(byteCount: number, locale: string): string {
  return byteCount === 0 ? 'Empty' : formatSize(byteCount, locale);
}

export function useCacheViewModel(): CacheViewModel {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { locale } = useDependencies();

  const cacheClearing = useAsyncAction(async () => {
    await dispatch(clearCache());
    showToast('Cache cleared. Your history, watchlist and alerts are kept.');
  });
  useFailureToast(cacheClearing.failure);

  const isFocused = useDeferredValue(useIsFocused());
  // Each time that `skip` turns false, the size is read again.
  const { data: cacheSize } = useGetCacheSizeQuery(undefined, {
    skip: !isFocused || cacheClearing.isPending,
    refetchOnMountOrArgChange: true,
  });

  return {
    cacheSize:
      cacheSize === undefined ? undefined : formatCacheSize(cacheSize, locale),
    cacheClearing,
  };
}
