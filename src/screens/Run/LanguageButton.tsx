import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/common/Button';
import { Dialog } from '../../components/common/Dialog';
import { LanguagePicker } from '../../components/settings/LanguagePicker';

export function LanguageButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="globe" label={t('settings.language')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title={t('settings.language')} onDismiss={() => setIsOpen(false)}>
          <LanguagePicker isGrid />
          <Button variant="secondary" label={t('actions.done')} onPress={() => setIsOpen(false)} />
        </Dialog>
      )}
    </>
  );
}
