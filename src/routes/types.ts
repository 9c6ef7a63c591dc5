import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { StreamInfos } from '../sensors/availability';
import type { SensorId } from '../types/sensors';
import type { SituationId } from '../types/sessions';

export type RouteParameters = {
  Notice: undefined;
  Home: undefined;
  SituationList: undefined;
  SituationDetail: { situationId: SituationId };
  Run: { situationId: SituationId; streamInfos: StreamInfos };
  SensorPicker: undefined;
  LiveView: { sensorId: SensorId };
  SessionList: undefined;
  SessionDetail: { sessionId: string };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>;
