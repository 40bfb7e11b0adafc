import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Deletes the files that react-native-share wrote for the share sheet. */
  deleteFiles(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SharedFiles');
