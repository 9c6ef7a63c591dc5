import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { PillGroup } from '../../components/common/PillGroup';
import { Text } from '../../components/common/Text';
import { LanguagePicker } from '../../components/settings/LanguagePicker';
import { useSetting, useSettingsStore } from '../../store/contexts';
import { SPEED_UNITS, THEME_MODES } from '../../types/settings';

export function PreferencesCard() {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const selectedSpeedUnit = useSetting('speedUnit');
  const selectedThemeMode = useSetting('themeMode');
  return (
    <Card>
      <Text variant="heading" role="heading">
        {t('settings.language')}
      </Text>
      <LanguagePicker />
      <Text variant="heading" role="heading">
        {t('settings.speedUnit')}
      </Text>
      <PillGroup
        label={t('settings.speedUnit')}
        values={SPEED_UNITS}
        selectedValue={selectedSpeedUnit}
        getLabel={speedUnit => t(`settings.speedUnits.${speedUnit}`)}
        onSelect={speedUnit => settingsStore.setState({ speedUnit })}
      />
      <Text variant="heading" role="heading">
        {t('settings.theme')}
      </Text>
      <PillGroup
        label={t('settings.theme')}
        values={THEME_MODES}
        selectedValue={selectedThemeMode}
        getLabel={themeMode => t(`settings.themeModes.${themeMode}`)}
        onSelect={themeMode => settingsStore.setState({ themeMode })}
      />
    </Card>
  );
}
