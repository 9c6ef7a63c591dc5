import { PERMISSION_IDS, type SimulationSettings } from '../../dev/simulation/settings';
import { SimulatedPhone } from '../../dev/simulation/SimulatedPhone';
import { VirtualClock } from '../../dev/simulation/VirtualClock';
import { getSituation } from '../../src/grading/situations';
import { DELIVERY_DELAY_MS, Recorder } from '../../src/recording/Recorder';
import { readStreamInfos } from '../../src/sensors/availability';
import type { SessionStore } from '../../src/storage/SessionStore';
import type { SensorId } from '../../src/types/sensors';
import type { Requirement, SituationId } from '../../src/types/sessions';
import type { SensorSource, StreamId } from '../../src/types/streams';
import { FakeLifecycle } from '../fakes/FakeLifecycle';
import { InMemorySessionStore } from '../fakes/InMemorySessionStore';
import { UnreliableStore } from '../fakes/UnreliableStore';
import { SESSION_ID, WHOLE_SESSION } from './records';

interface TestRunOptions {
  simulation?: Partial<SimulationSettings>;
  store?: SessionStore;
  /** Replaces the situation's requirements. */
  requirements?: Requirement[];
}

export interface DeliveredEvent {
  streamId: StreamId;
  timestampMs: number;
}

function logDeliveries(source: SensorSource, deliveredEvents: DeliveredEvent[]): SensorSource {
  return {
    getStreamInfo: streamId => source.getStreamInfo(streamId),
    subscribe: (streamId, rateHz, observer) =>
      source.subscribe(streamId, rateHz, {
        onFault: observer.onFault,
        onEvent(event) {
          deliveredEvents.push({ streamId, timestampMs: event.timestampMs });
          observer.onEvent(event);
        },
      }),
  };
}

/** An idle recorder on a simulated phone that has granted every permission. */
export async function createTestRun(situationId: SituationId, options: TestRunOptions = {}) {
  const situation = getSituation(situationId);
  const {
    simulation,
    store = new InMemorySessionStore(),
    requirements = situation.requirements,
  } = options;
  const clock = new VirtualClock();
  const phone = new SimulatedPhone(clock, { grantedPermissionIds: PERMISSION_IDS, ...simulation });
  const deliveredEvents: DeliveredEvent[] = [];
  const sensorSource = logDeliveries(phone.sensorSource, deliveredEvents);
  const lifecycle = new FakeLifecycle();
  const unreliableStore = new UnreliableStore(store);
  const recorder = new Recorder({
    sessionId: SESSION_ID,
    situation: { ...situation, requirements },
    streamInfos: await readStreamInfos(sensorSource),
    store: unreliableStore,
    services: { sensorSource, clock, lifecycle, deviceInfo: phone.deviceInfo },
  });

  return {
    recorder,
    clock,
    phone,
    lifecycle,
    store,
    unreliableStore,
    deliveredEvents,
    getState: recorder.state.getState,
    readRecord: () => store.readRecord(SESSION_ID),
    readSamples: (sensorId: SensorId) => store.readSamples(SESSION_ID, sensorId, WHOLE_SESSION),
    /** Stops the run, waits for its last write and returns the stored record. */
    async finishRun() {
      await Promise.all([recorder.stopRun(), clock.advanceTime(DELIVERY_DELAY_MS)]);
      return store.readRecord(SESSION_ID);
    },
  };
}

/** Skips the warm-up, so that `t` equals the clock's monotonic time. */
export async function startTestRun(situationId: SituationId, options?: TestRunOptions) {
  const run = await createTestRun(situationId, options);
  run.recorder.startWarmUp();
  await run.recorder.startMeasuring();
  return run;
}
