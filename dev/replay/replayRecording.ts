import packageJson from '../../package.json';
import { getSituation } from '../../src/grading/situations';
import { DELIVERY_DELAY_MS, Recorder } from '../../src/recording/Recorder';
import { readStreamInfos } from '../../src/sensors/availability';
import type { SessionStore } from '../../src/storage/SessionStore';
import type { DeviceInfo } from '../../src/types/services';
import type { SessionRecord, SituationId } from '../../src/types/sessions';
import { FOREGROUND_LIFECYCLE } from '../simulation/foregroundLifecycle';
import { ManualSensorSource } from '../simulation/ManualSensorSource';
import { VirtualClock } from '../simulation/VirtualClock';
import type { Recording } from './recording';
import { listReplaySteps } from './steps';

/** Constant, like the virtual clock's start date, so that the same input gives the same output. */
const SESSION_ID = '00000000-0000-4000-8000-000000000000';

function buildDeviceInfo({ deviceModel, platform }: Recording): DeviceInfo {
  const appVersion = packageJson.version;
  return { model: deviceModel, platform, osVersion: '', appVersion, languageCodes: [] };
}

/** Runs the app's recorder on `recording`, and returns the record as `store` holds it. */
export async function replayRecording(
  recording: Recording,
  situationId: SituationId,
  store: SessionStore,
): Promise<SessionRecord> {
  const clock = new VirtualClock();
  const sensorSource = new ManualSensorSource([...recording.streams.keys()]);
  const deviceInfo = buildDeviceInfo(recording);
  const recorder = new Recorder({
    sessionId: SESSION_ID,
    situation: getSituation(situationId),
    streamInfos: await readStreamInfos(sensorSource),
    store,
    services: { sensorSource, clock, deviceInfo, lifecycle: FOREGROUND_LIFECYCLE },
  });

  recorder.startWarmUp();
  await recorder.startMeasuring();
  for (const step of listReplaySteps(recording)) {
    await clock.advanceTimeTo(step.timeMs);
    if (step.type === 'event') {
      sensorSource.deliverEvent(step.streamId, step.event);
    } else {
      await (step.type === 'pause' ? recorder.pauseRun() : recorder.resumeRun());
    }
  }
  await clock.advanceTimeTo(recording.durationMs);
  await Promise.all([recorder.stopRun(), clock.advanceTime(DELIVERY_DELAY_MS)]);

  const { phase } = recorder.state.getState();
  const record = await store.readRecord(SESSION_ID);
  if (phase !== 'saved' || !record) {
    throw new Error(`The session was not saved: the run ended in phase "${phase}"`);
  }
  return record;
}
