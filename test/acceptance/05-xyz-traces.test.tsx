import { screen } from '@testing-library/react-native';
import { PATH_UNITS_PER_POINT } from '../../src/components/displays/waveformGeometry';
import { computePathHeight } from '../support/svgPaths';
import { launchApp, openLiveView } from '../support/testApp';

/** In points. Each plot is at least 60 points high. */
function getTraceHeight(axis) {
  return computePathHeight(screen.getByTestId(`trace-${axis}`).props.d) / PATH_UNITS_PER_POINT;
}

it('draws a large swing only on the shaken axis, and the noise of the others nearly flat', async () => {
  // The budget phone has the noisiest accelerometer.
  const device = await launchApp({ simulation: { profile: 'budget_android', motion: 'shake_x' } });
  await openLiveView('Acceleration');

  await device.advanceTime(5000);

  expect(getTraceHeight('x')).toBeGreaterThan(30);
  expect(getTraceHeight('y')).toBeGreaterThan(0);
  expect(getTraceHeight('y')).toBeLessThan(3);
  expect(getTraceHeight('z')).toBeGreaterThan(0);
  expect(getTraceHeight('z')).toBeLessThan(3);
});
