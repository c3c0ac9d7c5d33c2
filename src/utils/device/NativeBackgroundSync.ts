import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** The app's own native module. Codegen reads this file, and needs its name and its `Spec`. */
export interface Spec extends TurboModule {
  begin(): Promise<void>;
  end(): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('BackgroundSync');
