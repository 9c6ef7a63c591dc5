import type { StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../src/types/services';
import type {
  SensorSource,
  StreamEvents,
  StreamId,
  StreamInfo,
  StreamObserver,
  Unsubscribe,
} from '../../src/types/streams';
import { applyCallOutcome } from './callOutcome';
import { MotionTimeline } from './MotionTimeline';
import { PROFILES } from './profiles';
import { ScriptedStream, type StreamEnvironment } from './ScriptedStream';
import type { SimulationSettings } from './settings';
import { getStreamStatus } from './streamConditions';

export class ScriptedSensorSource implements SensorSource {
  private readonly streams = new Map<StreamId, ScriptedStream<StreamId>>();
  private readonly environment: StreamEnvironment;

  constructor(
    clock: Clock,
    private readonly settings: StoreApi<SimulationSettings>,
  ) {
    const timeline = new MotionTimeline(settings.getState().motion, clock.getMonotonicMs());
    this.environment = { clock, timeline, getSettings: settings.getState };
    settings.subscribe(({ motion }) => {
      timeline.switchMotion(motion, clock.getMonotonicMs());
      this.streams.forEach(stream => stream.scheduleDelivery(0));
    });
  }

  async getStreamInfo(streamId: StreamId): Promise<StreamInfo> {
    await applyCallOutcome(this.settings, 'streamCheck');
    const settings = this.settings.getState();
    return {
      status: getStreamStatus(streamId, settings),
      hardware: PROFILES[settings.profile].hardware[streamId] ?? null,
    };
  }

  subscribe<Id extends StreamId>(
    streamId: Id,
    rateHz: number,
    observer: StreamObserver<StreamEvents[Id]>,
  ): Unsubscribe {
    if (this.streams.has(streamId)) {
      throw new Error(`streamId "${streamId}" already has a subscription`);
    }
    const stream = new ScriptedStream(streamId, rateHz, observer, this.environment);
    this.streams.set(streamId, stream);
    stream.scheduleDelivery(0);
    return () => {
      stream.closeStream();
      if (this.streams.get(streamId) === stream) {
        this.streams.delete(streamId);
      }
    };
  }

  listActiveStreamIds(): StreamId[] {
    return [...this.streams.keys()];
  }
}
