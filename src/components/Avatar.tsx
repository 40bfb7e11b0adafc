import type { ReactElement } from 'react';
import { useAppTheme } from '../hooks/useAppTheme';
import { AppText } from './AppText';
import { Tile } from './Tile';

const LARGE_SIZE = 48;

interface AvatarProps {
  /** Determines the letter and the colour. */
  name: string;
  size?: number;
  backgroundColor?: string;
}

function hashName(name: string): number {
  return [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
}

export function Avatar({
  name,
  size = 32,
  backgroundColor,
}: AvatarProps): ReactElement {
  const { avatarColors, colors } = useAppTheme();
  const shortName = name.replace(/^(https?:\/\/)?(www\.)?/, '');
  const [initial = ''] = shortName;
  const nameColor =
    avatarColors[hashName(shortName) % avatarColors.length] ?? colors.primary;
  return (
    <Tile size={size} backgroundColor={backgroundColor ?? nameColor}>
      <AppText
        size={size >= LARGE_SIZE ? 'heading' : 'label'}
        weight="bold"
        color="onPrimary"
        allowFontScaling={false}
      >
        {initial.toUpperCase()}
      </AppText>
    </Tile>
  );
}
