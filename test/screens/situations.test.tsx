import { screen } from '@testing-library/react-native';
import {
  doubleTapButton,
  getButton,
  getHeading,
  pressButton,
  queryButton,
} from '../support/interactions';
import { launchApp, openSituation, relaunchApp } from '../support/testApp';

const REFUSING_USER = { grantedPermissionIds: [], permissionAnswer: 'refuse' };

async function launchSituation(name, simulation?) {
  const device = await launchApp({ simulation });
  await openSituation(name);
  return device;
}

function getRequirementRow(sensorName) {
  return screen.getByLabelText(new RegExp(`^${sensorName} · ≥`));
}

async function launchAfterRefusal() {
  const device = await launchSituation('Cycling', REFUSING_USER);
  await pressButton('Start run');
  await pressButton('Back');
  return device;
}

describe('Situation list', () => {
  beforeEach(async () => {
    await launchApp();
    await pressButton('Situations');
  });

  it('has ten rows', () => {
    expect(screen.getAllByRole('button', { name: /target rate/ })).toHaveLength(10);
  });

  it('shows the target rate and the sensors of a situation', () => {
    expect(getButton('Elevator ride')).toHaveTextContent(/25 ?Hz/);
    expect(getButton('Elevator ride')).toHaveTextContent(/Pressure.*Gravity.*Magnetometer/);
  });

  it('is not skipped by a double tap on Back', async () => {
    await pressButton('Cycling');

    await doubleTapButton('Back');

    expect(getHeading('Situations')).toBeOnTheScreen();
  });
});

it('says how to run the test of a situation', async () => {
  await launchSituation('Coastal walking');

  expect(screen.getByText(/^Walk outdoors under open sky/)).toBeOnTheScreen();
});

describe('pre-check', () => {
  it('marks each sensor while it is being checked', async () => {
    await launchSituation('Work at height', { streamCheck: 'hangs' });

    expect(screen.getAllByText('Checking')).toHaveLength(5);
  });

  it('shows no warning when every sensor is available', async () => {
    await launchSituation('Work at height');

    expect(screen.getAllByText('Available')).toHaveLength(5);
    expect(screen.queryByText(/Not capable|Best possible/)).toBeNull();
  });

  it('can be retried after a failure', async () => {
    const { phone } = await launchSituation('Work at height', { streamCheck: 'fails' });
    phone.updateSettings({ streamCheck: 'succeeds' });

    await pressButton('Retry');

    expect(screen.getAllByText('Available')).toHaveLength(5);
  });

  it('shows the accuracy limit of a requirement', async () => {
    await launchSituation('Cycling');

    expect(getRequirementRow('Position')).toHaveTextContent(/within 10 m/);
  });

  it('marks a sensor whose permission has not been requested yet', async () => {
    await launchSituation('Cycling', { grantedPermissionIds: [] });

    expect(getRequirementRow('Position')).toHaveTextContent(/Permission needed/);
    expect(screen.getByText(/requested when you start: Precise location/)).toBeOnTheScreen();
  });

  it('says when location services are off', async () => {
    await launchSituation('Cycling', { isLocationOff: true });

    expect(getRequirementRow('Position')).toHaveTextContent(/Service off/);
    expect(screen.getByText('Location services are off.')).toBeOnTheScreen();
  });

  it('checks a service again on request', async () => {
    const { phone } = await launchSituation('Cycling', { isLocationOff: true });
    phone.updateSettings({ isLocationOff: false });

    await pressButton('Check again');

    expect(getRequirementRow('Position')).not.toHaveTextContent(/Service off/);
  });

  it('warns of Not capable for a missing mandatory sensor', async () => {
    await launchSituation('Work at height', { profile: 'budget_android' });

    expect(screen.getByRole('alert')).toHaveTextContent(/Gyroscope.*will be “Not capable”/);
  });

  it('keeps Start enabled despite a missing mandatory sensor', async () => {
    await launchSituation('Work at height', { profile: 'budget_android' });

    expect(getButton('Start run')).toBeEnabled();
  });

  it('names the best possible result when optional sensors are hidden', async () => {
    await launchSituation('Hiking in mountains', { profile: 'iphone' });

    expect(
      screen.getByText(/Best possible result.*Marginal, with a score of 71/),
    ).toBeOnTheScreen();
  });

  it('links to the system settings after a refusal', async () => {
    const { permissions } = await launchAfterRefusal();

    await pressButton('Open system settings');

    expect(permissions.openSystemSettingsCount).toBe(1);
  });

  it('remembers a refusal across a relaunch', async () => {
    await relaunchApp(await launchAfterRefusal());

    await openSituation('Cycling');

    expect(screen.getByText(/^Access was not allowed: Precise location/)).toBeOnTheScreen();
  });

  it('refreshes the marks on return from the system settings', async () => {
    const device = await launchAfterRefusal();

    await device.setForeground(false);
    device.phone.updateSettings({ grantedPermissionIds: ['location'] });
    await device.setForeground(true);

    expect(getRequirementRow('Position')).toHaveTextContent(/Available/);
    expect(queryButton('Open system settings')).toBeNull();
  });
});

describe('Start run', () => {
  it.each([
    ['Work at height', 'complete_android', []],
    ['Work at height', 'iphone', ['motion']],
    ['Cycling', 'complete_android', ['location']],
    ['Coastal walking', 'complete_android', ['location', 'phoneState']],
  ])('for %s on %s requests the permissions %j', async (name, profile, expected) => {
    const { phone } = await launchSituation(name, { profile, grantedPermissionIds: [] });

    await pressButton('Start run');

    expect(phone.requestedPermissionIds).toEqual(expected);
  });

  it('does not request a permission that is granted', async () => {
    const { phone } = await launchSituation('Coastal walking');

    await pressButton('Start run');

    expect(phone.requestedPermissionIds).toEqual([]);
  });

  it('still starts after a refusal', async () => {
    const device = await launchSituation('Cycling', REFUSING_USER);

    await pressButton('Start run');
    await device.advanceTime(500);

    expect(screen.getByRole('timer')).toHaveTextContent(/Measuring/);
  });

  it('offers the system settings in the run after a refusal', async () => {
    const device = await launchSituation('Cycling', REFUSING_USER);

    await pressButton('Start run');
    await device.advanceTime(500);

    expect(getButton('Open system settings')).toBeOnTheScreen();
  });

  it('asks once and starts one session on a double tap', async () => {
    const device = await launchSituation('Cycling', REFUSING_USER);

    await doubleTapButton('Start run');
    await device.advanceTime(500);

    expect(device.phone.requestedPermissionIds).toEqual(['location']);
    expect(await device.store.listSessions()).toHaveLength(1);
  });
});
