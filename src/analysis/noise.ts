import { getChannelValue } from '../sensors/readings';
import type { Reading, SensorId } from '../types/sensors';

export const NOISE_SENSOR_IDS: readonly SensorId[] = ['accel', 'gyro', 'magnetometer', 'pressure'];

/** The highest standard deviation at rest in Android's compatibility definition, in sensor units. */
export const REFERENCE_NOISE_LIMITS: Partial<Record<SensorId, number>> = {
  accel: 0.05,
  magnetometer: 1.5,
};

export interface ChannelNoise {
  mean: number;
  standardDeviation: number;
}

/** Null with fewer than two readings. */
export function computeChannelNoise(
  readings: readonly Reading[],
  channelIndex: number,
): ChannelNoise | null {
  if (readings.length < 2) {
    return null;
  }
  const values = readings.map(reading => getChannelValue(reading, channelIndex));
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  const variance = values.reduce((sum, value) => sum + (value - mean) ** 2, 0) / values.length;
  return { mean, standardDeviation: Math.sqrt(variance) };
}
