import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAppTheme } from '../hooks/useAppTheme';
import { type CsvSource, useCsvSharing } from '../hooks/useCsvSharing';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { IconButton } from './IconButton';
import { createStyles } from './styles/IconButton.styles';

interface CsvButtonProps {
  /** The button is disabled without it. */
  source: CsvSource | undefined;
  color?: 'primary' | 'onPrimary';
}

/** The header action that exports a list. */
export function CsvButton({
  source,
  color = 'primary',
}: CsvButtonProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { colors } = useAppTheme();
  const sharing = useCsvSharing();
  if (sharing.isPending) {
    return (
      <ActivityIndicator
        aria-label="Exporting"
        color={color === 'primary' ? colors.text : colors.onPrimary}
        style={styles.button}
      />
    );
  }
  return (
    <IconButton
      icon="export-variant"
      label="Export as CSV"
      color={color}
      isDisabled={source === undefined}
      onPress={() => source && sharing.runAction(source)}
    />
  );
}
