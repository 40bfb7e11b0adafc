import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Clears the backup exclusion of an open async-storage database. */
  includeDatabase(databaseName: string): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('DatabaseBackupIOS');
