import { screen } from '@testing-library/react-native';
import { parseSubpaths } from '../support/svgPaths';
import { launchApp, startRun } from '../support/testApp';

it('draws the path with the offline note in airplane mode', async () => {
  const device = await launchApp({ simulation: { isAirplaneModeOn: true } });
  device.tileMap.setCondition('offline');

  await startRun(device, 'Coastal walking');
  await device.advanceTime(10_000);

  const [points] = parseSubpaths(screen.getByTestId('grid-polyline').props.d);
  expect(points).toHaveLength(10);
  expect(screen.getByText('Map unavailable offline')).toBeOnTheScreen();
});
