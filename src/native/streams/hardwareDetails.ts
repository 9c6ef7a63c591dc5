import type { HardwareDetails, StreamId } from '../../types/streams';
import NativeHandset from '../specs/NativeHandset';

/** The streams that Android's SensorManager describes, with the unit of their range. */
const HARDWARE_UNITS: Partial<Record<StreamId, string>> = {
  accelerometer: 'm/s²',
  gyroscope: 'rad/s',
  magnetometer: 'µT',
  barometer: 'hPa',
  light: 'lx',
  proximity: 'cm',
};

/** These report on change, and some still declare a minimum delay that says nothing about polling. */
const ON_CHANGE_STREAM_IDS: readonly StreamId[] = ['light', 'proximity'];

export async function readHardwareDetails(streamId: StreamId): Promise<HardwareDetails | null> {
  const unit = HARDWARE_UNITS[streamId];
  const hardware = unit && (await NativeHandset.readSensorHardware(streamId));
  if (!hardware) {
    return null;
  }
  const { name, vendor, maximumRange, resolution, minDelayUs } = hardware;
  const hasRate = minDelayUs > 0 && !ON_CHANGE_STREAM_IDS.includes(streamId);
  const maxRateHz = hasRate ? 1_000_000 / minDelayUs : null;
  return { name, vendor, range: maximumRange, resolution, unit, maxRateHz };
}
