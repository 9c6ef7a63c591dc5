import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import uuid from 'react-native-uuid';
import { SESSION_LIST_KEY } from '../../hooks/sessionQueries';
import { Recorder } from '../../recording/Recorder';
import type { StreamInfos } from '../../sensors/availability';
import { useServices, useSessionStore } from '../../store/contexts';
import type { Situation } from '../../types/sessions';

/** Starts a run on mount. However the screen unmounts, the run is stopped and saved. */
export function useRecorder(situation: Situation, streamInfos: StreamInfos) {
  const services = useServices();
  const store = useSessionStore();
  const queryClient = useQueryClient();
  const [sessionId] = useState(() => uuid.v4());
  const [recorder] = useState(
    () => new Recorder({ sessionId, situation, streamInfos, store, services }),
  );

  useEffect(() => {
    recorder.startWarmUp();
    return () => {
      recorder.stopRun().then(() => queryClient.invalidateQueries({ queryKey: SESSION_LIST_KEY }));
    };
  }, [queryClient, recorder]);

  return { recorder, sessionId };
}
