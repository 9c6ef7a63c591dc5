import type { SensorId } from '../types/sensors';
import type { Requirement, Situation, SituationId } from '../types/sessions';

function defineMandatory(
  sensorId: SensorId,
  minRateHz: number,
  maxAccuracyM: number | null = null,
): Requirement {
  return { sensorId, minRateHz, maxAccuracyM, mandatory: true };
}

function defineOptional(sensorId: SensorId, minRateHz: number): Requirement {
  return { sensorId, minRateHz, maxAccuracyM: null, mandatory: false };
}

/** In display order. docs/sensors-and-grading.md gives the reasoning for each requirement. */
const REQUIREMENTS: Record<SituationId, readonly Requirement[]> = {
  boat: [
    defineMandatory('latLon', 0.5, 15),
    defineMandatory('speed', 0.5),
    defineMandatory('heading', 5),
    defineMandatory('pitchRoll', 10),
    defineOptional('accel', 10),
    defineOptional('pressure', 0.5),
    defineOptional('dbm', 0.5),
  ],
  coastal_walking: [
    defineMandatory('latLon', 0.5, 10),
    defineMandatory('speed', 0.5),
    defineMandatory('accel', 25),
    defineOptional('heading', 5),
    defineOptional('altitude', 0.5),
    defineOptional('accuracy', 0.5),
    defineOptional('bars', 0.5),
  ],
  work_at_height: [
    defineMandatory('accel', 25),
    defineMandatory('gyro', 25),
    defineMandatory('pressure', 0.5),
    defineMandatory('relAltitude', 0.5),
    defineOptional('pitchRoll', 10),
  ],
  cycling: [
    defineMandatory('latLon', 0.5, 10),
    defineMandatory('speed', 0.5),
    defineMandatory('accel', 25),
    defineOptional('gyro', 25),
    defineOptional('heading', 5),
    defineOptional('relAltitude', 0.5),
  ],
  indoor_stairs: [
    defineMandatory('accel', 25),
    defineMandatory('pressure', 0.5),
    defineMandatory('relAltitude', 0.5),
    defineOptional('gyro', 10),
    defineOptional('magnetometer', 5),
  ],
  driving: [
    defineMandatory('latLon', 0.5, 15),
    defineMandatory('speed', 0.5),
    defineMandatory('linearAccel', 25),
    defineOptional('gyro', 25),
    defineOptional('heading', 5),
    defineOptional('accuracy', 0.5),
    defineOptional('satellites', 0.5),
  ],
  mountain_hiking: [
    defineMandatory('latLon', 0.5, 20),
    defineMandatory('altitude', 0.5, 30),
    defineMandatory('heading', 5),
    defineOptional('pressure', 0.5),
    defineOptional('relAltitude', 0.5),
    defineOptional('satellites', 0.5),
    defineOptional('dbm', 0.5),
  ],
  running: [
    defineMandatory('latLon', 0.5, 10),
    defineMandatory('speed', 0.5),
    defineMandatory('accel', 25),
    defineOptional('gyro', 25),
    defineOptional('gravity', 10),
  ],
  elevator_ride: [
    defineMandatory('pressure', 0.5),
    defineMandatory('relAltitude', 0.5),
    defineMandatory('linearAccel', 10),
    defineOptional('gravity', 10),
    defineOptional('magnetometer', 5),
  ],
  night_outdoor_work: [
    defineMandatory('light', 1),
    defineMandatory('latLon', 0.5, 15),
    defineMandatory('accel', 10),
    defineOptional('proximity', 1),
    defineOptional('bars', 0.5),
  ],
};

export const SITUATION_IDS = Object.keys(REQUIREMENTS) as readonly SituationId[];

export function getSituation(id: SituationId): Situation {
  return { id, nameKey: `situations.${id}.name`, requirements: REQUIREMENTS[id] };
}
