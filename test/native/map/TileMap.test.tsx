import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';
import { TileMap } from '../../../src/native/map/TileMap';
import { DARK_THEME, LIGHT_THEME } from '../../../src/theme/tokens';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

const POLYLINES = [
  [1, 2, 3],
  [7, 8],
].map(latitudes => latitudes.map(latitude => ({ latitude, longitude: 127 })));
const REGION = { latitude: 5, longitude: 127, latitudeDelta: 10, longitudeDelta: 10 };

function renderMap(props = {}, theme = DARK_THEME) {
  render(
    <ThemeProvider theme={theme}>
      <TileMap
        polylines={POLYLINES}
        position={null}
        region={REGION}
        onTilesLoaded={() => {}}
        {...props}
      />
    </ThemeProvider>,
  );
}

function listPropValues(type, propName) {
  return screen.UNSAFE_queryAllByType(type).map(element => element.props[propName]);
}

it('uses the Google provider', () => {
  renderMap();

  expect(listPropValues('MapView', 'provider')).toEqual(['google']);
});

it('draws one polyline for each segment', () => {
  renderMap();

  expect(listPropValues('Polyline', 'coordinates')).toEqual(POLYLINES);
});

it('marks the ends of each segment and the position', () => {
  renderMap({ position: { latitude: 9, longitude: 127, accuracyM: 12 } });

  expect(listPropValues('Marker', 'coordinate').map(({ latitude }) => latitude)).toEqual([
    1, 3, 7, 8, 9,
  ]);
});

it.each([
  [12, [12]],
  [null, []],
])('draws for accuracyM %s circles of radius %j', (accuracyM, expected) => {
  renderMap({ position: { latitude: 9, longitude: 127, accuracyM } });

  expect(listPropValues('Circle', 'radius')).toEqual(expected);
});

it.each([
  ['#222123', DARK_THEME],
  ['#F4F4F5', LIGHT_THEME],
])('colours the land %s from the theme', (color, theme) => {
  renderMap({}, theme);

  expect(listPropValues('MapView', 'customMapStyle')[0]).toContainEqual({
    elementType: 'geometry',
    stylers: [{ color }],
  });
});

it('reports that the tiles have loaded', () => {
  const onTilesLoaded = jest.fn();
  renderMap({ onTilesLoaded });

  fireEvent(screen.UNSAFE_getByType('MapView'), 'mapLoaded');

  expect(onTilesLoaded).toHaveBeenCalledTimes(1);
});
