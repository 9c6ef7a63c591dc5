import { screen, within } from '@testing-library/react-native';
import { getFigure, pressButton, selectOption } from '../support/interactions';
import { launchApp, openLiveView } from '../support/testApp';

async function launchLiveView(sensorName, simulation?) {
  const device = await launchApp({ simulation });
  await openLiveView(sensorName);
  await device.advanceTime(2000);
  return device;
}

function readFigureValue(label) {
  return Number(within(getFigure(label)).getByText(/^[\d.]+$/).props.children);
}

function listEnabledRates() {
  return screen
    .getAllByRole('radio', { disabled: false })
    .map(option => option.props.accessibilityLabel);
}

describe('status', () => {
  it('is Waiting before the first sample', async () => {
    await launchLiveView('Position', { hasNoGpsFix: true });

    expect(screen.getByText('Waiting')).toBeOnTheScreen();
    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
  });

  it('is Live, with the value and its unit', async () => {
    await launchLiveView('Pressure');

    expect(screen.getByText('Live')).toBeOnTheScreen();
    expect(getFigure('Air pressure at the phone')).toHaveTextContent(/1,0\d\d\.\d\d ?hPa/);
  });

  it('says when there is no recent sample', async () => {
    const device = await launchLiveView('Pressure');

    device.phone.updateSettings({ silentStreamIds: ['barometer'] });
    await device.advanceTime(4000);

    expect(screen.getByText(/^No recent sample/)).toBeOnTheScreen();
  });

  it('asks for calibration of an uncalibrated compass', async () => {
    await launchLiveView('Heading', { isCompassUncalibrated: true });

    expect(screen.getByText('The compass needs calibration')).toBeOnTheScreen();
  });
});

describe('subscription', () => {
  it('ends on leaving the screen', async () => {
    const { phone } = await launchLiveView('Pressure');
    expect(phone.listActiveStreamIds()).toEqual(['barometer']);

    await pressButton('Back');

    expect(phone.listActiveStreamIds()).toEqual([]);
  });

  it('ends on leaving the foreground', async () => {
    const device = await launchLiveView('Pressure');

    await device.setForeground(false);

    expect(device.phone.listActiveStreamIds()).toEqual([]);
  });

  it('restarts on return to the foreground', async () => {
    const device = await launchLiveView('Pressure');
    await device.setForeground(false);

    await device.setForeground(true);

    expect(device.phone.listActiveStreamIds()).toEqual(['barometer']);
  });
});

describe('rate', () => {
  it.each([
    ['Acceleration', 'complete_android', ['1 Hz', '5 Hz', '10 Hz', '25 Hz', '50 Hz']],
    ['Acceleration', 'budget_android', ['1 Hz', '5 Hz', '10 Hz', '25 Hz']],
    ['Pressure', 'complete_android', ['1 Hz', '5 Hz', '10 Hz']],
    ['Pressure', 'iphone', ['1 Hz']],
  ])('of %s on %s is limited to %j', async (sensorName, profile, expected) => {
    await launchLiveView(sensorName, { profile });

    expect(listEnabledRates()).toEqual(expected);
  });

  it('is measured correctly 2 s after a selection', async () => {
    const device = await launchLiveView('Pressure');

    await selectOption('5 Hz');
    await device.advanceTime(2000);

    expect(readFigureValue('Requested')).toBe(5);
    expect(readFigureValue('Measured')).toBeCloseTo(5, 0);
  });

  it('falls when samples stop', async () => {
    const device = await launchLiveView('Pressure');

    device.phone.updateSettings({ silentStreamIds: ['barometer'] });
    await device.advanceTime(4000);

    expect(readFigureValue('Measured')).toBeLessThan(5);
  });

  it('has a note when the system delivers faster than requested', async () => {
    await launchLiveView('Acceleration', { profile: 'budget_android' });

    expect(screen.getByText(/delivers faster than requested/)).toBeOnTheScreen();
  });
});

describe('noise', () => {
  it.each([
    [{ motion: 'still' }, 'Within the limit'],
    [{ motion: 'walking' }, 'Moving or noisy'],
    [{ isMotionFrozen: true }, /^The values never changed/],
  ])('of acceleration with %j reads %s', async (simulation, expected) => {
    await launchLiveView('Acceleration', simulation);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('is given for each channel, beside the reference limit', async () => {
    await launchLiveView('Magnetometer', { motion: 'still' });

    expect(screen.getAllByText('Noise')).toHaveLength(3);
    expect(screen.getByText(/up to 1.5 µT at rest/)).toBeOnTheScreen();
  });
});

it('shows the timing of its window', async () => {
  await launchLiveView('Light');

  expect(readFigureValue('First sample')).toBe(20);
  expect(readFigureValue('Median interval')).toBe(100);
  expect(readFigureValue('Jitter')).toBe(0);
  expect(readFigureValue('Longest gap')).toBe(100);
});

it('shows when a polled sensor last changed', async () => {
  const device = await launchLiveView('Light');

  device.phone.updateSettings({ silentStreamIds: ['light'] });
  await device.advanceTime(2000);

  expect(screen.getByText('The last change was 2 s ago.')).toBeOnTheScreen();
});

it('shows the hardware details that the system gives', async () => {
  await launchLiveView('Pressure');

  expect(getFigure('Name')).toHaveTextContent(/SD280 Barometer/);
  expect(getFigure('Resolution')).toHaveTextContent(/0.01 hPa/);
  expect(getFigure('Declared maximum rate')).toHaveTextContent(/25 Hz/);
});

it('has no hardware card where the system gives no details', async () => {
  await launchLiveView('Pressure', { profile: 'iphone' });

  expect(screen.queryByText('Hardware')).toBeNull();
});
