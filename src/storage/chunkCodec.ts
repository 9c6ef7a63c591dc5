import type { Reading, Sample, TimeRange } from '../types/sensors';

type EncodedFields = Pick<Reading, 't' | 'values' | 'accuracy'>;

const HEADER_LENGTH = 2;

/**
 * Encodes readings of one sensor as Float64 numbers: the channel count, an accuracy flag, and then
 * each reading's `t`, its values and, if the flag is 1, its accuracy with NaN for null.
 */
export function encodeReadings(readings: readonly EncodedFields[]): ArrayBuffer {
  const channelCount = readings[0]?.values.length ?? 0;
  const accuracyFlag = readings.some(({ accuracy }) => accuracy !== null) ? 1 : 0;
  const stride = 1 + channelCount + accuracyFlag;
  const numbers = new Float64Array(HEADER_LENGTH + readings.length * stride);
  numbers.set([channelCount, accuracyFlag]);
  readings.forEach(({ t, values, accuracy }, index) => {
    const offset = HEADER_LENGTH + index * stride;
    numbers[offset] = t;
    numbers.set(values, offset + 1);
    if (accuracyFlag === 1) {
      numbers[offset + 1 + channelCount] = accuracy ?? NaN;
    }
  });
  return numbers.buffer;
}

/** Returns the samples of `data` that lie in `range`. */
export function decodeSamples(
  data: ArrayBuffer,
  { sessionId, segmentIndex, sensorId }: Omit<Sample, keyof EncodedFields>,
  range: TimeRange,
): Sample[] {
  const numbers = Array.from(new Float64Array(data));

  function getNumber(index: number): number {
    const number = numbers[index];
    if (number === undefined) {
      throw new Error(`Chunk data of ${numbers.length} numbers has no index ${index}`);
    }
    return number;
  }

  const channelCount = getNumber(0);
  const accuracyFlag = getNumber(1);
  const stride = 1 + channelCount + accuracyFlag;
  const samples: Sample[] = [];
  for (let offset = HEADER_LENGTH; offset < numbers.length; offset += stride) {
    const t = getNumber(offset);
    if (t >= range.startMs && t < range.endMs) {
      const valuesEnd = offset + 1 + channelCount;
      const accuracy = accuracyFlag === 1 ? getNumber(valuesEnd) : NaN;
      samples.push({
        sessionId,
        segmentIndex,
        sensorId,
        t,
        values: numbers.slice(offset + 1, valuesEnd),
        accuracy: Number.isNaN(accuracy) ? null : accuracy,
      });
    }
  }
  return samples;
}
