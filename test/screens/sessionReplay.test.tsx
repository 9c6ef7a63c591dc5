import { fireEvent, screen } from '@testing-library/react-native';
import {
  failNextCall,
  getImage,
  performAccessibilityAction,
  pressButton,
  runAndSettle,
} from '../support/interactions';
import { buildReading, buildRecord, listTimesMs } from '../support/records';
import { launchApp, launchSessionDetail, SESSION_ROW } from '../support/testApp';

const TWO_HOURS_MS = 7_200_000;

/** The X value of each reading is its time in seconds. */
function buildRamp(startMs, endMs, segmentIndex = 0) {
  return listTimesMs(startMs, endMs, 1000).map(t =>
    buildReading({ t, segmentIndex, values: [t / 1000, 0, 0] }),
  );
}

function getScrubber() {
  return screen.getByRole('adjustable', { name: 'Replay position' });
}

async function seekToPercent(percent) {
  fireEvent(getScrubber(), 'layout', { nativeEvent: { layout: { width: 100 } } });
  const nativeEvent = { locationX: percent, pageX: 70 + percent };
  await runAndSettle(() => fireEvent(getScrubber(), 'responderGrant', { nativeEvent }));
}

describe('replay of 100 s with a pause from 40 s to 80 s', () => {
  let device;

  beforeEach(async () => {
    device = await launchSessionDetail(
      { segments: [{ endMs: 40_000 }, { startMs: 80_000, endMs: 100_000 }] },
      { readings: [...buildRamp(0, 40_000), ...buildRamp(80_000, 100_000, 1)] },
    );
  });

  it('shows the sample at the position of a seek', async () => {
    await seekToPercent(90);

    expect(getScrubber()).toHaveAccessibilityValue({ text: '00:01:30' });
    expect(getImage('Waveform of X: 90.00 m/s²')).toBeOnTheScreen();
  });

  it('plays in real time', async () => {
    await seekToPercent(20);

    await pressButton('Play');
    await device.advanceTime(3000);

    expect(getImage('Waveform of X: 23.00 m/s²')).toBeOnTheScreen();
  });

  it('holds its position while paused', async () => {
    await seekToPercent(20);
    await pressButton('Play');
    await device.advanceTime(1000);

    await pressButton('Pause replay');
    await device.advanceTime(3000);

    expect(getScrubber()).toHaveAccessibilityValue({ text: '00:00:21' });
  });

  it('starts again from the beginning after it has played to the end', async () => {
    await seekToPercent(99);
    await pressButton('Play');
    await device.advanceTime(2000);

    await pressButton('Play');

    expect(getScrubber()).toHaveAccessibilityValue({ text: '00:00:00' });
  });

  it('marks a position inside the pause', async () => {
    await seekToPercent(60);

    expect(screen.getByText('Paused here')).toBeOnTheScreen();
  });

  it('steps by one window for a screen reader', async () => {
    await seekToPercent(20);

    await performAccessibilityAction(getScrubber(), 'increment');

    expect(getScrubber()).toHaveAccessibilityValue({ text: '00:00:30' });
  });

  it('can be retried when samples fail to load', async () => {
    failNextCall(device.store, 'readSamples');
    await seekToPercent(30);

    await pressButton('Retry');

    expect(getImage('Waveform of X: 30.00 m/s²')).toBeOnTheScreen();
  });
});

describe('a 2-hour session at 1 Hz', () => {
  let readSamples;

  async function listReadTimesMs() {
    const pages = await Promise.all(readSamples.mock.results.map(({ value }) => value));
    return pages.flat().map(({ t }) => t);
  }

  beforeEach(async () => {
    const record = buildRecord({
      session: { activeMs: TWO_HOURS_MS },
      results: [{ samples: 7200, achievedHz: 1 }],
    });
    const { store } = await launchApp({ records: [record], readings: buildRamp(0, TWO_HOURS_MS) });
    await pressButton('Sessions');
    readSamples = jest.spyOn(store, 'readSamples');
    await pressButton(SESSION_ROW);
  });

  it('opens with the samples of one window', async () => {
    expect(getImage('Waveform of X: 10.00 m/s²')).toBeOnTheScreen();
    expect((await listReadTimesMs()).length).toBeLessThan(15);
  });

  it('reads only the window that a seek shows', async () => {
    readSamples.mockClear();

    await seekToPercent(50);

    const timesMs = await listReadTimesMs();
    expect(timesMs).toEqual(expect.arrayContaining([3_590_000, 3_600_000]));
    expect(timesMs.length).toBeLessThan(15);
  });
});
