import { PERMISSION_IDS } from '../../../dev/simulation/settings';
import { SimulatedPhone } from '../../../dev/simulation/SimulatedPhone';
import { VirtualClock } from '../../../dev/simulation/VirtualClock';

function subscribeToStream(streamId, rateHz, settings = {}) {
  const clock = new VirtualClock();
  const phone = new SimulatedPhone(clock, { grantedPermissionIds: PERMISSION_IDS, ...settings });
  const events = [];
  const faults = [];
  const observer = { onEvent: event => events.push(event), onFault: fault => faults.push(fault) };
  const unsubscribe = phone.sensorSource.subscribe(streamId, rateHz, observer);
  return { clock, phone, events, faults, observer, unsubscribe };
}

function listTimestamps(events) {
  return events.map(event => event.timestampMs);
}

describe('delivery', () => {
  it('delivers every due event with its scheduled time after a late timer', async () => {
    const { clock, events } = subscribeToStream('light', 5);

    clock.stallThread(1000);
    await clock.advanceTime(0);

    expect(listTimestamps(events)).toEqual([20, 220, 420, 620, 820]);
  });

  it('delivers nothing during a gap', async () => {
    const deliveryOverrides = { light: { gap: { periodMs: 1000, durationMs: 500 } } };
    const { clock, events } = subscribeToStream('light', 5, { deliveryOverrides });

    await clock.advanceTime(2000);

    expect(listTimestamps(events)).toEqual([20, 220, 420, 1020, 1220, 1420]);
  });

  it.each([
    ['complete_android', 'accelerometer', 50, 495],
    // 80 events at 8 Hz, less 3 in each of two 350 ms gaps.
    ['budget_android', 'accelerometer', 5, 74],
    ['iphone', 'barometer', 10, 10],
  ])(
    '%s: %s asked for %d Hz delivers %d events in 10 s',
    async (profile, streamId, rateHz, expectedCount) => {
      const { clock, events } = subscribeToStream(streamId, rateHz, { profile });

      await clock.advanceTime(10_000);

      expect(events).toHaveLength(expectedCount);
    },
  );

  it('repeats its noise and jitter only for the same seed', async () => {
    const runs = [7, 7, 8].map(seed => subscribeToStream('accelerometer', 50, { seed }));

    await Promise.all(runs.map(({ clock }) => clock.advanceTime(1000)));

    expect(runs[1].events).toEqual(runs[0].events);
    expect(runs[2].events).not.toEqual(runs[0].events);
  });
});

describe('subscriptions', () => {
  it('rejects a second subscription to one stream', () => {
    const { phone, observer } = subscribeToStream('light', 5);

    expect(() => phone.sensorSource.subscribe('light', 1, observer)).toThrow(
      'streamId "light" already has a subscription',
    );
  });

  it('stops when the observer unsubscribes between two due events', async () => {
    const { clock, observer, unsubscribe } = subscribeToStream('light', 5);
    observer.onEvent = jest.fn(unsubscribe);

    clock.stallThread(1000);
    await clock.advanceTime(1000);

    expect(observer.onEvent).toHaveBeenCalledTimes(1);
    expect(clock.getTimerCount()).toBe(0);
  });
});

describe('faults', () => {
  it.each([
    ['location', { isLocationOff: true }, ['disabled']],
    ['location', { grantedPermissionIds: [] }, ['permission_needed']],
    ['location', { hasNoGpsFix: true }, []],
    ['cellular', { isAirplaneModeOn: true }, ['disabled']],
    ['magnetometer', { isCompassUncalibrated: true }, ['uncalibrated']],
    ['gyroscope', { failingStreamIds: ['gyroscope'] }, ['failed']],
    ['gyroscope', { silentStreamIds: ['gyroscope'] }, []],
  ])('an open %s stream stops on %j and reports %j', async (streamId, changes, expectedFaults) => {
    const { clock, phone, events, faults } = subscribeToStream(streamId, 1);

    phone.updateSettings(changes);
    await clock.advanceTime(5000);

    expect(events).toEqual([]);
    expect(faults).toEqual(expectedFaults);
  });

  it('delivers again once the fault is cleared', async () => {
    const { clock, phone, events } = subscribeToStream('cellular', 1, { isAirplaneModeOn: true });
    await clock.advanceTime(5000);

    phone.updateSettings({ isAirplaneModeOn: false });
    await clock.advanceTime(2000);

    expect(listTimestamps(events)).toEqual([5020, 6020]);
  });
});

describe('getStreamInfo', () => {
  it.each([
    ['allow', 'available'],
    ['refuse', 'permission_needed'],
  ])('after the answer "%s" reports %s', async (permissionAnswer, expectedStatus) => {
    const phone = new SimulatedPhone(new VirtualClock(), { permissionAnswer });

    await phone.permissions.requestPermission('location');

    expect((await phone.sensorSource.getStreamInfo('location')).status).toBe(expectedStatus);
  });

  it('settles a hanging check with the outcome that is set later', async () => {
    const clock = new VirtualClock();
    const phone = new SimulatedPhone(clock, { streamCheck: 'hangs' });
    const check = phone.sensorSource.getStreamInfo('light');
    await clock.advanceTime(1000);

    phone.updateSettings({ streamCheck: 'fails' });

    await expect(check).rejects.toThrow('streamCheck is "fails"');
  });
});
