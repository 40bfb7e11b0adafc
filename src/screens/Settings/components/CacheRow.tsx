import type { ReactElement } from 'react';
import { ListRow } from '../../../components/ListRow';
import { useCacheViewModel } from '../viewmodel/useCacheViewModel';

/** Has its own view model, so that a change of focus renders only this row. */
export function CacheRow(): ReactElement {
  const { cacheSize, cacheClearing } = useCacheViewModel();
  return (
    <ListRow
      icon="delete-sweep-outline"
      title="Clear cache"
      value={cacheSize}
      isDisabled={cacheClearing.isPending}
      onPress={cacheClearing.runAction}
    />
  );
}
