import type { ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useWatchStar } from '../viewmodel/useWatchStar';

interface WatchStarProps {
  query: string;
}

export function WatchStar({ query }: WatchStarProps): ReactElement {
  const color = useAppTheme().statusColors.warning;
  const { isWatched, toggleWatch } = useWatchStar(query);
  return (
    <IconButton
      icon={isWatched ? 'star' : 'star-outline'}
      label={`${isWatched ? 'Stop watching' : 'Watch'} ${query}`}
      size={22}
      color="secondary"
      iconStyle={isWatched && { color }}
      onPress={toggleWatch}
    />
  );
}
