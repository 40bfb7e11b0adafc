import type { HomeWidget } from '../../src/platform/HomeWidget';
import type { Unsubscribe } from '../../src/types';
import {
  widgetSnapshotSchema,
  type WidgetSnapshot,
} from '../../src/widget/widgetSnapshot';

export interface FakeHomeWidget extends HomeWidget {
  getSnapshot(): WidgetSnapshot | null;
  /** Calls `listener` after each published snapshot. */
  subscribe(listener: () => void): Unsubscribe;
}

export function createFakeHomeWidget(): FakeHomeWidget {
  const listeners = new Set<() => void>();
  let currentSnapshot: WidgetSnapshot | null = null;

  return {
    async publishSnapshot(snapshot) {
      // A phone would show "No property yet" for an invalid snapshot.
      currentSnapshot = widgetSnapshotSchema.nullable().parse(snapshot);
      listeners.forEach(listener => listener());
    },
    getSnapshot: () => currentSnapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
