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
  const [shownCount, setShownCount] = useState(initialCount);
  return {
    shownItems: items.slice(0, shownCount),
    hiddenCount: Math.max(items.length - shownCount, 0),
    showMore: () => setShownCount(shownCount + EXPANSION_SIZE),
  };
}
