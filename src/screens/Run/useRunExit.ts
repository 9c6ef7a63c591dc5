import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { RunPhase } from '../../recording/runState';
import type { ScreenProps } from '../../routes/types';

const UNSAVED_PHASES: readonly RunPhase[] = ['running', 'paused', 'saving', 'save_failed'];

/** Opens the saved session, and turns any other attempt to leave a run into a question. */
export function useRunExit(
  navigation: ScreenProps<'Run'>['navigation'],
  phase: RunPhase,
  sessionId: string,
) {
  const [exitState, setExitState] = useState<'none' | 'confirming' | 'discarded'>('none');

  usePreventRemove(UNSAVED_PHASES.includes(phase) && exitState !== 'discarded', () => {
    if (phase !== 'saving') {
      setExitState('confirming');
    }
  });

  useEffect(() => {
    if (phase === 'saved') {
      navigation.replace('SessionDetail', { sessionId });
    } else if (phase === 'cancelled' || exitState === 'discarded') {
      navigation.goBack();
    }
  }, [exitState, navigation, phase, sessionId]);

  return { isConfirming: exitState === 'confirming', setExitState };
}
