import { SENSOR_IDS } from '../../src/sensors/catalog';
import type { SensorId } from '../../src/types/sensors';
import type { AppDriver } from '../automation/AppDriver';
import { PERMISSION_IDS } from '../simulation/settings';
import { test } from './fixtures';

const PICKER_STATES = {
  'permission-needed': {},
  'not-exposed': { profile: 'iphone', grantedPermissionIds: PERMISSION_IDS },
  'missing-and-service-off': {
    profile: 'budget_android',
    isAirplaneModeOn: true,
    grantedPermissionIds: PERMISSION_IDS,
  },
} as const;

const LIVE_STATES = [
  ['waiting', 'latLon', { hasNoGpsFix: true }],
  ['refused', 'speed', { permissionAnswer: 'refuse' }],
  ['service-off', 'dbm', { isAirplaneModeOn: true }],
  ['uncalibrated', 'heading', { profile: 'iphone', isCompassUncalibrated: true }],
  ['at-rest', 'accel', { motion: 'still' }],
  ['shaken', 'accel', { motion: 'shake_x' }],
  ['level', 'pitchRoll', { motion: 'still' }],
  ['rate-limit', 'accel', { profile: 'budget_android' }],
  ['faster-than-requested', 'gyro', { deliveryOverrides: { gyroscope: { rateRatio: 2 } } }],
] as const;

async function openLiveView(app: AppDriver, sensorId: SensorId): Promise<void> {
  await app.pressButton(app.texts.picker.title);
  await app.frame
    .getByRole('button', { name: new RegExp(`^${app.texts.sensors[sensorId]} ·`) })
    .click();
  await app.getText(app.texts.picker.title).waitFor({ state: 'hidden' });
  await app.advanceTime(14_000);
}

for (const [state, settings] of Object.entries(PICKER_STATES)) {
  test(`picker: ${state}`, async ({ openHome, captureScreen }) => {
    const app = await openHome(settings);
    await app.pressButton(app.texts.picker.title);
    await captureScreen(`picker-${state}`);
  });
}

for (const sensorId of SENSOR_IDS) {
  test(`live sensor: ${sensorId}`, async ({ openHome, captureScreen }) => {
    await openLiveView(await openHome(), sensorId);
    await captureScreen(`live-sensor-${sensorId}`);
  });
}

for (const [state, sensorId, settings] of LIVE_STATES) {
  test(`live state: ${state}`, async ({ openHome, captureScreen }) => {
    await openLiveView(await openHome(settings), sensorId);
    await captureScreen(`live-state-${state}`);
  });
}

test('live state: no recent sample', async ({ openHome, captureScreen }) => {
  const app = await openHome();
  await openLiveView(app, 'gravity');
  await app.updateSettings({ silentStreamIds: ['accelerometer'] });
  await app.advanceTime(3500);
  await captureScreen('live-state-no-recent-sample');
});
