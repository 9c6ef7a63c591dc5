import { useQuery } from '@tanstack/react-query';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent, GestureResponderEvent } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { DISPLAY_RULES } from '../../components/displays/displayRules';
import { clampValue } from '../../components/displays/scales';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { formatDuration } from '../../i18n/time';
import { WINDOW_MS } from '../../sensors/ReadingBuffer';
import { useSessionStore } from '../../store/contexts';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import type { Segment, SensorResult } from '../../types/sessions';
import { computeBucketMs, joinBarPaths, listOverviewBars } from './overviewGeometry';
import type { Playback } from './usePlayback';

const HEIGHT = MIN_TOUCH_SIZE;
const PLAYHEAD_WIDTH = 3;
const BAR_STYLE = { strokeWidth: 2, strokeLinecap: 'round' } as const;

interface ScrubberProps {
  result: SensorResult;
  segments: readonly Segment[];
  playback: Playback;
}

/** An overview of the whole session, on which a tap or a drag sets the replay position. */
export function Scrubber({ result, segments, playback }: ScrubberProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const store = useSessionStore();
  const { width, handleLayout } = useLayoutWidth();
  const trackPageX = useRef(0);
  const { sessionId, sensorId } = result;
  const { positionMs, durationMs, seekTo } = playback;
  const pointsPerMs = width / durationMs;
  const { data: buckets } = useQuery({
    queryKey: ['overview', sessionId, sensorId],
    queryFn: () => store.readOverview(sessionId, sensorId, computeBucketMs(durationMs)),
  });
  const bars = useMemo(
    () =>
      listOverviewBars(buckets ?? [], {
        width,
        height: HEIGHT,
        durationMs,
        minSpan: DISPLAY_RULES[sensorId].minSpan,
      }),
    [buckets, durationMs, sensorId, width],
  );

  function seekToTouch({ nativeEvent }: GestureResponderEvent): void {
    seekTo((nativeEvent.pageX - trackPageX.current) / pointsPerMs);
  }

  /** Returns true, which keeps Android's scroll view from taking over the drag. */
  function startDrag(event: GestureResponderEvent): boolean {
    // On Android, locationX is relative to another view once the finger leaves the track.
    trackPageX.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    seekToTouch(event);
    return true;
  }

  function stepPosition({ nativeEvent }: AccessibilityActionEvent): void {
    seekTo(positionMs + (nativeEvent.actionName === 'increment' ? WINDOW_MS : -WINDOW_MS));
  }

  return (
    <Track
      accessible
      accessibilityRole="adjustable"
      aria-label={t('replay.position')}
      aria-valuetext={formatDuration(positionMs)}
      accessibilityActions={[
        { name: 'increment', label: t('replay.forward') },
        { name: 'decrement', label: t('replay.backward') },
      ]}
      onAccessibilityAction={stepPosition}
      onLayout={handleLayout}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={seekToTouch}
    >
      <Svg width="100%" height={HEIGHT}>
        {segments.map(({ index, startMs, endMs }) => (
          <Rect
            key={index}
            x={startMs * pointsPerMs}
            width={(endMs - startMs) * pointsPerMs}
            height={HEIGHT}
            rx={6}
            fill={colors.inset}
          />
        ))}
        <Path d={joinBarPaths(bars)} stroke={colors.mutedText} {...BAR_STYLE} />
        <Path
          d={joinBarPaths(bars.filter(({ timeMs }) => timeMs <= positionMs))}
          stroke={colors.accent}
          {...BAR_STYLE}
        />
        <Rect
          x={clampValue(positionMs * pointsPerMs - PLAYHEAD_WIDTH / 2, 0, width - PLAYHEAD_WIDTH)}
          width={PLAYHEAD_WIDTH}
          height={HEIGHT}
          rx={PLAYHEAD_WIDTH / 2}
          fill={colors.text}
        />
      </Svg>
    </Track>
  );
}

const Track = styled.View`
  flex: 1;
  pointer-events: box-only;
`;
