import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/common/ToastHost';
import { removeAllExports, removeSessionExports } from '../export/exportFiles';
import type { SessionTextField } from '../storage/SessionStore';
import { useServices, useSessionStore } from '../store/contexts';

export const SESSION_LIST_KEY = ['sessionList'];

function getRecordKey(sessionId: string): string[] {
  return ['sessionRecord', sessionId];
}

export function useSessionList() {
  const store = useSessionStore();
  return useQuery({ queryKey: SESSION_LIST_KEY, queryFn: () => store.listSessions() });
}

export function useSessionRecord(sessionId: string) {
  const store = useSessionStore();
  return useQuery({
    queryKey: getRecordKey(sessionId),
    queryFn: () => store.readRecord(sessionId),
  });
}

export function useUpdateSessionText(sessionId: string, field: SessionTextField) {
  const store = useSessionStore();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (text: string) => store.updateText(sessionId, field, text),
    onSuccess: async () => {
      await queryClient.invalidateQueries({ queryKey: getRecordKey(sessionId) });
      await queryClient.invalidateQueries({ queryKey: SESSION_LIST_KEY });
    },
  });
}

function useDeletion<Target>(
  deleteTarget: (target: Target) => Promise<void>,
  successMessage: string,
) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteTarget,
    onSuccess: async () => {
      await queryClient.invalidateQueries({ queryKey: SESSION_LIST_KEY });
      showToast('success', successMessage);
    },
    onError: () => showToast('error', t('session.deleteFailed')),
  });
}

/** Exports go first, so that a failure never leaves a copy of a session that looks deleted. */
export function useDeleteSession() {
  const { t } = useTranslation();
  const store = useSessionStore();
  const { cacheFiles } = useServices();
  return useDeletion(async (sessionId: string) => {
    await removeSessionExports(cacheFiles, sessionId);
    await store.deleteSession(sessionId);
  }, t('session.deleted'));
}

export function useDeleteAllSessions() {
  const { t } = useTranslation();
  const store = useSessionStore();
  const { cacheFiles } = useServices();
  return useDeletion<void>(async () => {
    await removeAllExports(cacheFiles);
    await store.deleteAllSessions();
  }, t('settings.deletedAll'));
}
