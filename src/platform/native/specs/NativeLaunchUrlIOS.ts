import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves to no value unless a URL opened the scene. */
  getLaunchUrl(): Promise<string | null>;
}

export default TurboModuleRegistry.get<Spec>('LaunchUrlIOS');
