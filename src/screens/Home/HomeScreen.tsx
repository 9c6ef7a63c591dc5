import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Banner } from '../../components/common/Banner';
import { IconButton } from '../../components/common/Button';
import { FlexColumn } from '../../components/common/layout';
import { Logo } from '../../components/common/Logo';
import { Screen } from '../../components/common/Screen';
import { HeaderBar } from '../../components/common/ScreenHeader';
import { Text } from '../../components/common/Text';
import { formatSystem, joinDetails } from '../../i18n/sessionText';
import type { ScreenProps } from '../../routes/types';
import { useServices } from '../../store/contexts';
import { SessionsLink } from './SessionsLink';
import { SingleSensorCard } from './SingleSensorCard';
import { SituationsCard } from './SituationsCard';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  const header = (
    <HeaderBar>
      <Logo size={36} />
      <FlexColumn>
        <Text variant="heading" role="heading">
          {t('app.name')}
        </Text>
      </FlexColumn>
      <IconButton
        icon="gear"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </HeaderBar>
  );

  return (
    <Screen header={header}>
      <Handset accessible>
        <Text variant="caption" color="mutedText">
          {joinDetails(t('home.thisPhone'), formatSystem(deviceInfo))}
        </Text>
        <Text variant="title">{deviceInfo.model}</Text>
      </Handset>
      <SituationsCard onPress={() => navigation.navigate('SituationList')} />
      <SingleSensorCard onPress={() => navigation.navigate('SensorPicker')} />
      <SessionsLink onPress={() => navigation.navigate('SessionList')} />
      <Banner message={t('safety.short')} />
    </Screen>
  );
}

const Handset = styled.View`
  padding: 4px 0;
`;
