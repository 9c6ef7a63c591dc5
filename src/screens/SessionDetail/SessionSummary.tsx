import { Badge } from '../../components/common/Badge';
import { Banner } from '../../components/common/Banner';
import { Column, WrappingRow } from '../../components/common/layout';
import { Text } from '../../components/common/Text';
import { ScoreCard } from '../../components/results/ScoreCard';
import { formatPauseCount, formatSessionSubtitle } from '../../components/sessions/sessionFacts';
import { useLocale } from '../../hooks/useLocale';
import { formatSystem, getSessionTitle, joinDetails } from '../../i18n/sessionText';
import { formatDuration } from '../../i18n/time';
import { MAX_ACTIVE_MS } from '../../recording/SegmentTimeline';
import { isInterrupted } from '../../storage/sessionState';
import { useServices } from '../../store/contexts';
import type { SessionRecord } from '../../types/sessions';

export function SessionSummary({ record }: { record: SessionRecord }) {
  const locale = useLocale();
  const { t } = locale;
  const { clock } = useServices();
  const { session } = record;
  return (
    <>
      <Column>
        <Text variant="title" role="heading">
          {getSessionTitle(session, locale)}
        </Text>
        <Text variant="caption" color="mutedText">
          {formatSessionSubtitle(session, clock.getWallTimeMs(), locale)}
        </Text>
        <Text variant="caption" color="mutedText">
          {joinDetails(session.deviceModel, formatSystem(session))}
        </Text>
      </Column>
      <WrappingRow $gap={6}>
        <Badge
          icon="stopwatch"
          label={t('session.measuredTime', { time: formatDuration(session.activeMs) })}
        />
        <Badge icon="pause" label={formatPauseCount(session, locale)} />
      </WrappingRow>
      <ScoreCard record={record} />
      {isInterrupted(session) && <Banner tone="warning" message={t('session.interruptedNote')} />}
      {session.activeMs >= MAX_ACTIVE_MS && (
        <Banner icon="flag-checkered" message={t('session.capNote')} />
      )}
    </>
  );
}
