import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  useFlashListContext,
} from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

interface CellProps extends ViewProps {
  index: number;
}

function Cell({ index, onLayout, ...viewProps }: CellProps): ReactElement {
  const list = useFlashListContext();

  function reportLayout(event: LayoutChangeEvent): void {
    // FlashList throws on an event that arrives after `data` has lost `index`.
    if (list?.getRef()?.getLayout(index) !== undefined) {
      onLayout?.(event);
    }
  }

  return <View {...viewProps} onLayout={reportLayout} />;
}

interface LongListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A FlashList whose `data` may shrink, or gain a first item, at any time. */
export function LongList<Item>(props: LongListProps<Item>): ReactElement {
  return (
    <FlashList
      CellRendererComponent={Cell}
      // The default would leave a new first item above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
