import type {
  SensorSource,
  StreamEvents,
  StreamId,
  StreamInfo,
  StreamObserver,
  Unsubscribe,
} from '../../src/types/streams';

/** Delivers only the events that it is given, whatever rate is requested. */
export class ManualSensorSource implements SensorSource {
  private readonly observers = new Map<StreamId, StreamObserver<StreamEvents[StreamId]>>();

  constructor(private readonly availableStreamIds: readonly StreamId[]) {}

  async getStreamInfo(streamId: StreamId): Promise<StreamInfo> {
    const status = this.availableStreamIds.includes(streamId) ? 'available' : 'missing';
    return { status, hardware: null };
  }

  subscribe<Id extends StreamId>(
    streamId: Id,
    _rateHz: number,
    observer: StreamObserver<StreamEvents[Id]>,
  ): Unsubscribe {
    this.observers.set(streamId, observer);
    return () => this.observers.delete(streamId);
  }

  deliverEvent<Id extends StreamId>(streamId: Id, event: StreamEvents[Id]): void {
    this.observers.get(streamId)?.onEvent(event);
  }
}
