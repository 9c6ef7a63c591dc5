import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Rect } from 'react-native-svg';
import { Instrument } from '../../src/components/displays/Instrument';
import { computeBubble } from '../../src/components/displays/levelGeometry';
import { LIGHT_THEME } from '../../src/theme/tokens';
import { getImage } from '../support/interactions';
import { buildReading } from '../support/records';
import { renderComponent } from '../support/renderComponent';
import { createTestDevice } from '../support/testDevice';

function createInstrument(sensorId, ...values) {
  return <Instrument sensorId={sensorId} reading={buildReading({ sensorId, values })} />;
}

describe('compass', () => {
  function readDialRotation() {
    const [dial] = screen.UNSAFE_root.findAll(({ props }) => props.jestAnimatedStyle);
    return getAnimatedStyle(dial).transform[0].rotate;
  }

  it.each([
    [350, 10, '-370deg'],
    [10, 350, '10deg'],
    [90, 200, '-200deg'],
  ])('turns its dial the short way round from %d° to %d°', (fromDeg, toDeg, expected) => {
    renderComponent(createInstrument('heading', fromDeg));

    screen.rerender(createInstrument('heading', toDeg));
    act(() => jest.advanceTimersByTime(1000));

    expect(readDialRotation()).toBe(expected);
  });

  it.each([
    [48, 'Compass: 48 degrees magnetic, NE'],
    [270, 'Compass: 270 degrees magnetic, W'],
    [359.7, 'Compass: 0 degrees magnetic, N'],
  ])('speaks %d° as "%s"', (headingDeg, expected) => {
    renderComponent(createInstrument('heading', headingDeg));

    expect(getImage(expected)).toBeOnTheScreen();
  });
});

describe('spirit level', () => {
  it.each([
    ['top', 7.5, 0, 0, -0.5],
    ['bottom', -7.5, 0, 0, 0.5],
    ['left', 0, 7.5, -0.5, 0],
    ['right', 0, -7.5, 0.5, 0],
  ])('moves its bubble to a raised %s edge', (_edge, pitchDeg, rollDeg, x, y) => {
    expect(computeBubble(pitchDeg, rollDeg)).toMatchObject({
      x: expect.closeTo(x),
      y: expect.closeTo(y),
    });
  });

  it.each([
    [60, 60],
    [-90, 0],
    [0, 180],
  ])('keeps its bubble at the rim at pitch %d° and roll %d°', (pitchDeg, rollDeg) => {
    const { x, y } = computeBubble(pitchDeg, rollDeg);

    expect(Math.hypot(x, y)).toBeCloseTo(1);
  });

  it.each([
    [0.99, 0, 'Level'],
    [0, -1.1, 'Tilted 1.1°'],
    [0.9, 0.9, 'Tilted 1.3°'],
  ])('at pitch %d° and roll %d° reads "%s"', (pitchDeg, rollDeg, expected) => {
    renderComponent(createInstrument('pitchRoll', pitchDeg, rollDeg));

    expect(getImage(`Spirit level: ${expected}`)).toBeOnTheScreen();
  });
});

describe('signal bars', () => {
  it.each([
    ['dbm', -85, 4],
    ['dbm', -96, 2],
    ['dbm', -116, 0],
    ['bars', 3, 3],
  ])('for %s of %d fill and name %d of 4 bars', (sensorId, value, expected) => {
    renderComponent(createInstrument(sensorId, value));

    const fills = screen.UNSAFE_getAllByType(Rect).map(({ props }) => props.fill);
    expect(fills.filter(fill => fill === LIGHT_THEME.colors.accent)).toHaveLength(expected);
    expect(screen.getByText(`${expected} of 4 bars`, { exact: false })).toBeOnTheScreen();
  });
});

it.each([
  ['dbm', [-96], '−96'],
  ['proximity', [1], 'Near'],
  ['proximity', [0], 'Far'],
  ['satellites', [9, 21], '9 used of 21 tracked'],
])('shows %s of %j as "%s"', (sensorId, values, expected) => {
  renderComponent(createInstrument(sensorId, ...values));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each([
  ['ms', /10\.0 ?m\/s/],
  ['kmh', /36\.0 ?km\/h/],
])('shows 10 m/s in the speed unit %s', (speedUnit, expected) => {
  renderComponent(createInstrument('speed', 10), createTestDevice({ settings: { speedUnit } }));

  expect(screen.root).toHaveTextContent(expected);
});

it.each(['heading', 'dbm', 'satellites', 'pressure'])(
  'shows no number for %s without a reading',
  sensorId => {
    renderComponent(<Instrument sensorId={sensorId} reading={undefined} />);

    expect(screen.getByText('–')).toBeOnTheScreen();
  },
);
