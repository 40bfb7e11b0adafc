import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Skeleton } from '../../../components/Skeleton';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import {
  PAGE_STATE_ORDER,
  PAGE_STATES,
  type PageCounts,
} from '../services/sitemapCounts';
import { createStyles } from '../styles/CoverageBar.styles';

interface CoverageBarProps {
  /** Without counts, the bar is empty, and pulses while `isCounting`. */
  counts: PageCounts | undefined;
  isCounting?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the same counts always stand beside it as text. */
export function CoverageBar({
  counts,
  isCounting = false,
  style,
}: CoverageBarProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  if (counts === undefined && isCounting) {
    return <Skeleton style={[styles.bar, style]} />;
  }
  if (!counts?.urlCount) {
    return <View style={[styles.bar, styles.unchecked, style]} />;
  }
  return (
    <View style={[styles.bar, style]}>
      {PAGE_STATE_ORDER.map(state => {
        const pageCount = counts[PAGE_STATES[state].countKey];
        return (
          pageCount > 0 && (
            <View
              key={state}
              style={[styles.segment, styles[state], { flexGrow: pageCount }]}
            />
          )
        );
      })}
    </View>
  );
}
