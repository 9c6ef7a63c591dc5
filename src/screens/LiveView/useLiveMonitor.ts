import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useIsInForeground } from '../../hooks/useIsInForeground';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import type { StreamInfos } from '../../sensors/availability';
import { LiveMonitor } from '../../sensors/LiveMonitor';
import { useServices } from '../../store/contexts';
import type { SensorId } from '../../types/sensors';

/** Measures while the screen is visible. Each start gets a new monitor, so no gap is carried over. */
export function useLiveMonitor(
  sensorId: SensorId,
  rateHz: number,
  streamInfos: StreamInfos,
): LiveMonitor {
  const services = useServices();
  const isFocused = useIsFocused();
  const isVisible = useIsInForeground() && isFocused;
  const [monitor, setMonitor] = useState(() => new LiveMonitor(services, { sensorId, rateHz }));

  useKeepAwake(isVisible);
  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const startedMonitor = new LiveMonitor(services, { sensorId, rateHz });
    setMonitor(startedMonitor);
    return startedMonitor.startMeasuring(streamInfos);
  }, [isVisible, rateHz, sensorId, services, streamInfos]);

  return monitor;
}
