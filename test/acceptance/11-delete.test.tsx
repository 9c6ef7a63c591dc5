import { fireEvent } from '@testing-library/react-native';
import {
  getButton,
  pressButton,
  pressDialogButton,
  queryButton,
  runAndSettle,
  swipeRowOpen,
} from '../support/interactions';
import { buildReadings, buildRecord, WHOLE_SESSION } from '../support/records';
import { openTestStore } from '../support/sqlStore';
import { launchApp } from '../support/testApp';

let store;

beforeEach(async () => {
  store = await openTestStore();
  const records = [
    buildRecord({ session: { id: 'deleted', label: 'Scaffold' } }),
    buildRecord({ session: { id: 'kept', label: 'Roof' } }),
  ];
  await launchApp({ store, records, readings: buildReadings([0, 20, 40]) });
  await pressButton('Sessions');

  await swipeRowOpen('Scaffold');
  // A press is blocked by an animated pointerEvents style, which does not update under Jest.
  await runAndSettle(() => fireEvent(getButton('Delete session'), 'click'));
  await pressDialogButton('Delete');
});

it('removes the row', () => {
  expect(queryButton('Scaffold')).toBeNull();
  expect(getButton('Roof')).toBeOnTheScreen();
});

it('removes the samples', async () => {
  expect(await store.readSamples('deleted', 'accel', WHOLE_SESSION)).toEqual([]);
  expect(await store.readSamples('kept', 'accel', WHOLE_SESSION)).toHaveLength(3);
});
