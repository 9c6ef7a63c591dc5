import { useQuery } from '@tanstack/react-query';
import { type PropsWithChildren, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { ErrorView } from '../../components/common/StatusView';
import { NewerSchemaError } from '../../storage/migrations';
import type { SessionStore } from '../../storage/SessionStore';
import { SessionStoreContext, useServices } from '../../store/contexts';
import { LoadingScreen } from './LoadingScreen';

/** Shows its children once the session store is open. */
export function SessionStoreProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const services = useServices();
  const openedStore = useRef<SessionStore | null>(null);

  async function openAndRecoverStore(): Promise<SessionStore> {
    // A database cannot be opened twice, so a retry after a failed recovery reuses the store.
    openedStore.current ??= await services.openSessionStore();
    await openedStore.current.markInterruptedSessions();
    return openedStore.current;
  }

  const {
    data: store,
    error,
    refetch,
  } = useQuery({
    queryKey: ['sessionStore'],
    queryFn: openAndRecoverStore,
    staleTime: Infinity,
  });

  if (error) {
    return (
      <Screen>
        <ErrorView
          title={t('launch.storageErrorTitle')}
          body={t(
            error instanceof NewerSchemaError
              ? 'launch.newerStorageBody'
              : 'launch.storageErrorBody',
          )}
          onRetry={refetch}
        />
      </Screen>
    );
  }
  return store ? (
    <SessionStoreContext value={store}>{children}</SessionStoreContext>
  ) : (
    <LoadingScreen />
  );
}
