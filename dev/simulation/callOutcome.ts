import type { StoreApi } from 'zustand/vanilla';

export type CallOutcome = 'succeeds' | 'hangs' | 'fails';

function waitForChange<State>(store: StoreApi<State>): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** Stays pending while the setting `key` is "hangs", then rejects if it is "fails". */
export async function applyCallOutcome<Key extends string, State extends Record<Key, CallOutcome>>(
  settings: StoreApi<State>,
  key: Key,
): Promise<void> {
  while (settings.getState()[key] === 'hangs') {
    await waitForChange(settings);
  }
  if (settings.getState()[key] === 'fails') {
    throw new Error(`Simulated failure: ${key} is "fails"`);
  }
}
