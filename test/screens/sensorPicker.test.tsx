import { screen } from '@testing-library/react-native';
import { getButton, pressButton } from '../support/interactions';
import { launchApp } from '../support/testApp';

const REFUSED_LOCATION = { grantedPermissionIds: ['phoneState'], permissionAnswer: 'refuse' };

async function launchPicker(simulation?) {
  const device = await launchApp({ simulation });
  await pressButton('Single sensor');
  return device;
}

it('lists 18 sensors under five headings', async () => {
  await launchPicker();

  const name = /^(Location|Cellular|Motion|Attitude|Environment)$/;
  expect(screen.getAllByRole('heading', { name })).toHaveLength(5);
  expect(screen.getAllByRole('button', { name: /up to \d+ Hz/, disabled: false })).toHaveLength(18);
});

it.each([
  ['Gyroscope', 'budget_android', /Missing on this phone/],
  ['Satellites', 'iphone', /Not exposed by this system/],
])('disables %s on %s and gives the reason', async (sensorName, profile, expected) => {
  await launchPicker({ profile });

  expect(getButton(sensorName)).toBeDisabled();
  expect(getButton(sensorName)).toHaveTextContent(expected);
});

it.each([
  ['Position', { isLocationOff: true }, /Service off/],
  ['Signal strength', { isAirplaneModeOn: true }, /Service off/],
  ['Position', { grantedPermissionIds: [] }, /Permission needed/],
])('says what %s needs with %j', async (sensorName, simulation, expected) => {
  await launchPicker(simulation);

  expect(getButton(sensorName)).toHaveTextContent(expected);
});

it.each([
  ['Acceleration', []],
  ['Speed', ['location']],
  ['Bar level', ['phoneState']],
])('on a tap on %s requests the permissions %j and goes live', async (sensorName, expected) => {
  const device = await launchPicker({ grantedPermissionIds: [] });

  await pressButton(sensorName);
  await device.advanceTime(1500);

  expect(device.phone.requestedPermissionIds).toEqual(expected);
  expect(screen.getByText('Live')).toBeOnTheScreen();
});

it('explains a refused permission and offers the system settings', async () => {
  await launchPicker(REFUSED_LOCATION);

  await pressButton('Position');

  expect(screen.getByText(/^Precise location is not allowed/)).toBeOnTheScreen();
  expect(getButton('Open system settings')).toBeOnTheScreen();
});

it('goes live on return from the system settings with the permission granted', async () => {
  const device = await launchPicker(REFUSED_LOCATION);
  await pressButton('Position');

  await device.setForeground(false);
  device.phone.updateSettings({ grantedPermissionIds: ['location'] });
  await device.setForeground(true);
  await device.advanceTime(1500);

  expect(screen.getByText('Live')).toBeOnTheScreen();
});
