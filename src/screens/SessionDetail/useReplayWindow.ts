import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReadingWindow, WINDOW_MS } from '../../sensors/ReadingBuffer';
import { useSessionStore } from '../../store/contexts';
import type { SensorResult } from '../../types/sessions';

/** Playback reads once a step, and one step ahead so that the trace never waits for a read. */
const READ_STEP_MS = 1000;

/** Reads the stored samples of the window that ends at `positionMs`. */
export function useReplayWindow({ sessionId, sensorId }: SensorResult, positionMs: number) {
  const store = useSessionStore();
  const stepStartMs = Math.floor(positionMs / READ_STEP_MS) * READ_STEP_MS;
  const range = { startMs: stepStartMs - WINDOW_MS, endMs: stepStartMs + 2 * READ_STEP_MS };
  const {
    data: samples = [],
    isError,
    refetch,
  } = useQuery({
    queryKey: ['samples', sessionId, sensorId, range],
    queryFn: () => store.readSamples(sessionId, sensorId, range),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
  const readingWindow: ReadingWindow = {
    readings: samples.filter(({ t }) => t >= positionMs - WINDOW_MS && t <= positionMs),
    endMs: positionMs,
  };
  return { readingWindow, isError, refetch };
}
