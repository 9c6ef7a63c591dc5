import { useCallback, useState } from 'react';
import { clampValue } from '../../components/displays/scales';
import { useInterval } from '../../hooks/useInterval';
import { FRAME_INTERVAL_MS } from '../../hooks/usePeriodicRender';
import { WINDOW_MS } from '../../sensors/ReadingBuffer';

export interface Playback {
  /** On the scale of `Reading.t`, so it includes paused time. */
  positionMs: number;
  durationMs: number;
  isPlaying: boolean;
  seekTo(positionMs: number): void;
  togglePlayback(): void;
}

/** Starts one window into the session, so that the first waveform is full. */
export function usePlayback(durationMs: number): Playback {
  const [state, setState] = useState({
    positionMs: Math.min(WINDOW_MS, durationMs),
    isPlaying: false,
  });

  const advancePosition = useCallback(
    (elapsedMs: number) =>
      setState(previous => {
        const positionMs = Math.min(previous.positionMs + elapsedMs, durationMs);
        return { positionMs, isPlaying: previous.isPlaying && positionMs < durationMs };
      }),
    [durationMs],
  );
  useInterval(advancePosition, state.isPlaying ? FRAME_INTERVAL_MS : null);

  return {
    ...state,
    durationMs,
    seekTo: positionMs =>
      setState(previous => ({ ...previous, positionMs: clampValue(positionMs, 0, durationMs) })),
    togglePlayback: () =>
      setState(({ positionMs, isPlaying }) => ({
        positionMs: positionMs === durationMs ? 0 : positionMs,
        isPlaying: !isPlaying,
      })),
  };
}
