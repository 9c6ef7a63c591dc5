import { Platform } from 'react-native';
import Geolocation, { type GeoCoordinates, type GeoError } from 'react-native-geolocation-service';
import type { Clock } from '../../types/services';
import type { Availability, LocationEvent, StreamFault } from '../../types/streams';
import { readPermissionStatus } from '../permissions';
import NativeHandset from '../specs/NativeHandset';
import type { Stream } from './Stream';
import { measureUptimeOffsetMs } from './uptime';

const FIX_INTERVAL_MS = 1000;
const IOS_DISTANCE_FILTER_NONE = -1;
const POSITION_UNAVAILABLE_CODE = 2;

export async function readLocationStatus(): Promise<Availability> {
  const { hasReceiver, isEnabled } = await NativeHandset.readLocationState();
  if (!hasReceiver) {
    return 'missing';
  }
  // With location services off, iOS also reports the permission as refused.
  return isEnabled ? readPermissionStatus('location') : 'disabled';
}

/** Finds the cause of an error from the location or satellite stream. */
export async function readLocationFault(): Promise<StreamFault> {
  const status = await readLocationStatus();
  return status === 'disabled' || status === 'permission_needed' ? status : 'failed';
}

function keepPositive(value: number | null | undefined): number | null {
  return value && value > 0 ? value : null;
}

/** Android marks an absent value with null, and iOS with a negative speed or accuracy. */
function convertCoordinates(coords: GeoCoordinates): Omit<LocationEvent, 'timestampMs'> {
  const altitudeAccuracy = keepPositive(coords.altitudeAccuracy);
  return {
    latitude: coords.latitude,
    longitude: coords.longitude,
    accuracy: keepPositive(coords.accuracy),
    altitude: Platform.OS === 'ios' && altitudeAccuracy === null ? null : coords.altitude,
    altitudeAccuracy,
    speed: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
  };
}

export function createLocationStream(clock: Clock): Stream<LocationEvent> {
  return {
    readStatus: readLocationStatus,

    subscribe(_rateHz, observer) {
      const offsetMs = measureUptimeOffsetMs(clock);
      let lastFixTimestamp: number | null = null;

      async function handleError({ code }: GeoError): Promise<void> {
        const fault = await readLocationFault();
        // Both systems also use this code while the receiver is still searching.
        const isSearching = code === POSITION_UNAVAILABLE_CODE && fault === 'failed';
        if (!isSearching) {
          observer.onFault(fault);
        }
      }

      const watchId = Geolocation.watchPosition(
        ({ coords, timestamp, uptimeMs }) => {
          const hasPosition = coords.accuracy === null || coords.accuracy >= 0;
          if (hasPosition && timestamp !== lastFixTimestamp) {
            lastFixTimestamp = timestamp;
            observer.onEvent({ timestampMs: uptimeMs + offsetMs, ...convertCoordinates(coords) });
          }
        },
        handleError,
        {
          accuracy: { android: 'high', ios: 'bestForNavigation' },
          distanceFilter: Platform.OS === 'ios' ? IOS_DISTANCE_FILTER_NONE : 0,
          interval: FIX_INTERVAL_MS,
          // The Play services provider blends in network positions and can fail in airplane mode.
          forceLocationManager: true,
        },
      );
      return () => Geolocation.clearWatch(watchId);
    },
  };
}
