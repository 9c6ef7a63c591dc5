import type { Lifecycle } from '../../src/types/services';

/** An app that never leaves the foreground. */
export const FOREGROUND_LIFECYCLE: Lifecycle = {
  isInForeground: () => true,
  subscribeToForeground: () => () => {},
  setKeepAwake: () => {},
};
