import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { AboutCard } from './AboutCard';
import { DeleteAllCard } from './DeleteAllCard';
import { PreferencesCard } from './PreferencesCard';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <PreferencesCard />
      <DeleteAllCard />
      <AboutCard />
    </Screen>
  );
}
