import { screen } from '@testing-library/react-native';
import {
  getButton,
  getHeading,
  getImage,
  pressButton,
  runAndSettle,
  selectOption,
  selectTab,
} from '../support/interactions';
import { launchApp, launchRun, startWarmUp } from '../support/testApp';

async function launchWarmUp(situationName, simulation?) {
  const device = await launchApp({ simulation });
  await startWarmUp(situationName);
  await device.advanceTime(3500);
  return device;
}

describe('warm-up', () => {
  it('waits for a GPS fix', async () => {
    await launchWarmUp('Cycling', { hasNoGpsFix: true });

    expect(getHeading('Waiting for GPS')).toBeOnTheScreen();
  });

  it('asks for a figure of eight while the compass is uncalibrated', async () => {
    await launchWarmUp('Cycling', { isCompassUncalibrated: true });

    expect(screen.getByText(/figure of eight/)).toBeOnTheScreen();
  });

  it('ends by itself at the first fix, and is not measured time', async () => {
    const device = await launchWarmUp('Cycling', { hasNoGpsFix: true });

    device.phone.updateSettings({ hasNoGpsFix: false });
    await device.advanceTime(1000);

    expect(screen.getByRole('timer')).toHaveTextContent(/00:00:00/);
  });

  it('ends without a fix on Start now', async () => {
    await launchWarmUp('Cycling', { hasNoGpsFix: true });

    await pressButton('Start now');

    expect(getImage('Waiting for a position')).toBeOnTheScreen();
  });

  it.each(['Cancel', 'Start now'])(
    'ignores %s as the second tap on Start run',
    async buttonName => {
      await launchApp({ simulation: { hasNoGpsFix: true } });
      await startWarmUp('Cycling');

      await pressButton(buttonName);

      expect(getHeading('Waiting for GPS')).toBeOnTheScreen();
    },
  );

  it.each(['Cancel', 'Back'])('leaves no session and no active stream on %s', async buttonName => {
    const { store, phone } = await launchWarmUp('Cycling', { hasNoGpsFix: true });

    await pressButton(buttonName);

    expect(getButton('Start run')).toBeOnTheScreen();
    expect(await store.listSessions()).toEqual([]);
    expect(phone.listActiveStreamIds()).toEqual([]);
  });
});

describe('score card', () => {
  it('shows no F before a slow sensor has had time to report', async () => {
    await launchRun('Cycling');

    expect(getHeading('Collecting samples')).toBeOnTheScreen();
    expect(screen.queryAllByRole('img', { name: /grade F/ })).toHaveLength(0);
  });

  it('is too short to judge until 10 s are measured', async () => {
    const device = await launchRun('Work at height');
    await device.advanceTime(9000);
    expect(screen.getByText('Too short to judge')).toBeOnTheScreen();

    await device.advanceTime(1000);

    expect(screen.queryByText('Too short to judge')).toBeNull();
  });

  it('shows the score, the verdict and a grade for each sensor', async () => {
    const device = await launchRun('Work at height');

    await device.advanceTime(10_000);

    expect(getImage('Score 100 of 100')).toBeOnTheScreen();
    expect(getHeading('Capable')).toBeOnTheScreen();
    expect(screen.getAllByRole('img', { name: /grade A$/ })).toHaveLength(5);
  });

  it('names a missed accuracy limit', async () => {
    const device = await launchRun('Cycling', { profile: 'budget_android' });

    await device.advanceTime(10_000);

    expect(screen.getByText(/^Position: Accurate to .* Grade A needs 10 m/)).toBeOnTheScreen();
  });
});

describe('tabs', () => {
  it('offers one for each required sensor', async () => {
    await launchRun('On a boat');

    expect(screen.getAllByRole('tab')).toHaveLength(7);
  });

  it.each([
    ['Position', /^Map of the path in 1 segment/],
    ['Heading', /^Compass: \d+ degrees/],
    ['Pitch and roll', /^Spirit level: Tilted/],
    ['Acceleration', /^Waveform of Z: \d/],
  ])('shows the display that suits %s', async (sensorName, expected) => {
    const device = await launchRun('On a boat');
    await device.advanceTime(2000);

    await selectTab(sensorName);

    expect(getImage(expected)).toBeOnTheScreen();
  });

  it('gives the reason for an unavailable sensor', async () => {
    await launchRun('Work at height', { profile: 'budget_android' });

    await selectTab('Gyroscope');

    expect(screen.getByText('This phone has no such sensor.')).toBeOnTheScreen();
  });

  it('draws the path over a grid when the tiles fail', async () => {
    const device = await launchRun('Cycling');
    await runAndSettle(() => device.tileMap.setCondition('tiles_failed'));
    await device.advanceTime(1000);

    await device.advanceTime(10_000);

    expect(screen.getByText('Map unavailable offline')).toBeOnTheScreen();
    expect(screen.getByTestId('grid-polyline')).toBeOnTheScreen();
  });
});

describe('when a stream fails', () => {
  beforeEach(async () => {
    const device = await launchRun('Work at height');
    await device.advanceTime(1000);
    device.phone.updateSettings({ failingStreamIds: ['accelerometer'] });
    await device.advanceTime(9000);
  });

  it('keeps measuring', () => {
    expect(screen.getByRole('timer')).toHaveAccessibleName('Measuring · Measured time 00:00:10');
  });

  it('names the error in the sensor’s tab', () => {
    expect(screen.getByText(/^The system reported a sensor error/)).toBeOnTheScreen();
  });
});

it('switches the language without disturbing the run', async () => {
  const device = await launchRun('Work at height');
  await device.advanceTime(3000);

  await pressButton('Language');
  await selectOption('日本語');
  await pressButton('完了');
  await device.advanceTime(3000);

  expect(getHeading('高所作業')).toBeOnTheScreen();
  expect(await device.store.listSessions()).toMatchObject([
    { state: 'running', activeMs: 6000, pauseCount: 0, score: 100 },
  ]);
});

it('stops by itself at 2 hours and says so', async () => {
  const slowDelivery = { maxRateHz: 0.01 };
  const device = await launchRun('Work at height', {
    deliveryOverrides: {
      accelerometer: slowDelivery,
      gyroscope: slowDelivery,
      barometer: slowDelivery,
    },
  });

  device.clock.stallThread(7_199_000);
  await device.advanceTime(2000);

  expect(screen.getByText('02:00:00 measured')).toBeOnTheScreen();
  expect(screen.getByText(/stopped by itself at the 2-hour limit/)).toBeOnTheScreen();
});
