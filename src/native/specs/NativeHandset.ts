import { type TurboModule, TurboModuleRegistry } from 'react-native';

export type SensorHardware = {
  name: string;
  vendor: string;
  maximumRange: number;
  resolution: number;
  /** 0 for a sensor that reports only on change. */
  minDelayUs: number;
};

export type LocationState = {
  hasReceiver: boolean;
  isEnabled: boolean;
};

export interface Spec extends TurboModule {
  /** The clock of every event's `uptimeMs`. It ignores the date and stops during deep sleep. */
  getUptimeMs(): number;
  /** Resolves with no value for an absent sensor, and always on iOS. */
  readSensorHardware(streamId: string): Promise<SensorHardware | null | undefined>;
  readLocationState(): Promise<LocationState>;
  /** True when the build has a Maps key and, on Android, the phone has Play services. */
  isMapSupported(): boolean;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Handset');
