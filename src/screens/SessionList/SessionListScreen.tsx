import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getContentStyle, ScreenFrame } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Skeleton } from '../../components/common/Skeleton';
import { ErrorView, StatusView } from '../../components/common/StatusView';
import { DeleteSessionDialog } from '../../components/sessions/DeleteSessionDialog';
import { useSessionList } from '../../hooks/sessionQueries';
import type { ScreenProps } from '../../routes/types';
import type { Session } from '../../types/sessions';
import { SessionRow } from './SessionRow';

export function SessionListScreen({ navigation }: ScreenProps<'SessionList'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { data: sessions, isPending, isError, refetch } = useSessionList();
  const [sessionToDelete, setSessionToDelete] = useState<Session | null>(null);
  const openSession = useCallback(
    (session: Session) => navigation.navigate('SessionDetail', { sessionId: session.id }),
    [navigation],
  );

  function renderPlaceholder() {
    if (isPending) {
      return <Skeleton cardCount={4} />;
    }
    if (isError) {
      return (
        <ErrorView
          title={t('sessionList.errorTitle')}
          body={t('sessionList.errorBody')}
          onRetry={refetch}
        />
      );
    }
    return (
      <StatusView
        icon="wave-square"
        title={t('sessionList.emptyTitle')}
        body={t('sessionList.emptyBody')}
        action={{
          label: t('sessionList.emptyAction'),
          onPress: () => navigation.navigate('SituationList'),
        }}
      />
    );
  }

  return (
    <ScreenFrame>
      <ScreenHeader title={t('sessionList.title')} />
      <FlatList
        data={isError ? [] : sessions}
        keyExtractor={session => session.id}
        renderItem={({ item }) => (
          <SessionRow session={item} onOpen={openSession} onDelete={setSessionToDelete} />
        )}
        ListEmptyComponent={renderPlaceholder()}
        contentContainerStyle={getContentStyle(insets.bottom)}
        windowSize={7}
      />
      {sessionToDelete && (
        <DeleteSessionDialog session={sessionToDelete} onClose={() => setSessionToDelete(null)} />
      )}
    </ScreenFrame>
  );
}
