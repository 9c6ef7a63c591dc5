import type { FontAwesome6SolidIconName } from '@react-native-vector-icons/fontawesome6/static';
import type { SensorId } from '../types/sensors';
import type { SituationId } from '../types/sessions';

export type IconName = FontAwesome6SolidIconName;

export const SITUATION_ICONS: Record<SituationId, IconName> = {
  boat: 'sailboat',
  coastal_walking: 'person-walking',
  work_at_height: 'helmet-safety',
  cycling: 'bicycle',
  indoor_stairs: 'stairs',
  driving: 'car-side',
  mountain_hiking: 'mountain',
  running: 'person-running',
  elevator_ride: 'elevator',
  night_outdoor_work: 'moon',
};

export const SENSOR_ICONS: Record<SensorId, IconName> = {
  latLon: 'location-dot',
  altitude: 'mountain-sun',
  accuracy: 'bullseye',
  speed: 'gauge-high',
  satellites: 'satellite',
  dbm: 'tower-cell',
  bars: 'signal',
  accel: 'up-down-left-right',
  linearAccel: 'angles-right',
  gravity: 'arrow-down',
  gyro: 'arrows-rotate',
  heading: 'compass',
  pitchRoll: 'crosshairs',
  magnetometer: 'magnet',
  pressure: 'cloud',
  relAltitude: 'arrows-up-down',
  light: 'lightbulb',
  proximity: 'hand',
};
