import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { ErrorView } from '../../components/common/StatusView';
import { NewerSchemaError } from '../../storage/migrations';
import type { SessionStore } from '../../storage/SessionStore';
import { SessionStoreContext, useServices } from '../../store/contexts';
import type { Services } from '../../types/services';
import { LoadingScreen } from './LoadingScreen';

async function openAndRecoverStore(services: Services): Promise<SessionStore> {
  const store = await services.openSessionStore();
  await store.markInterruptedSessions();
  return store;
}

/** Shows its children once the session store is open. */
export function SessionStoreProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const services = useServices();
  const {
    data: store,
    error,
    refetch,
  } = useQuery({
    queryKey: ['sessionStore'],
    queryFn: () => openAndRecoverStore(services),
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
