import { getImage, pressButton } from '../support/interactions';
import { openTestStore } from '../support/sqlStore';
import { launchApp, startRun, stopRun } from '../support/testApp';

const METRES_PER_DEGREE = 111_195;
/** The simulated walk covers 1.4 m a second. */
const TIME_TO_WALK_50_M_MS = 36_000;

function computeDistanceM(from, to) {
  const longitudeScale = Math.cos((from.latitude * Math.PI) / 180);
  const eastDeg = (to.longitude - from.longitude) * longitudeScale;
  return METRES_PER_DEGREE * Math.hypot(to.latitude - from.latitude, eastDeg);
}

async function walkWithPause() {
  const device = await launchApp({ store: await openTestStore() });
  await startRun(device, 'Coastal walking');
  await device.advanceTime(5000);
  await pressButton('Pause');
  await device.advanceTime(TIME_TO_WALK_50_M_MS);
  await pressButton('Resume');
  await device.advanceTime(5000);
  return device;
}

it('draws two polylines during the run', async () => {
  const { tileMap } = await walkWithPause();

  expect(getImage('Map of the path in 2 segments')).toBeOnTheScreen();
  expect(tileMap.polylines).toHaveLength(2);
});

it('draws no line across the paused stretch in the saved session', async () => {
  const device = await walkWithPause();

  await stopRun(device);

  const { polylines } = device.tileMap;
  expect(polylines.map(polyline => polyline.length)).toEqual([5, 5]);
  expect(computeDistanceM(polylines[0].at(-1), polylines[1][0])).toBeGreaterThan(45);
});
