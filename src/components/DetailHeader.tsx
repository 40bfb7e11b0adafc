import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { AppText, COMPACT_FONT_SCALE_LIMIT } from './AppText';
import { IconButton } from './IconButton';
import { createStyles } from './styles/DetailHeader.styles';

interface DetailHeaderProps {
  title?: string;
  /** `back` and `close` both return to the previous screen. */
  navigationButton?: 'back' | 'close' | 'none';
  actions?: ReactNode;
}

export function DetailHeader({
  title,
  navigationButton = 'back',
  actions,
}: DetailHeaderProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const { goBack } = useAppNavigation();
  return (
    <View style={[styles.header, { marginTop: top }]}>
      {navigationButton === 'back' && (
        <IconButton icon="arrow-left" label="Back" onPress={goBack} />
      )}
      {navigationButton === 'close' && (
        <IconButton icon="close" label="Close" onPress={goBack} />
      )}
      <View
        style={[
          styles.titleArea,
          navigationButton === 'none' && styles.indented,
        ]}
      >
        {title ? (
          <AppText
            role="heading"
            size="title"
            weight="bold"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.title}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
