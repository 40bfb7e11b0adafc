import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Writes `json` to the App Group and reloads the widgets. */
  saveSnapshot(json: string): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('WidgetSnapshotIOS');
