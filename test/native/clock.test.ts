import { FOREGROUND_LIFECYCLE } from '../../dev/simulation/foregroundLifecycle';
import { VirtualClock } from '../../dev/simulation/VirtualClock';
import { createPhoneClock } from '../../src/native/clock';

const HOUR_MS = 3_600_000;

/** Like RCTTiming on iOS, this compares each timer's target date with the date on every frame. */
class DateScheduledClock extends VirtualClock {
  startTimer(callback: () => void, delayMs: number) {
    const targetWallTimeMs = this.getWallTimeMs() + delayMs;
    const checkTarget = () => {
      if (this.getWallTimeMs() >= targetWallTimeMs) {
        callback();
      } else {
        cancelFrame = super.startTimer(checkTarget, 20);
      }
    };
    let cancelFrame = super.startTimer(checkTarget, 0);
    return () => cancelFrame();
  }
}

function startTestTimer(delayMs: number) {
  const baseClock = new DateScheduledClock();
  const subscribeToForeground = jest.fn();
  const clock = createPhoneClock(baseClock, { ...FOREGROUND_LIFECYCLE, subscribeToForeground });
  const [setForeground] = subscribeToForeground.mock.calls[0];
  const fireTimesMs: number[] = [];
  const cancelTimer = clock.startTimer(() => fireTimesMs.push(clock.getMonotonicMs()), delayMs);
  return { baseClock, setForeground, fireTimesMs, cancelTimer };
}

it.each([-HOUR_MS, 0])(
  'fires a timer once and on time after a date shift of %i ms',
  async shiftMs => {
    const { baseClock, setForeground, fireTimesMs } = startTestTimer(1000);
    await baseClock.advanceTime(400);

    baseClock.shiftWallTime(shiftMs);
    setForeground(true);
    await baseClock.advanceTime(2000);

    expect(fireTimesMs).toEqual([1000]);
  },
);

it('fires an overdue timer on return to the foreground', async () => {
  const { baseClock, setForeground, fireTimesMs } = startTestTimer(1000);
  baseClock.shiftWallTime(-HOUR_MS);
  await baseClock.advanceTime(5000);

  setForeground(true);
  await baseClock.advanceTime(0);

  expect(fireTimesMs).toEqual([5000]);
});

it('does not restart a timer that has fired', async () => {
  const { baseClock, setForeground, fireTimesMs } = startTestTimer(1000);
  await baseClock.advanceTime(1000);

  setForeground(true);
  await baseClock.advanceTime(2000);

  expect(fireTimesMs).toEqual([1000]);
});

it('does not restart a cancelled timer', async () => {
  const { baseClock, setForeground, fireTimesMs, cancelTimer } = startTestTimer(1000);
  cancelTimer();

  setForeground(true);
  await baseClock.advanceTime(2000);

  expect(fireTimesMs).toEqual([]);
});

it('cancels a restarted timer', async () => {
  const { baseClock, setForeground, fireTimesMs, cancelTimer } = startTestTimer(1000);
  setForeground(true);

  cancelTimer();
  await baseClock.advanceTime(2000);

  expect(fireTimesMs).toEqual([]);
});
