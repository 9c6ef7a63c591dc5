import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import { openTestStore } from '../support/sqlStore';
import { launchApp, startRun, stopRun } from '../support/testApp';

it('measures 60 s with one pause after 30 s, a pause of 20 s and 30 s more', async () => {
  const device = await launchApp({ store: await openTestStore() });
  await startRun(device, 'Work at height');

  await device.advanceTime(30_000);
  await pressButton('Pause');
  await device.advanceTime(20_000);
  await pressButton('Resume');
  await device.advanceTime(30_000);
  await stopRun(device);

  expect(screen.getByText('00:01:00 measured')).toBeOnTheScreen();
  expect(screen.getByText('1 pause')).toBeOnTheScreen();
});
