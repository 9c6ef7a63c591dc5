import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Skeleton } from '../../components/common/Skeleton';
import { ErrorView } from '../../components/common/StatusView';
import { DeleteSessionDialog } from '../../components/sessions/DeleteSessionDialog';
import { useSessionRecord } from '../../hooks/sessionQueries';
import type { ScreenProps } from '../../routes/types';
import type { SessionTextField } from '../../storage/SessionStore';
import { NoteCard } from './NoteCard';
import { ReplaySection } from './ReplaySection';
import { SectionHeading } from './SectionHeading';
import { SensorResultCard } from './SensorResultCard';
import { SessionActions } from './SessionActions';
import { SessionSummary } from './SessionSummary';
import { TextEditorDialog } from './TextEditorDialog';

export function SessionDetailScreen({ navigation, route }: ScreenProps<'SessionDetail'>) {
  const { t } = useTranslation();
  const { data: record, isPending, refetch } = useSessionRecord(route.params.sessionId);
  const [editedField, setEditedField] = useState<SessionTextField | null>(null);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  if (!record) {
    return (
      <Screen header={<ScreenHeader title={t('session.title')} />}>
        {isPending ? (
          <Skeleton cardCount={4} />
        ) : (
          <ErrorView
            title={t('session.errorTitle')}
            body={t('sessionList.errorBody')}
            onRetry={refetch}
          />
        )}
      </Screen>
    );
  }

  const { session, results } = record;
  const renameButton = (
    <IconButton
      icon="pen"
      label={t('editor.label.action')}
      onPress={() => setEditedField('label')}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={t('session.title')} accessory={renameButton} />}
      footer={<SessionActions record={record} onDelete={() => setIsConfirmingDeletion(true)} />}
    >
      <SessionSummary record={record} />
      <NoteCard note={session.note} onEdit={() => setEditedField('note')} />
      <SectionHeading>{t('session.sensors')}</SectionHeading>
      {results.map(result => (
        <SensorResultCard key={result.sensorId} record={record} result={result} />
      ))}
      <ReplaySection record={record} />
      {editedField && (
        <TextEditorDialog
          session={session}
          field={editedField}
          onClose={() => setEditedField(null)}
        />
      )}
      {isConfirmingDeletion && (
        <DeleteSessionDialog
          session={session}
          onClose={() => setIsConfirmingDeletion(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </Screen>
  );
}
