import type { StreamInfos } from '../sensors/availability';
import { selectRequestedRateHz, type SensorRequest } from '../sensors/rates';
import type { SessionStore } from '../storage/SessionStore';
import type { Services } from '../types/services';
import type { Situation } from '../types/sessions';

export interface RunSetup {
  sessionId: string;
  situation: Situation;
  /** The statuses after the permission requests. They hold for the whole run. */
  streamInfos: StreamInfos;
  store: Pick<SessionStore, 'saveBatch'>;
  services: Pick<Services, 'sensorSource' | 'clock' | 'deviceInfo' | 'lifecycle'>;
}

export function listSensorRequests(situation: Situation): SensorRequest[] {
  return situation.requirements.map(({ sensorId, minRateHz }) => ({
    sensorId,
    rateHz: selectRequestedRateHz(minRateHz),
  }));
}
