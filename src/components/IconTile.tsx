import type { ReactElement } from 'react';
import { useAppTheme } from '../hooks/useAppTheme';
import type { Tone } from '../theme';
import { AppIcon, type IconName } from './AppIcon';
import { Tile } from './Tile';

const ICON_RATIO = 0.55;

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'accent',
  size = 32,
}: IconTileProps): ReactElement {
  const { tones } = useAppTheme();
  return (
    <Tile size={size} backgroundColor={tones[tone].background}>
      <AppIcon name={icon} color={tone} size={Math.round(size * ICON_RATIO)} />
    </Tile>
  );
}
