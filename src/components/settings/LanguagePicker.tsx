import { useTranslation } from 'react-i18next';
import { useSetting, useSettingsStore } from '../../store/contexts';
import { LANGUAGES } from '../../types/settings';
import { PillGroup } from '../common/PillGroup';

export function LanguagePicker({ isGrid }: { isGrid?: boolean }) {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const selectedLanguage = useSetting('language');
  return (
    <PillGroup
      label={t('settings.language')}
      values={LANGUAGES}
      selectedValue={selectedLanguage}
      getLabel={language => t(`languages.${language}`)}
      onSelect={language => settingsStore.setState({ language })}
      isGrid={isGrid}
    />
  );
}
