import { FastForwardClock } from '../../../dev/simulation/FastForwardClock';
import { VirtualClock } from '../../../dev/simulation/VirtualClock';

function startTimers(delaysMs) {
  const realClock = new VirtualClock(0);
  const clock = new FastForwardClock(realClock);
  const firingTimesMs = [];
  const cancelFunctions = delaysMs.map(delayMs =>
    clock.startTimer(() => firingTimesMs.push(clock.getMonotonicMs()), delayMs),
  );

  async function skipTime(durationMs) {
    const skip = clock.advanceTime(durationMs);
    let isPending = true;
    skip.then(() => (isPending = false));
    while (isPending) {
      await realClock.advanceTime(0);
    }
  }

  return { realClock, clock, firingTimesMs, cancelFunctions, skipTime };
}

it('fires skipped timers in order, each at its due time', async () => {
  const { firingTimesMs, skipTime } = startTimers([7000, 20, 90_001, 3000]);

  await skipTime(90_000);

  expect(firingTimesMs).toEqual([20, 3000, 7000]);
});

it('continues in real time after a skip', async () => {
  const { realClock, firingTimesMs, skipTime } = startTimers([90_400]);
  await skipTime(90_000);

  await realClock.advanceTime(1000);

  expect(firingTimesMs).toEqual([90_400]);
});

it('moves the wall time with a skip', async () => {
  const { clock, skipTime } = startTimers([]);

  await skipTime(90_000);

  expect(clock.getWallTimeMs()).toBe(90_000);
});

it('fires the next timer after a cancelled one', async () => {
  const { realClock, firingTimesMs, cancelFunctions } = startTimers([100, 200]);

  cancelFunctions[0]();
  await realClock.advanceTime(1000);

  expect(firingTimesMs).toEqual([200]);
});
