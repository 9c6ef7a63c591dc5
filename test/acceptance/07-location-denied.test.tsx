import { getHeading, getImage } from '../support/interactions';
import { openTestStore } from '../support/sqlStore';
import { launchApp, startRun, stopRun } from '../support/testApp';

it('grades the location sensors F and gives Not capable for Coastal walking', async () => {
  const device = await launchApp({
    store: await openTestStore(),
    simulation: { grantedPermissionIds: ['phoneState'], permissionAnswer: 'refuse' },
  });

  await startRun(device, 'Coastal walking');
  await device.advanceTime(12_000);
  await stopRun(device);

  expect(getImage('Position: grade F')).toBeOnTheScreen();
  expect(getImage('Speed: grade F')).toBeOnTheScreen();
  expect(getImage('Altitude: grade F')).toBeOnTheScreen();
  expect(getImage('Position accuracy: grade F')).toBeOnTheScreen();
  expect(getImage('Acceleration: grade A')).toBeOnTheScreen();
  expect(getHeading('Not capable')).toBeOnTheScreen();
});
