import { useLocale } from '../../hooks/useLocale';
import { formatAchievedRate, formatDropout, formatMeanAccuracy } from '../../i18n/figures';
import { formatRequirement } from '../../i18n/sensorText';
import { joinDetails } from '../../i18n/sessionText';
import { isPolledSensor, SENSORS } from '../../sensors/catalog';
import type { SensorResult } from '../../types/sessions';
import { Banner } from '../common/Banner';
import { Column } from '../common/layout';
import { StatRow } from '../common/StatRow';
import { Text } from '../common/Text';

/** The figures behind a grade, with what was required and requested. */
export function ResultFigures({ result }: { result: SensorResult }) {
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const { sensorId, requirement } = result;
  const rate = { label: t('figures.rate'), value: formatAchievedRate(result, locale), unit: 'Hz' };
  const dropout = { label: t('figures.dropout'), value: formatDropout(result, locale), unit: '%' };
  const samples = { label: t('figures.samples'), value: formatNumber(result.samples) };
  const accuracy = {
    label: t('figures.meanAccuracy'),
    value: formatMeanAccuracy(result, locale),
    unit: 'm',
  };

  return (
    <Column $gap={8}>
      {SENSORS[sensorId].hasAccuracy ? (
        <>
          <StatRow stats={[rate, dropout]} />
          <StatRow stats={[samples, accuracy]} />
        </>
      ) : (
        <StatRow stats={[rate, dropout, samples]} />
      )}
      <Text variant="caption" color="mutedText">
        {joinDetails(
          t('figures.requestedRate', { value: formatNumber(result.requestedHz) }),
          t('figures.requirement', { requirement: formatRequirement(requirement, locale) }),
          t(requirement.mandatory ? 'situationDetail.mandatory' : 'situationDetail.optional'),
        )}
      </Text>
      {result.available && isPolledSensor(sensorId) && <Banner message={t('figures.polled')} />}
    </Column>
  );
}
