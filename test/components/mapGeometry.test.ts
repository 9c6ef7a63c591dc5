import {
  computeRegion,
  createProjection,
  listPolylineEnds,
} from '../../src/components/map/mapGeometry';

const WIDTH = 300;
const HEIGHT = 200;

function createPolyline(pairs) {
  return pairs.map(([latitude, longitude]) => ({ latitude, longitude }));
}

function projectPath(...pairs) {
  const polyline = createPolyline(pairs);
  const region = computeRegion({ polylines: [polyline], position: null });
  const projection = createProjection(region, WIDTH, HEIGHT);
  return { region, projection, points: polyline.map(projection.projectCoordinate) };
}

it('has no region without a point', () => {
  expect(computeRegion({ polylines: [], position: null })).toBeNull();
});

it('draws a single point in the centre', () => {
  const { points } = projectPath([37.52, 127.12]);

  expect(points).toEqual([{ x: 150, y: 100 }]);
});

it('draws a path across the 180° meridian the short way', () => {
  const { region, points } = projectPath([-17, 179.999], [-17, -179.999]);

  expect(Math.abs(region.longitude)).toBeCloseTo(180);
  expect(region.longitudeDelta).toBeLessThan(0.01);
  expect(points[1].x - points[0].x).toBeGreaterThan(WIDTH / 2);
});

it('keeps true proportions with north up at 60° N, where a degree of longitude is half as long', () => {
  const [corner, east, north] = projectPath([60, 10], [60, 10.002], [60.001, 10]).points;

  expect((east.x - corner.x) / (corner.y - north.y)).toBeCloseTo(1);
});

it('gives the scale at which it draws', () => {
  const { points, projection } = projectPath([0, 0], [0.001, 0]);

  expect((points[0].y - points[1].y) / projection.pointsPerMetre).toBeCloseTo(111.2, 1);
});

it.each([
  ['wide', [37.001, 127.5]],
  ['tall', [37.5, 127.001]],
])('keeps a %s path inside the view', (_shape, end) => {
  const { points } = projectPath([37, 127], end);

  expect(points.filter(({ x, y }) => x > 0 && x < WIDTH && y > 0 && y < HEIGHT)).toHaveLength(2);
});

it('marks both ends of each polyline, and a single point once', () => {
  const polylines = [
    createPolyline([
      [1, 0],
      [2, 0],
      [3, 0],
    ]),
    createPolyline([[4, 0]]),
  ];

  expect(listPolylineEnds(polylines).map(({ latitude }) => latitude)).toEqual([1, 3, 4]);
});
