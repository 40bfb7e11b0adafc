import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useDebouncedCallback } from 'use-debounce';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useDependencies } from '../../hooks/useDependencies';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { ChartLayout } from '../../services/chart/chartLayout';
import type { ChartSeries } from '../../services/chart/chartSeries';
import { ChartReadout } from './ChartReadout';
import { createStyles } from './styles/ChartScrubber.styles';

/** A drag scrubs if it moves this far sideways before it scrolls. */
const SCRUB_DISTANCE = 6;
const SCROLL_DISTANCE = 10;
/** A scroll that starts within this time shows no cursor. */
const HOLD_DELAY_MS = 150;

interface ChartScrubberProps {
  series: ChartSeries;
  layout: ChartLayout;
}

/** Covers a TrendChart and owns the cursor, so scrubbing renders nothing else. */
export function ChartScrubber({
  series,
  layout,
}: ChartScrubberProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const backgroundColor = useAppTheme().metricColors[series.metric];
  const { haptics } = useDependencies();
  const [index, setIndex] = useState<number | null>(null);
  // Several gesture events can arrive between two renders.
  const latestIndex = useRef(0);

  function moveCursor(x: number): void {
    latestIndex.current = layout.findIndex(x);
    setIndex(latestIndex.current);
  }

  const scheduleCursor = useDebouncedCallback(moveCursor, HOLD_DELAY_MS);

  const gesture = usePanGesture({
    testID: 'chart-scrub',
    disableReanimated: true,
    activeOffsetX: [-SCRUB_DISTANCE, SCRUB_DISTANCE],
    failOffsetY: [-SCROLL_DISTANCE, SCROLL_DISTANCE],
    onBegin: ({ x }) => scheduleCursor(x),
    onActivate: () => scheduleCursor.flush(),
    onUpdate: ({ x }) => {
      if (layout.findIndex(x) !== latestIndex.current) {
        haptics.playSelectionTick();
        moveCursor(x);
      }
    },
    onFinalize: () => {
      scheduleCursor.cancel();
      setIndex(null);
    },
  });

  const point = index === null ? undefined : layout.points[index];
  return (
    <View pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <View pointerEvents="none" style={styles.readoutArea}>
        {index !== null && <ChartReadout series={series} index={index} />}
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={{ height: layout.height }}>
          {point && (
            <View
              pointerEvents="none"
              style={[styles.cursor, { left: point.x }]}
            >
              <View
                style={[
                  styles.line,
                  { backgroundColor, height: layout.plot.bottom },
                ]}
              />
              {point.y !== null && (
                <View style={[styles.dot, { backgroundColor, top: point.y }]} />
              )}
            </View>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}
