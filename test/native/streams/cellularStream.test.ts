import { computeBarLevel } from '../../../src/sensors/derivedValues';
import { FakePhone } from '../support/FakePhone';
import { createCellState } from '../support/nativeModules';

function createPhone(cellState = {}) {
  const phone = new FakePhone('android');
  phone.modules.CellSignal.readCellState.mockResolvedValue(createCellState(cellState));
  return phone;
}

async function readFirstPoll(dbmByTechnology: object) {
  const signals = Object.entries(dbmByTechnology).map(([technology, dbm]) => ({ technology, dbm }));
  const phone = createPhone({ signals });
  const { events } = await phone.startStream('cellular');
  await phone.clock.advanceTime(500);
  return events.map(event => event.dbm);
}

it('turns -95, 2147483647 and -1 dBm into one reading of 3 bars', async () => {
  const dbmValues = await readFirstPoll({ other: -95, lte: 2147483647, nr: -1 });

  expect(dbmValues.map(computeBarLevel)).toEqual([3]);
});

it.each([
  [{ other: -70, nr: -80, lte: -100 }, [-100]],
  [{ other: -70, nr: -80 }, [-80]],
  [{ lte: 2147483647, nr: -2147483647 }, []],
  [{}, []],
])('selects from %j the values %j', async (dbmByTechnology, expected) => {
  expect(await readFirstPoll(dbmByTechnology)).toEqual(expected);
});

it.each([
  [{ hasTelephony: false, isSimReady: false }, 'missing'],
  [{ signals: null }, 'not_exposed'],
  [{ isSimReady: false }, 'disabled'],
  [{ isAirplaneMode: true }, 'disabled'],
  [{ signals: [] }, 'available'],
])('reports %j as %s', async (cellState, expected) => {
  expect(await createPhone(cellState).readStatus('cellular')).toBe(expected);
});

it('delivers one fault and no stale value in airplane mode', async () => {
  const phone = createPhone({ isAirplaneMode: true });
  const observation = await phone.startStream('cellular');

  await phone.clock.advanceTime(5000);

  expect(observation).toMatchObject({ events: [], faults: ['disabled'] });
});

it('stops delivering when the signal becomes invalid', async () => {
  const phone = createPhone();
  const { events } = await phone.startStream('cellular');

  phone.modules.CellSignal.readCellState.mockResolvedValue(createCellState({ signals: [] }));
  await phone.clock.advanceTime(5000);

  expect(events.map(event => event.timestampMs)).toEqual([0, 1000]);
});

it('recovers after a failed read', async () => {
  const phone = createPhone();
  phone.modules.CellSignal.readCellState.mockRejectedValueOnce(new Error('read_failed'));
  const observation = await phone.startStream('cellular');

  await phone.clock.advanceTime(1500);

  expect(observation).toMatchObject({ faults: ['failed'], events: [{ dbm: -90 }] });
});
