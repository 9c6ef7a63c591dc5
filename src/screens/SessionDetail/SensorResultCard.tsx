import { useState } from 'react';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { Icon, Tile } from '../../components/common/Icon';
import { FlexColumn, Row } from '../../components/common/layout';
import { NumberText, Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { isFlaggedConstant } from '../../grading/reasons';
import { useLocale } from '../../hooks/useLocale';
import { formatAchievedRate, formatDropout, formatMeanAccuracy } from '../../i18n/figures';
import { describeResult } from '../../i18n/reasonText';
import { joinDetails } from '../../i18n/sessionText';
import { GRADE_COLORS } from '../../theme/statusColors';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import type { SensorResult, SessionRecord } from '../../types/sessions';
import { SensorResultDetails } from './SensorResultDetails';

/** A sensor's grade with its reasons. Its figures and timing load when it is expanded. */
export function SensorResultCard({
  record,
  result,
}: {
  record: SessionRecord;
  result: SensorResult;
}) {
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const [isExpanded, setIsExpanded] = useState(false);
  const { grade, samples } = result;
  const sensor = t(`sensors.${result.sensorId}`);
  const reasons = describeResult(result, record.session.activeMs, locale);
  const causes = reasons.map(({ cause }) => cause);
  const figures = joinDetails(
    t('figures.sampleCount', { count: samples, value: formatNumber(samples) }),
    t('units.hertz', { value: formatAchievedRate(result, locale) }),
    t('figures.dropoutValue', { value: formatDropout(result, locale) }),
    result.meanAccuracy === null
      ? ''
      : t('figures.accuracyValue', { value: formatMeanAccuracy(result, locale) }),
  );

  return (
    <Card>
      <Touchable
        aria-label={joinDetails(t('scoreCard.gradeLabel', { sensor, grade }), ...causes, figures)}
        aria-expanded={isExpanded}
        hitSlop={12}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row $gap={12}>
          <Tile $color={GRADE_COLORS[grade]} $size={MIN_TOUCH_SIZE}>
            <NumberText size="large" color={GRADE_COLORS[grade]}>
              {grade}
            </NumberText>
          </Tile>
          <FlexColumn $gap={2}>
            <Text variant="label">{sensor}</Text>
            {causes.map(cause => (
              <Text key={cause} variant="caption">
                {cause}
              </Text>
            ))}
            {samples > 0 && (
              <Text variant="caption" color="mutedText">
                {figures}
              </Text>
            )}
          </FlexColumn>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="mutedText" size={12} />
        </Row>
      </Touchable>
      {isFlaggedConstant(result) && <Banner tone="warning" message={t('reasons.constant')} />}
      {isExpanded && (
        <SensorResultDetails result={result} segments={record.segments} reasons={reasons} />
      )}
    </Card>
  );
}
