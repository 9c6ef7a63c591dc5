import type { Clock } from '../../types/services';
import type { StreamEvents } from '../../types/streams';
import type { SatelliteSignal, Spec } from '../specs/NativeSatellites';
import { readLocationFault, readLocationStatus } from './locationStream';
import type { Stream } from './Stream';
import { measureUptimeOffsetMs } from './uptime';

function countSatellites(signals: SatelliteSignal[]): number {
  return new Set(signals.map(({ constellationType, svid }) => `${constellationType}:${svid}`)).size;
}

export function createSatelliteStream(
  nativeModule: Spec,
  clock: Clock,
): Stream<StreamEvents['satellites']> {
  return {
    readStatus: readLocationStatus,

    subscribe(_rateHz, observer) {
      const offsetMs = measureUptimeOffsetMs(clock);
      const statusSubscription = nativeModule.onStatus(({ signals, uptimeMs }) =>
        observer.onEvent({
          timestampMs: uptimeMs + offsetMs,
          usedCount: countSatellites(signals.filter(signal => signal.isUsedInFix)),
          // A satellite that the almanac predicts but the antenna does not receive has 0 dB-Hz.
          trackedCount: countSatellites(
            signals.filter(signal => signal.isUsedInFix || signal.cn0DbHz > 0),
          ),
        }),
      );
      const disabledSubscription = nativeModule.onDisabled(() => observer.onFault('disabled'));
      nativeModule.startUpdates().catch(async () => observer.onFault(await readLocationFault()));

      return () => {
        statusSubscription.remove();
        disabledSubscription.remove();
        nativeModule.stopUpdates();
      };
    },
  };
}
