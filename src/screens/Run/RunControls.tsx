import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { Dot } from '../../components/common/Badge';
import { GrowingButton } from '../../components/common/Button';
import { Column, Row, WrappingRow } from '../../components/common/layout';
import { NumberText, Text } from '../../components/common/Text';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { joinDetails } from '../../i18n/sessionText';
import { formatDuration } from '../../i18n/time';
import type { Recorder } from '../../recording/Recorder';
import { CARD_GAP, SCREEN_MARGIN } from '../../theme/tokens';

const PAUSE_WIDTH = 104;
const STOP_WIDTH = 80;
const BUTTON_GAP = 8;

const PHASE_INDICATORS = {
  running: { labelKey: 'run.measuring', color: 'danger' },
  paused: { labelKey: 'run.paused', color: 'warning' },
  saving: { labelKey: 'run.saving', color: 'mutedText' },
} as const;

export function RunControls({
  recorder,
  phase,
}: {
  recorder: Recorder;
  phase: keyof typeof PHASE_INDICATORS;
}) {
  const { t } = useTranslation();
  const runUnlessDoubleTap = useDoubleTapGuard({ isMountedByTap: false });
  const time = useStore(recorder.state, state =>
    formatDuration(state.record?.session.activeMs ?? 0),
  );
  const { labelKey, color } = PHASE_INDICATORS[phase];
  const isPaused = phase === 'paused';

  function togglePause(): void {
    if (isPaused) {
      recorder.resumeRun();
    } else {
      recorder.pauseRun();
    }
  }

  return (
    <Container $gap={8}>
      <ElapsedTime
        accessible
        role="timer"
        aria-label={joinDetails(t(labelKey), t('run.elapsed', { time }))}
      >
        <Row $gap={6}>
          <Dot $color={color} />
          <Text variant="caption" color="mutedText">
            {t(labelKey)}
          </Text>
        </Row>
        <NumberText size="title">{time}</NumberText>
      </ElapsedTime>
      <Buttons $gap={BUTTON_GAP}>
        <ControlButton
          isCompact
          variant={isPaused ? 'primary' : 'secondary'}
          icon={isPaused ? 'play' : 'pause'}
          label={t(isPaused ? 'run.resume' : 'run.pause')}
          disabled={phase === 'saving'}
          onPress={() => runUnlessDoubleTap(togglePause)}
          $minWidth={PAUSE_WIDTH}
        />
        <ControlButton
          isCompact
          variant="destructive"
          icon="stop"
          label={t('run.stop')}
          disabled={phase === 'saving'}
          onPress={() => recorder.stopRun()}
          $minWidth={STOP_WIDTH}
        />
      </Buttons>
    </Container>
  );
}

const Container = styled(WrappingRow)`
  padding: 0 ${SCREEN_MARGIN}px ${CARD_GAP}px;
`;

const ElapsedTime = styled(Column)`
  flex-grow: 1;
`;

// Without a basis, Yoga measures a row of growing children at full width and always wraps it.
const Buttons = styled(Row)`
  flex-grow: 1;
  flex-basis: ${PAUSE_WIDTH + BUTTON_GAP + STOP_WIDTH}px;
`;

const ControlButton = styled(GrowingButton)<{ $minWidth: number }>`
  min-width: ${({ $minWidth }) => $minWidth}px;
  padding: 4px 8px;
`;
