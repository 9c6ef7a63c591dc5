import { useTranslation } from 'react-i18next';
import { RetryBanner } from '../../components/common/Banner';
import { IconButton } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Column, Row, SpreadRow } from '../../components/common/layout';
import { NumberText, Text } from '../../components/common/Text';
import { Instrument } from '../../components/displays/Instrument';
import { Waveform } from '../../components/displays/Waveform';
import { formatDuration } from '../../i18n/time';
import type { Segment, SensorResult } from '../../types/sessions';
import { Scrubber } from './Scrubber';
import type { Playback } from './usePlayback';
import { useReplayWindow } from './useReplayWindow';

interface ReplayPanelProps {
  result: SensorResult;
  segments: readonly Segment[];
  playback: Playback;
}

export function ReplayPanel({ result, segments, playback }: ReplayPanelProps) {
  const { t } = useTranslation();
  const { positionMs, durationMs, isPlaying } = playback;
  const { readingWindow, isError, refetch } = useReplayWindow(result, positionMs);
  const isInPause = !segments.some(
    ({ startMs, endMs }) => positionMs >= startMs && positionMs <= endMs,
  );
  const position = formatDuration(positionMs);

  return (
    <Card>
      <Column $gap={6}>
        <Row $gap={12}>
          <IconButton
            variant="primary"
            icon={isPlaying ? 'pause' : 'play'}
            label={t(isPlaying ? 'replay.pause' : 'replay.play')}
            onPress={playback.togglePlayback}
          />
          <Scrubber result={result} segments={segments} playback={playback} />
        </Row>
        <SpreadRow $gap={8}>
          <Text variant="caption" color={isInPause ? 'warning' : 'mutedText'}>
            {t(isInPause ? 'replay.inPause' : `sensors.${result.sensorId}`)}
          </Text>
          <NumberText size="small" color="mutedText">
            {t('replay.progress', { position, duration: formatDuration(durationMs) })}
          </NumberText>
        </SpreadRow>
      </Column>
      {isError && <RetryBanner message={t('session.samplesFailed')} onRetry={refetch} />}
      <Instrument
        sensorId={result.sensorId}
        reading={isInPause ? undefined : readingWindow.readings.at(-1)}
      />
      <Waveform sensorId={result.sensorId} readingWindow={readingWindow} endLabel={position} />
    </Card>
  );
}
