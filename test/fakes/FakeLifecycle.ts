import type { Lifecycle } from '../../src/types/services';

type ForegroundListener = (isInForeground: boolean) => void;

export class FakeLifecycle implements Lifecycle {
  isKeepingAwake = false;
  private isForeground = true;
  private readonly listeners = new Set<ForegroundListener>();

  isInForeground() {
    return this.isForeground;
  }

  subscribeToForeground(listener: ForegroundListener) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  setKeepAwake(isEnabled: boolean) {
    this.isKeepingAwake = isEnabled;
  }

  /** Notifies the listeners only of a change, as the phone does. */
  setForeground(isInForeground: boolean) {
    if (isInForeground !== this.isForeground) {
      this.isForeground = isInForeground;
      [...this.listeners].forEach(listener => listener(isInForeground));
    }
  }
}
