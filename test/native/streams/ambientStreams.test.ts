import { FakePhone } from '../support/FakePhone';

it.each([
  ['android', 0, 5, true],
  ['android', 5, 5, false],
  ['android', 1, 1, false],
  ['android', 3, 100, true],
  ['android', 8, 100, false],
  ['ios', 0, 1, true],
  ['ios', 1, 1, false],
] as const)('on %s, %d of %d cm gives isNear %s', async (platform, value, maximumRange, isNear) => {
  const phone = new FakePhone(platform);
  const { events } = await phone.startStream('proximity');

  phone.emitAmbientChange({ streamId: 'proximity', value, maximumRange });
  await phone.flushPromises();

  expect(events).toEqual([{ timestampMs: 0, isNear }]);
});

it('repeats the latest value at the requested rate', async () => {
  const phone = new FakePhone('android');
  const { events } = await phone.startStream('light', 5);

  phone.emitAmbientChange({ streamId: 'light', value: 120 });
  await phone.clock.advanceTime(600);

  expect(events.map(event => event.timestampMs)).toEqual([0, 200, 400, 600]);
});

it('gives each poll during a stall the value of its scheduled time', async () => {
  const phone = new FakePhone('android');
  const { events } = await phone.startStream('light');
  phone.emitAmbientChange({ streamId: 'light', value: 120 });
  phone.clock.startTimer(
    () => phone.emitAmbientChange({ streamId: 'light', value: 3 }, 1500),
    1500,
  );

  phone.clock.stallThread(3000);
  await phone.flushPromises();

  expect(events).toEqual([
    { timestampMs: 0, illuminance: 120 },
    { timestampMs: 1000, illuminance: 120 },
    { timestampMs: 2000, illuminance: 3 },
    { timestampMs: 3000, illuminance: 3 },
  ]);
});

it('stops repeating a value that has become invalid', async () => {
  const phone = new FakePhone('android');
  const { events } = await phone.startStream('light');
  phone.emitAmbientChange({ streamId: 'light', value: 120 });
  await phone.clock.advanceTime(500);

  phone.emitAmbientChange({ streamId: 'light', value: -1 });
  await phone.clock.advanceTime(5000);

  expect(events).toHaveLength(1);
});

it('does not read a proximity change as light', async () => {
  const phone = new FakePhone('android');
  const { events } = await phone.startStream('light');

  phone.emitAmbientChange({ streamId: 'proximity', value: 5 });
  await phone.clock.advanceTime(1000);

  expect(events).toEqual([]);
});

it('reports an absent sensor as missing', async () => {
  const phone = new FakePhone('android');
  phone.modules.AmbientSensors.hasSensor.mockResolvedValue(false);

  expect(await phone.readStatus('light')).toBe('missing');
});

it('reports a sensor that does not start', async () => {
  const phone = new FakePhone('android');
  phone.modules.AmbientSensors.startUpdates.mockRejectedValue(new Error('start_failed'));

  const { faults } = await phone.startStream('light');

  expect(faults).toEqual(['failed']);
});
