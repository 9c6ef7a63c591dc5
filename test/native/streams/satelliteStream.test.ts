import { FakePhone } from '../support/FakePhone';

const GPS = 1;
const GALILEO = 6;

function createSignals(constellationType: number, count: number, fields = {}) {
  return Array.from({ length: count }, (_, index) => ({
    constellationType,
    svid: index + 1,
    cn0DbHz: 32.5,
    isUsedInFix: false,
    ...fields,
  }));
}

async function convertSignals(signals: object[]) {
  const phone = new FakePhone('android');
  const { events } = await phone.startStream('satellites');
  phone.modules.Satellites.onStatus.emit({ signals, uptimeMs: phone.getUptimeMs() });
  return events;
}

it('counts 30 signals of 20 satellites as 20', async () => {
  const events = await convertSignals([
    ...createSignals(GPS, 10, { isUsedInFix: true }),
    ...createSignals(GPS, 10, { isUsedInFix: true }),
    ...createSignals(GALILEO, 10),
  ]);

  expect(events).toEqual([{ timestampMs: 0, usedCount: 10, trackedCount: 20 }]);
});

it('does not count predicted satellites that have no signal', async () => {
  const events = await convertSignals(createSignals(GPS, 12, { cn0DbHz: 0 }));

  expect(events).toMatchObject([{ trackedCount: 0 }]);
});

it('reports location services that are turned off during a run', async () => {
  const phone = new FakePhone('android');
  const { faults } = await phone.startStream('satellites');

  phone.modules.Satellites.onDisabled.emit();
  await phone.flushPromises();

  expect(faults).toEqual(['disabled']);
});

it('reports a receiver that does not start', async () => {
  const phone = new FakePhone('android');
  phone.modules.Satellites.startUpdates.mockRejectedValue(new Error('start_failed'));

  const { faults } = await phone.startStream('satellites');

  expect(faults).toEqual(['failed']);
});
