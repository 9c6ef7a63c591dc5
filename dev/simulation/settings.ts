import type { PermissionId } from '../../src/types/services';
import type { StreamId } from '../../src/types/streams';
import type { CallOutcome } from './callOutcome';
import type { Delivery } from './DeliverySchedule';
import type { MotionId } from './motions';
import type { ProfileId } from './profiles';

export const PERMISSION_IDS: readonly PermissionId[] = ['location', 'phoneState', 'motion'];

export interface SimulationSettings {
  profile: ProfileId;
  motion: MotionId;
  /** The system's languages, most preferred first. */
  languageCodes: readonly string[];
  /** Selects the noise and the jitter. */
  seed: number;
  /** Replaces parts of the profile's delivery, stream by stream. */
  deliveryOverrides: Partial<Record<StreamId, Partial<Delivery>>>;
  /** What the user answers in each permission dialog. */
  permissionAnswer: 'allow' | 'refuse';
  /** The state of the system settings. An allowed request adds to it. */
  grantedPermissionIds: readonly PermissionId[];
  isLocationOff: boolean;
  isAirplaneModeOn: boolean;
  hasNoGpsFix: boolean;
  isCompassUncalibrated: boolean;
  /** The accelerometer, gyroscope and magnetometer each repeat one value. */
  isMotionFrozen: boolean;
  /** Streams that report neither events nor a fault. */
  silentStreamIds: readonly StreamId[];
  /** Streams that report the fault `failed`. */
  failingStreamIds: readonly StreamId[];
  /** The outcome of `SensorSource.getStreamInfo`. */
  streamCheck: CallOutcome;
}

export const DEFAULT_SIMULATION_SETTINGS: SimulationSettings = {
  profile: 'complete_android',
  motion: 'walking',
  languageCodes: ['en'],
  seed: 1,
  deliveryOverrides: {},
  permissionAnswer: 'allow',
  grantedPermissionIds: [],
  isLocationOff: false,
  isAirplaneModeOn: false,
  hasNoGpsFix: false,
  isCompassUncalibrated: false,
  isMotionFrozen: false,
  silentStreamIds: [],
  failingStreamIds: [],
  streamCheck: 'succeeds',
};
