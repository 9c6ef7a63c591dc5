import { useTranslation } from 'react-i18next';
import { RetryBanner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Text } from '../../components/common/Text';
import { getSituation } from '../../grading/situations';
import { useAccessRequest, useStreamInfos } from '../../hooks/sensorAccess';
import type { ScreenProps } from '../../routes/types';
import { SITUATION_ICONS } from '../../theme/icons';
import { PreCheckBanners } from './PreCheckBanners';
import { RequirementCard } from './RequirementCard';

export function SituationDetailScreen({ navigation, route }: ScreenProps<'SituationDetail'>) {
  const { t } = useTranslation();
  const { situationId } = route.params;
  const { nameKey, requirements } = getSituation(situationId);
  const preCheck = useStreamInfos();
  const { requestAccess, isRequesting } = useAccessRequest();

  function startRun(): void {
    requestAccess(
      requirements.map(({ sensorId }) => sensorId),
      streamInfos => navigation.navigate('Run', { situationId, streamInfos }),
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t(nameKey)} />}
      footer={
        <Button
          icon="play"
          label={t('situationDetail.start')}
          isBusy={isRequesting}
          onPress={startRun}
        />
      }
    >
      <ListRow icon={SITUATION_ICONS[situationId]}>
        <Text color="mutedText">{t(`situations.${situationId}.instructions`)}</Text>
      </ListRow>
      {preCheck.isError && (
        <RetryBanner message={t('availability.checkFailed')} onRetry={preCheck.refetch} />
      )}
      {preCheck.data && (
        <PreCheckBanners
          requirements={requirements}
          streamInfos={preCheck.data}
          onCheckAgain={() => preCheck.refetch()}
        />
      )}
      <RequirementCard
        title={t('situationDetail.mandatory')}
        requirements={requirements.filter(({ mandatory }) => mandatory)}
        streamInfos={preCheck.data}
      />
      <RequirementCard
        title={t('situationDetail.optional')}
        requirements={requirements.filter(({ mandatory }) => !mandatory)}
        streamInfos={preCheck.data}
      />
    </Screen>
  );
}
