import { getButton, pressButton } from '../support/interactions';
import { renderApp } from '../support/testApp';
import { createTestDevice } from '../support/testDevice';

it('retries a failed markInterruptedSessions without opening the database twice', async () => {
  const device = createTestDevice();
  device.openSessionStore
    .mockResolvedValueOnce(device.store)
    .mockRejectedValue(new Error('Database sessions.sqlite is already open.'));
  jest
    .spyOn(device.store, 'markInterruptedSessions')
    .mockRejectedValueOnce(new Error('database or disk is full'));
  await renderApp(device);

  await pressButton('Retry');

  expect(getButton('Situations')).toBeOnTheScreen();
});
