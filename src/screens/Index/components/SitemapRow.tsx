import { type ReactElement, useState } from 'react';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppIcon } from '../../../components/AppIcon';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { Sitemap } from '../../../types';
import { createStyles } from '../styles/SitemapRow.styles';
import { SitemapSummary } from './SitemapSummary';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete sitemap' }];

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

  function renderDeleteButton(swipeable: SwipeableMethods): ReactElement {
    return (
      <AppPressable
        aria-hidden={!isSwiped}
        onPress={() => {
          swipeable.close();
          onDelete();
        }}
        style={styles.deleteButton}
      >
        <AppIcon name="trash-can-outline" color="onPrimary" />
        <AppText size="caption" weight="semibold" color="onPrimary">
          Delete
        </AppText>
      </AppPressable>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={(_progress, _translation, swipeable) =>
        renderDeleteButton(swipeable)
      }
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
