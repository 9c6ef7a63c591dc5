import { screen } from '@testing-library/react-native';
import { openEmptyDatabase } from '../../dev/simulation/emptyDatabase';
import { openSqlSessionStore } from '../../src/storage/SqlSessionStore';
import { getButton, getImage, pressButton } from '../support/interactions';
import { launchApp, startRun } from '../support/testApp';

/** Runs for 12.5 s, force-quits, relaunches and opens the session list. */
async function relaunchAfterForceQuit() {
  const database = await openEmptyDatabase();
  const device = await launchApp({ store: await openSqlSessionStore(database) });
  await startRun(device, 'Work at height');
  await device.advanceTime(12_500);

  // Unmounting stops and saves the run, whereas a killed process writes nothing more.
  jest.spyOn(device.store, 'saveBatch').mockResolvedValue();
  screen.unmount();

  await launchApp({ store: await openSqlSessionStore(database) });
  await pressButton('Sessions');
  return device;
}

it('lists the session as interrupted, with the time up to its last batch', async () => {
  const { store } = await relaunchAfterForceQuit();

  expect(getButton('Work at height')).toHaveTextContent(/00:00:12.*Interrupted/);
  expect(await store.listSessions()).toMatchObject([{ state: 'interrupted' }]);
});

it('keeps the samples and grades captured before the quit', async () => {
  await relaunchAfterForceQuit();

  await pressButton('Work at height');

  expect(getButton(/^Pressure: grade A · 12 samples/)).toBeOnTheScreen();
  expect(getImage(/^Waveform of Z: [\d.]+ m\/s²/)).toBeOnTheScreen();
});
