import type { Clock } from '../../types/services';
import type { StreamEvents, StreamFault } from '../../types/streams';
import { readPermissionStatus } from '../permissions';
import type { CellState, Spec } from '../specs/NativeCellSignal';
import type { Stream } from './Stream';
import { ValuePoller } from './ValuePoller';

/** LTE comes first because it anchors a non-standalone 5G connection, whose NR signal comes and goes. */
const TECHNOLOGY_ORDER = ['lte', 'nr', 'other'];

function isRadioOn({ isSimReady, isAirplaneMode }: CellState): boolean {
  return isSimReady && !isAirplaneMode;
}

/** Modems report an unavailable signal as 2147483647, its negation or -1. */
function isValidDbm(dbm: number): boolean {
  return dbm > -200 && dbm < -1;
}

function selectDbm({ signals }: CellState): number | null {
  const validSignals = signals?.filter(({ dbm }) => isValidDbm(dbm)) ?? [];
  const [firstSignal] = TECHNOLOGY_ORDER.flatMap(technology =>
    validSignals.filter(signal => signal.technology === technology),
  );
  return firstSignal?.dbm ?? null;
}

export function createCellularStream(
  nativeModule: Spec,
  clock: Clock,
): Stream<StreamEvents['cellular']> {
  async function readSignal(): Promise<{ dbm: number | null; fault?: StreamFault }> {
    try {
      const state = await nativeModule.readCellState();
      return isRadioOn(state) ? { dbm: selectDbm(state) } : { dbm: null, fault: 'disabled' };
    } catch {
      return { dbm: null, fault: 'failed' };
    }
  }

  return {
    async readStatus() {
      const state = await nativeModule.readCellState();
      if (!state.hasTelephony) {
        return 'missing';
      }
      if (!state.signals) {
        return 'not_exposed';
      }
      return isRadioOn(state) ? readPermissionStatus('phoneState') : 'disabled';
    },

    subscribe(rateHz, observer) {
      const poller = new ValuePoller<number>(clock, rateHz, (dbm, timestampMs) =>
        observer.onEvent({ timestampMs, dbm }),
      );
      let isSubscribed = true;
      let lastFault: StreamFault | undefined;
      let cancelTimer = clock.startTimer(refreshSignal, 0);

      async function refreshSignal(): Promise<void> {
        const { dbm, fault } = await readSignal();
        if (!isSubscribed) {
          return;
        }
        cancelTimer = clock.startTimer(refreshSignal, 1000 / rateHz);
        poller.setValue(dbm, clock.getMonotonicMs());
        if (fault && fault !== lastFault) {
          observer.onFault(fault);
        }
        lastFault = fault;
      }

      return () => {
        isSubscribed = false;
        cancelTimer();
        poller.stopPolling();
      };
    },
  };
}
