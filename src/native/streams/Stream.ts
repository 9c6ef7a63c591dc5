import type { Availability, StreamObserver, Unsubscribe } from '../../types/streams';

/** One hardware stream, with the guarantees of `SensorSource`. */
export interface Stream<Event> {
  readStatus(): Promise<Availability>;
  subscribe(rateHz: number, observer: StreamObserver<Event>): Unsubscribe;
}

export const UNEXPOSED_STREAM: Stream<never> = {
  readStatus: async () => 'not_exposed',
  subscribe: () => () => {},
};
