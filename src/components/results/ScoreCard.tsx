import { useTranslation } from 'react-i18next';
import { isMandatoryFailure, isTooShortToJudge, MIN_JUDGED_ACTIVE_MS } from '../../grading/verdict';
import { useLocale } from '../../hooks/useLocale';
import { NO_VALUE } from '../../i18n/numbers';
import { describeConstantSensors, describeLimits } from '../../i18n/reasonText';
import { GRADE_COLORS, VERDICT_COLORS } from '../../theme/statusColors';
import type { SensorId } from '../../types/sensors';
import type { Grade, SessionRecord } from '../../types/sessions';
import { Badge, BadgeSurface } from '../common/Badge';
import { Card } from '../common/Card';
import { FlexColumn, Row, WrappingRow } from '../common/layout';
import { NumberText, Text } from '../common/Text';
import { ScoreRing } from './ScoreRing';

function GradeChip({ sensorId, grade }: { sensorId: SensorId; grade: Grade | null }) {
  const { t } = useTranslation();
  const sensor = t(`sensors.${sensorId}`);
  const color = grade ? GRADE_COLORS[grade] : 'mutedText';
  return (
    <BadgeSurface
      $color={color}
      accessible
      role="img"
      aria-label={grade ? t('scoreCard.gradeLabel', { sensor, grade }) : sensor}
    >
      <NumberText size="small" color={color}>
        {grade ?? NO_VALUE}
      </NumberText>
      <Text variant="caption">{sensor}</Text>
    </BadgeSurface>
  );
}

interface ScoreCardProps {
  record: SessionRecord;
  /** Hides the grades, while a slow sensor has not had time for its first sample. */
  isPending?: boolean;
}

export function ScoreCard({ record, isPending = false }: ScoreCardProps) {
  const locale = useLocale();
  const { t } = locale;
  const { score, verdict, activeMs } = record.session;
  const isTooShort = isTooShortToJudge(activeMs);
  const color = isTooShort ? 'mutedText' : VERDICT_COLORS[verdict];
  const limits = isPending ? [] : describeLimits(record, locale);
  const constantWarning = describeConstantSensors(record.results, locale);
  const hasMandatoryFailure = !isTooShort && record.results.some(isMandatoryFailure);
  const defaultNote = isTooShort
    ? t('scoreCard.tooShortHint', { seconds: MIN_JUDGED_ACTIVE_MS / 1000 })
    : t('scoreCard.allMet');

  return (
    <Card>
      <Row $gap={16}>
        <ScoreRing score={isPending ? null : score} color={color} />
        <FlexColumn $gap={4}>
          <Text variant="subtitle" role="heading" color={color}>
            {t(isPending ? 'scoreCard.pending' : `verdicts.${verdict}`)}
          </Text>
          {isTooShort && (
            <Row>
              <Badge icon="hourglass-half" color="warning" label={t('scoreCard.tooShort')} />
            </Row>
          )}
          {hasMandatoryFailure && <Text variant="caption">{t('scoreCard.mandatoryFailure')}</Text>}
          {(limits.length > 0 ? limits : [defaultNote]).map(note => (
            <Text
              key={note}
              variant="caption"
              color={note === constantWarning ? 'warning' : 'mutedText'}
            >
              {note}
            </Text>
          ))}
        </FlexColumn>
      </Row>
      <WrappingRow $gap={6}>
        {record.results.map(({ sensorId, grade }) => (
          <GradeChip key={sensorId} sensorId={sensorId} grade={isPending ? null : grade} />
        ))}
      </WrappingRow>
    </Card>
  );
}
