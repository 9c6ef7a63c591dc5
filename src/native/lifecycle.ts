import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AppState } from 'react-native';
import type { Lifecycle } from '../types/services';

/** iOS is "inactive" under a system dialog or Control Centre, and its sensors keep running. */
function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const lifecycle: Lifecycle = {
  isInForeground,

  subscribeToForeground(listener) {
    let wasInForeground = isInForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isInForeground() !== wasInForeground) {
        wasInForeground = isInForeground();
        listener(wasInForeground);
      }
    });
    return () => subscription.remove();
  },

  setKeepAwake: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
};
