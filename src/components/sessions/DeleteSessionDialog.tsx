import { useDeleteSession } from '../../hooks/sessionQueries';
import { useLocale } from '../../hooks/useLocale';
import { getSessionTitle } from '../../i18n/sessionText';
import type { Session } from '../../types/sessions';
import { ConfirmDialog } from '../common/Dialog';

interface DeleteSessionDialogProps {
  session: Session;
  onClose(): void;
  onDeleted?(): void;
}

export function DeleteSessionDialog({ session, onClose, onDeleted }: DeleteSessionDialogProps) {
  const locale = useLocale();
  const { t } = locale;
  const deletion = useDeleteSession();
  return (
    <ConfirmDialog
      title={t('session.deleteTitle')}
      body={t('session.deleteBody', { name: getSessionTitle(session, locale) })}
      confirmLabel={t('actions.delete')}
      isBusy={deletion.isPending}
      onConfirm={() =>
        deletion.mutate(session.id, { onSuccess: () => onDeleted?.(), onSettled: () => onClose() })
      }
      onDismiss={onClose}
    />
  );
}
