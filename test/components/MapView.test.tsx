import { act, screen } from '@testing-library/react-native';
import { MapView } from '../../src/components/map/MapView';
import { renderComponent } from '../support/renderComponent';
import { createTestDevice } from '../support/testDevice';

const OFFLINE_NOTE = 'Map unavailable offline';
const TILE_TIMEOUT_MS = 8000;
const POLYLINES = [37.52, 37.521].map(latitude => [
  { latitude, longitude: 127.12 },
  { latitude, longitude: 127.121 },
]);

function renderMap(condition, polylines = POLYLINES) {
  const device = createTestDevice();
  device.tileMap.setCondition(condition);
  renderComponent(<MapView polylines={polylines} positionReading={undefined} />, device);
  return device;
}

function countGridPolylines() {
  return screen.queryAllByTestId('grid-polyline').length;
}

it('draws on the tiles, without a grid, once they have loaded', () => {
  const { tileMap } = renderMap('online');

  expect(tileMap.polylines).toEqual(POLYLINES);
  expect(countGridPolylines()).toBe(0);
});

it('does not time out after the tiles have loaded', async () => {
  await renderMap('online').advanceTime(TILE_TIMEOUT_MS);

  expect(screen.queryByText(OFFLINE_NOTE)).toBeNull();
});

it('draws over the grid, without the note, while the tiles may still load', async () => {
  await renderMap('tiles_failed').advanceTime(TILE_TIMEOUT_MS - 1);

  expect(countGridPolylines()).toBe(2);
  expect(screen.queryByText(OFFLINE_NOTE)).toBeNull();
});

it('adds the note when the tiles time out', async () => {
  await renderMap('tiles_failed').advanceTime(TILE_TIMEOUT_MS);

  expect(screen.getByText(OFFLINE_NOTE)).toBeOnTheScreen();
});

it('mounts no tile map while offline', () => {
  expect(renderMap('offline').tileMap.polylines).toBeNull();
});

it('has a scale bar on the grid', () => {
  renderMap('offline');

  expect(screen.getByText(/^\d+ m$/)).toBeOnTheScreen();
});

it('falls back to the grid when the connection drops', () => {
  const { tileMap } = renderMap('online');

  act(() => tileMap.setCondition('offline'));

  expect(countGridPolylines()).toBe(2);
  expect(screen.getByText(OFFLINE_NOTE)).toBeOnTheScreen();
});

it.each(['offline', 'tiles_failed'])('recovers from %s when tiles arrive', async condition => {
  const device = renderMap(condition);
  await device.advanceTime(TILE_TIMEOUT_MS);

  act(() => device.tileMap.setCondition('online'));

  expect(countGridPolylines()).toBe(0);
  expect(screen.queryByText(OFFLINE_NOTE)).toBeNull();
});

it('does not time out while it waits for a position', async () => {
  await renderMap('online', []).advanceTime(TILE_TIMEOUT_MS);

  expect(screen.getByRole('img')).toHaveAccessibleName('Waiting for a position');
});
