import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/common/ToastHost';
import {
  listNeededPermissionIds,
  readStreamInfos,
  type StreamInfos,
} from '../sensors/availability';
import { useRefusalStore, useServices } from '../store/contexts';
import type { SensorId } from '../types/sensors';

const STREAM_INFOS_KEY = ['streamInfos'];
const ACCESS_REQUEST_KEY = ['accessRequest'];

/** The status of every stream, read on mount and on each return from the system settings. */
export function useStreamInfos() {
  const { sensorSource, lifecycle } = useServices();
  const query = useQuery({
    queryKey: STREAM_INFOS_KEY,
    queryFn: () => readStreamInfos(sensorSource),
  });
  const { refetch } = query;

  useEffect(
    () =>
      lifecycle.subscribeToForeground(isInForeground => {
        if (isInForeground) {
          refetch();
        }
      }),
    [lifecycle, refetch],
  );

  return query;
}

/** Asks for the permissions that sensors lack. A request during another one is ignored. */
export function useAccessRequest() {
  const { t } = useTranslation();
  const { sensorSource, permissions } = useServices();
  const refusalStore = useRefusalStore();
  const queryClient = useQueryClient();

  async function requestPermissions(sensorIds: readonly SensorId[]): Promise<StreamInfos> {
    const neededIds = listNeededPermissionIds(sensorIds, await readStreamInfos(sensorSource));
    for (const permissionId of neededIds) {
      await permissions.requestPermission(permissionId);
    }
    const streamInfos = await readStreamInfos(sensorSource);
    const refusedIds = listNeededPermissionIds(sensorIds, streamInfos);
    for (const permissionId of neededIds) {
      refusalStore.setState({ [permissionId]: refusedIds.includes(permissionId) });
    }
    return streamInfos;
  }

  const { mutate, isPending } = useMutation({
    mutationKey: ACCESS_REQUEST_KEY,
    mutationFn: requestPermissions,
    onSuccess: streamInfos => queryClient.setQueryData(STREAM_INFOS_KEY, streamInfos),
    onError: () => showToast('error', t('availability.checkFailed')),
  });

  function requestAccess(
    sensorIds: readonly SensorId[],
    onAnswered?: (streamInfos: StreamInfos) => void,
  ): void {
    if (queryClient.isMutating({ mutationKey: ACCESS_REQUEST_KEY }) === 0) {
      mutate(sensorIds, { onSuccess: onAnswered });
    }
  }

  return { requestAccess, isRequesting: isPending };
}

/** The label and handler of a button that opens the app's page in the system settings. */
export function useSettingsAction() {
  const { t } = useTranslation();
  const { permissions } = useServices();
  return {
    label: t('actions.openSettings'),
    onPress: () =>
      permissions.openSystemSettings().catch(() => showToast('error', t('common.settingsFailed'))),
  };
}
