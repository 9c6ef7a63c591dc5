import { screen } from '@testing-library/react-native';
import { openEmptyDatabase } from '../../dev/simulation/emptyDatabase';
import { openSqlSessionStore } from '../../src/storage/SqlSessionStore';
import { pressButton } from '../support/interactions';
import { buildRecord } from '../support/records';
import { launchApp, returnHome, SESSION_ROW } from '../support/testApp';

it('leaves the sessions unchanged after three sensors in Live view', async () => {
  const database = await openEmptyDatabase();
  const store = await openSqlSessionStore(database);
  const device = await launchApp({ store, records: [buildRecord()] });
  const countRowChanges = () => database.execute('SELECT total_changes()');
  const changesBefore = await countRowChanges();

  await pressButton('Single sensor');
  for (const sensorName of ['Acceleration', 'Position', 'Pressure']) {
    await pressButton(sensorName);
    await device.advanceTime(2000);
    expect(screen.getByText('Live')).toBeOnTheScreen();
    await pressButton('Back');
  }
  await returnHome();
  await pressButton('Sessions');

  expect(screen.getAllByRole('button', { name: SESSION_ROW })).toHaveLength(1);
  expect(await countRowChanges()).toEqual(changesBefore);
});
