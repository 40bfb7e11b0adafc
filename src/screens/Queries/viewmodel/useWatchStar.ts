import { useActivePropertyRef } from '../../../hooks/useActiveProperty';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDependencies } from '../../../hooks/useDependencies';
import { useIsPro } from '../../../hooks/useIsPro';
import { useToast } from '../../../hooks/useToast';
import { pinQueries } from '../../../repositories/watchlistRepository';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  queriesPinned,
  queryUnpinned,
  selectWatchItem,
} from '../../../store/watchlistSlice';

interface WatchStarViewModel {
  /** Always false on the free tier, which hides the watchlist. */
  isWatched: boolean;
  toggleWatch: () => void;
}

export function useWatchStar(query: string): WatchStarViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { haptics } = useDependencies();
  const showToast = useToast();
  const isPro = useIsPro();
  const property = useActivePropertyRef();
  const item = useAppSelector(state => selectWatchItem(state, property, query));

  function toggleWatch(): void {
    if (!isPro) {
      navigation.navigate('Paywall');
      return;
    }
    haptics.playSelectionTick();
    if (item) {
      dispatch(queryUnpinned({ property, query }));
      showToast('Removed from your watchlist', {
        label: 'Undo',
        onPress: () => dispatch(queriesPinned({ property, items: [item] })),
      });
    } else {
      const { error } = dispatch(pinQueries(property, [query]));
      showToast(error ?? 'Added to your watchlist');
    }
  }

  return { isWatched: isPro && item !== undefined, toggleWatch };
}
