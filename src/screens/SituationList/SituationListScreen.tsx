import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/common/Badge';
import { TouchableCard } from '../../components/common/Card';
import { FlexColumn, Row, WrappingRow } from '../../components/common/layout';
import { ListRow } from '../../components/common/ListRow';
import { Quantity } from '../../components/common/Quantity';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Text } from '../../components/common/Text';
import { getSituation, SITUATION_IDS } from '../../grading/situations';
import { useLocale } from '../../hooks/useLocale';
import { formatSensorNames } from '../../i18n/sensorText';
import type { ScreenProps } from '../../routes/types';
import { computeTargetRateHz } from '../../sensors/rates';
import { SITUATION_ICONS } from '../../theme/icons';
import type { Situation } from '../../types/sessions';

function SituationRow({ situation, onPress }: { situation: Situation; onPress(): void }) {
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const name = t(situation.nameKey);
  const rate = formatNumber(computeTargetRateHz(situation.requirements));
  const sensorIds = situation.requirements.map(({ sensorId }) => sensorId);
  return (
    <TouchableCard
      aria-label={t('situationList.rowLabel', {
        name,
        rate,
        sensors: formatSensorNames(sensorIds, locale),
      })}
      onPress={onPress}
    >
      <ListRow icon={SITUATION_ICONS[situation.id]} hasChevron>
        <Row $gap={8}>
          <FlexColumn>
            <Text variant="heading">{name}</Text>
          </FlexColumn>
          <Quantity value={rate} unit="Hz" size="medium" />
        </Row>
      </ListRow>
      <WrappingRow $gap={6}>
        {sensorIds.map(sensorId => (
          <Badge key={sensorId} label={t(`sensors.${sensorId}`)} />
        ))}
      </WrappingRow>
    </TouchableCard>
  );
}

export function SituationListScreen({ navigation }: ScreenProps<'SituationList'>) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('situationList.title')} />}>
      {SITUATION_IDS.map(situationId => (
        <SituationRow
          key={situationId}
          situation={getSituation(situationId)}
          onPress={() => navigation.navigate('SituationDetail', { situationId })}
        />
      ))}
    </Screen>
  );
}
