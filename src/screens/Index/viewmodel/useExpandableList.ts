import { useState } from 'react';

const EXPANSION_SIZE = 20;

export interface ExpandableList<Item> {
  shownItems: Item[];
  hiddenCount: number;
  showMore: () => void;
}

export function useExpandableList<Item>(
  items: Item[],
  initialCount: number,
): ExpandableList<Item> {
  const [limit, setLimit] = useState(initialCount);
  // The button that shows more would take the room of a single hidden item.
  const shownCount = items.length > limit + 1 ? limit : items.length;
  return {
    shownItems: items.slice(0, shownCount),
    hiddenCount: items.length - shownCount,
    showMore: () => setLimit(limit + EXPANSION_SIZE),
  };
}
