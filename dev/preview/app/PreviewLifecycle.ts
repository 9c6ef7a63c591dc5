import { createStore } from 'zustand/vanilla';
import type { Lifecycle } from '../../../src/types/services';
import type { Unsubscribe } from '../../../src/types/streams';

/** The app is in the foreground while the page is visible and `setForeground` allows it. */
export class PreviewLifecycle implements Lifecycle {
  private readonly foregroundStore = createStore(() => !document.hidden);
  private isAppOpen = true;

  constructor() {
    document.addEventListener('visibilitychange', () => this.setForeground(this.isAppOpen));
  }

  isInForeground(): boolean {
    return this.foregroundStore.getState();
  }

  subscribeToForeground(listener: (isInForeground: boolean) => void): Unsubscribe {
    return this.foregroundStore.subscribe(isInForeground => listener(isInForeground));
  }

  setKeepAwake(): void {
    // The simulated phone has no screen timeout.
  }

  setForeground(isInForeground: boolean): void {
    this.isAppOpen = isInForeground;
    this.foregroundStore.setState(isInForeground && !document.hidden);
  }
}
