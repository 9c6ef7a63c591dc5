import { convertToRadians } from '../../sensors/vectors';
import type { Coordinate, MapContent, MapRegion } from '../../types/map';
import { computeShortestTurnDeg } from '../displays/scales';

const METRES_PER_LATITUDE_DEGREE = 111_195;
/** A phone at rest wanders by a few metres, and that must not fill the map. */
const MIN_EXTENT_M = 80;
const MARGIN_FACTOR = 1.5;

interface Point {
  x: number;
  y: number;
}

export interface Projection {
  pointsPerMetre: number;
  projectCoordinate(coordinate: Coordinate): Point;
}

function computeMetresPerLongitudeDegree(latitude: number): number {
  return METRES_PER_LATITUDE_DEGREE * Math.cos(convertToRadians(latitude));
}

/** Returns the region that shows all of `content` with a margin, or null when it has no point. */
export function computeRegion({ polylines, position }: MapContent): MapRegion | null {
  const coordinates = position ? [...polylines.flat(), position] : polylines.flat();
  const [origin] = coordinates;
  if (!origin) {
    return null;
  }
  const latitudes = coordinates.map(({ latitude }) => latitude);
  // Offsets from the first point stay continuous across the 180° meridian.
  const offsets = coordinates.map(({ longitude }) =>
    computeShortestTurnDeg(origin.longitude, longitude),
  );
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...offsets), Math.max(...offsets)];
  const latitude = (south + north) / 2;
  return {
    latitude,
    longitude: computeShortestTurnDeg(0, origin.longitude + (west + east) / 2),
    latitudeDelta: Math.max(
      (north - south) * MARGIN_FACTOR,
      MIN_EXTENT_M / METRES_PER_LATITUDE_DEGREE,
    ),
    longitudeDelta: Math.max(
      (east - west) * MARGIN_FACTOR,
      MIN_EXTENT_M / computeMetresPerLongitudeDegree(latitude),
    ),
  };
}

/** Fits `region` into a view with north up and one scale on both axes. */
export function createProjection(region: MapRegion, width: number, height: number): Projection {
  const metresPerLongitudeDegree = computeMetresPerLongitudeDegree(region.latitude);
  const pointsPerMetre = Math.min(
    width / (region.longitudeDelta * metresPerLongitudeDegree),
    height / (region.latitudeDelta * METRES_PER_LATITUDE_DEGREE),
  );
  return {
    pointsPerMetre,
    projectCoordinate({ latitude, longitude }) {
      const eastM = computeShortestTurnDeg(region.longitude, longitude) * metresPerLongitudeDegree;
      const northM = (latitude - region.latitude) * METRES_PER_LATITUDE_DEGREE;
      return { x: width / 2 + eastM * pointsPerMetre, y: height / 2 - northM * pointsPerMetre };
    },
  };
}

export function buildPolylinePath(polyline: readonly Coordinate[], projection: Projection): string {
  const points = polyline.map(coordinate => {
    const { x, y } = projection.projectCoordinate(coordinate);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}

/** The first and last coordinate of each polyline. */
export function listPolylineEnds(polylines: MapContent['polylines']): Coordinate[] {
  return polylines.flatMap(polyline =>
    polyline.filter((_coordinate, index) => index === 0 || index === polyline.length - 1),
  );
}
