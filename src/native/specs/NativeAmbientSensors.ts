import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type AmbientChange = {
  streamId: string;
  /** Illuminance in lx, or distance in cm. iOS reports a distance of 0 or `maximumRange`. */
  value: number;
  maximumRange: number;
  uptimeMs: number;
};

/** Each `streamId` is "light" or "proximity". iOS has proximity only. */
export interface Spec extends TurboModule {
  hasSensor(streamId: string): Promise<boolean>;
  /** Emits the current value, then each change. Rejects when the sensor does not start. */
  startUpdates(streamId: string): Promise<void>;
  stopUpdates(streamId: string): void;
  readonly onChange: CodegenTypes.EventEmitter<AmbientChange>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AmbientSensors');
