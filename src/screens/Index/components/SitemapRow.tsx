import { type ReactElement, useState } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { AppIcon } from '../../../components/AppIcon';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { Sitemap } from '../../../types';
import { createStyles } from '../styles/SitemapRow.styles';
import { SitemapSummary } from './SitemapSummary';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete sitemap' }];

interface DeleteButtonProps {
  rowOffset: SharedValue<number>;
  isRevealed: boolean;
  onPress: () => void;
}

function DeleteButton({
  rowOffset,
  isRevealed,
  onPress,
}: DeleteButtonProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  // Under a closed row, its colour would show at the card's rounded corners.
  const visibility = useAnimatedStyle(() => ({
    opacity: rowOffset.get() < 0 ? 1 : 0,
  }));
  return (
    <Animated.View aria-hidden={!isRevealed} style={visibility}>
      <AppPressable onPress={onPress} style={styles.deleteButton}>
        <AppIcon name="trash-can-outline" color="onPrimary" />
        <AppText size="caption" weight="semibold" color="onPrimary">
          Delete
        </AppText>
      </AppPressable>
    </Animated.View>
  );
}

interface SitemapRowProps {
  sitemap: Sitemap;
  onDelete: () => void;
}

/** Opens the sitemap on a press, and reveals Delete on a swipe. */
export function SitemapRow({
  sitemap,
  onDelete,
}: SitemapRowProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const [isSwiped, setIsSwiped] = useState(false);

  return (
    <Swipeable
      overshootRight={false}
      onSwipeableWillOpen={() => setIsSwiped(true)}
      onSwipeableWillClose={() => setIsSwiped(false)}
      renderRightActions={(_progress, rowOffset, swipeable) => (
        <DeleteButton
          rowOffset={rowOffset}
          isRevealed={isSwiped}
          onPress={() => {
            swipeable.close();
            onDelete();
          }}
        />
      )}
    >
      <AppPressable
        feedback="highlight"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onDelete}
        disabled={isSwiped}
        onPress={() => navigation.navigate('Sitemap', { path: sitemap.path })}
        style={styles.row}
      >
        <SitemapSummary sitemap={sitemap} />
      </AppPressable>
    </Swipeable>
  );
}
