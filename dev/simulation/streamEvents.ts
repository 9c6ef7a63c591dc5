import { BAROMETRIC_EXPONENT, BAROMETRIC_SCALE_M } from '../../src/sensors/derivedValues';
import type {
  LocationEvent,
  StreamEvents,
  StreamId,
  Vector,
  VectorEvent,
} from '../../src/types/streams';
import { computeAcceleration, computeAngularVelocity, computeMagneticField } from './kinematics';
import { type Motion, MOTIONS } from './motions';
import type { MotionTimeline } from './MotionTimeline';
import { PROFILES } from './profiles';
import type { Random } from './Random';
import {
  computeRouteAltitudeM,
  computeRouteOffset,
  computeRouteVelocity,
  convertToCoordinate,
} from './route';
import type { SimulationSettings } from './settings';
import { computeWave } from './wave';

const SEA_LEVEL_HPA = 1013.25;
const VERTICAL_ACCURACY_FACTOR = 1.5;
const UNUSED_SATELLITE_COUNT = 7;
const PROXIMITY_PERIOD_MS = 8000;
const PROXIMITY_FAR_MS = 6000;

interface EventContext {
  timestampMs: number;
  settings: SimulationSettings;
  timeline: MotionTimeline;
  random: Random;
}

function createVectorEvent(
  { timestampMs, settings, timeline, random }: EventContext,
  computeVector: (motion: Motion, motionS: number) => Vector,
  baseNoise: number,
): VectorEvent {
  if (settings.isMotionFrozen) {
    return { timestampMs, ...computeVector(MOTIONS.still, 0) };
  }
  const motionS = timeline.getDurationS(settings.motion, timestampMs);
  const { x, y, z } = computeVector(MOTIONS[settings.motion], motionS);
  const noise = baseNoise * PROFILES[settings.profile].noiseFactor;
  return {
    timestampMs,
    x: x + random.drawNoise(noise),
    y: y + random.drawNoise(noise),
    z: z + random.drawNoise(noise),
  };
}

function createLocationEvent({
  timestampMs,
  settings,
  timeline,
  random,
}: EventContext): LocationEvent {
  const { horizontalAccuracyM, noiseFactor } = PROFILES[settings.profile];
  const walkedS = timeline.getDurationS('walking', timestampMs);
  const { eastM, northM } = computeRouteOffset(walkedS);
  const speedMps = settings.motion === 'walking' ? computeRouteVelocity(walkedS).speedMps : 0;
  const accuracy =
    horizontalAccuracyM * (1 + computeWave(timestampMs, 0.15, 23_000) + random.drawNoise(0.02));
  return {
    timestampMs,
    // A receiver smooths its fixes, so they scatter far less than their accuracy.
    ...convertToCoordinate({
      eastM: eastM + random.drawNoise(0.1 * noiseFactor),
      northM: northM + random.drawNoise(0.1 * noiseFactor),
    }),
    accuracy,
    altitude: computeRouteAltitudeM(walkedS) + random.drawNoise(0.25 * noiseFactor),
    altitudeAccuracy: VERTICAL_ACCURACY_FACTOR * accuracy,
    speed: Math.max(0, speedMps + random.drawNoise(0.04 * noiseFactor)),
  };
}

const EVENT_FACTORIES: { [Id in StreamId]: (context: EventContext) => StreamEvents[Id] } = {
  accelerometer: context => createVectorEvent(context, computeAcceleration, 0.014),
  gyroscope: context => createVectorEvent(context, computeAngularVelocity, 0.0012),
  magnetometer: context => createVectorEvent(context, computeMagneticField, 0.25),
  location: createLocationEvent,
  barometer: ({ timestampMs, timeline, random }) => {
    const altitudeM = computeRouteAltitudeM(timeline.getDurationS('walking', timestampMs));
    const standardHpa = SEA_LEVEL_HPA * (1 - altitudeM / BAROMETRIC_SCALE_M) ** BAROMETRIC_EXPONENT;
    const weatherHpa = computeWave(timestampMs, 0.2, 3_600_000);
    return { timestampMs, pressure: standardHpa + weatherHpa + random.drawNoise(0.006) };
  },
  satellites: ({ timestampMs, settings }) => {
    const variation = Math.round(computeWave(timestampMs, 1.6, 19_000));
    const usedCount = settings.hasNoGpsFix
      ? 0
      : PROFILES[settings.profile].usedSatelliteCount + variation;
    return { timestampMs, usedCount, trackedCount: usedCount + UNUSED_SATELLITE_COUNT };
  },
  cellular: ({ timestampMs, settings, random }) => {
    const fadingDb = computeWave(timestampMs, 5, 37_000) + random.drawNoise(0.7);
    return { timestampMs, dbm: Math.round(PROFILES[settings.profile].meanDbm + fadingDb) };
  },
  light: ({ timestampMs, random }) => {
    const variationLx = computeWave(timestampMs, 140, 29_000) + computeWave(timestampMs, 35, 6100);
    return { timestampMs, illuminance: Math.round(320 + variationLx + random.drawNoise(1.5)) };
  },
  proximity: ({ timestampMs }) => ({
    timestampMs,
    isNear: timestampMs % PROXIMITY_PERIOD_MS >= PROXIMITY_FAR_MS,
  }),
};

export function createStreamEvent<Id extends StreamId>(
  streamId: Id,
  context: EventContext,
): StreamEvents[Id] {
  return EVENT_FACTORIES[streamId](context);
}
