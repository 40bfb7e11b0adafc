import type { WidgetSnapshot } from '../widget/widgetSnapshot';

export interface HomeWidget {
  /**
   * Replaces the stored snapshot and redraws every widget on the home screen.
   * Null shows "No property yet".
   */
  publishSnapshot(snapshot: WidgetSnapshot | null): Promise<void>;
}
