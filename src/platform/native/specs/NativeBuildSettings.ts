import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Returns RANKLINE_SERVER_HOST. A release build fails without it. */
  getServerHost(): string;
}

export default TurboModuleRegistry.getEnforcing<Spec>('BuildSettings');
