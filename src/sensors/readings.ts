import type { Reading } from '../types/sensors';

export function getChannelValue(reading: Reading, channelIndex: number): number {
  const value = reading.values[channelIndex];
  if (value === undefined) {
    throw new Error(`Sensor "${reading.sensorId}" has no channelIndex ${channelIndex}`);
  }
  return value;
}

export function haveEqualValues(first: Reading, second: Reading): boolean {
  return first.values.every((value, channelIndex) => value === second.values[channelIndex]);
}
