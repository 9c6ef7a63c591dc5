import { useState } from 'react';
import { TouchableCard } from '../../components/common/Card';
import { ConfirmDialog } from '../../components/common/Dialog';
import { ListRow } from '../../components/common/ListRow';
import { Text } from '../../components/common/Text';
import { useDeleteAllSessions, useSessionList } from '../../hooks/sessionQueries';
import { useLocale } from '../../hooks/useLocale';

export function DeleteAllCard() {
  const { t, formatNumber } = useLocale();
  const count = useSessionList().data?.length;
  const deletion = useDeleteAllSessions();
  const [isConfirming, setIsConfirming] = useState(false);
  const isEmpty = count === 0;
  const color = isEmpty ? 'mutedText' : 'danger';

  return (
    <>
      <TouchableCard
        aria-label={t('settings.deleteAll')}
        disabled={isEmpty}
        onPress={() => setIsConfirming(true)}
      >
        <ListRow icon="trash" color={color}>
          <Text variant="label" color={color}>
            {t('settings.deleteAll')}
          </Text>
          {count !== undefined && (
            <Text variant="caption" color="mutedText">
              {isEmpty
                ? t('home.noSessions')
                : t('settings.sessionCount', { count, value: formatNumber(count) })}
            </Text>
          )}
        </ListRow>
      </TouchableCard>
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.deleteAllTitle')}
          body={t('settings.deleteAllBody')}
          confirmLabel={t('settings.deleteAllConfirm')}
          isBusy={deletion.isPending}
          onConfirm={() => deletion.mutate(undefined, { onSettled: () => setIsConfirming(false) })}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
