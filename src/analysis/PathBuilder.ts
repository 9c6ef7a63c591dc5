import { getChannelValue } from '../sensors/readings';
import type { Coordinate, MapContent } from '../types/map';
import type { Reading } from '../types/sensors';

/** More points than a phone-sized map resolves. It bounds the memory and drawing cost of a path. */
const MAX_POINT_COUNT = 600;

interface SegmentPath {
  /** Every `stride`-th position of the segment, starting with its first. */
  keptPoints: Coordinate[];
  lastPoint: Coordinate;
  positionCount: number;
}

export function getCoordinate(reading: Reading): Coordinate {
  return { latitude: getChannelValue(reading, 0), longitude: getChannelValue(reading, 1) };
}

/** Builds the drawn path from `latLon` readings: one polyline a segment, with both of its ends. */
export class PathBuilder {
  private readonly segmentPaths = new Map<number, SegmentPath>();
  private stride = 1;
  private positionCount = 0;

  addReadings(readings: readonly Reading[]): void {
    for (const reading of readings) {
      this.addPoint(reading.segmentIndex, getCoordinate(reading));
      if (this.positionCount > this.stride * MAX_POINT_COUNT) {
        this.doubleStride();
      }
    }
  }

  listPolylines(): MapContent['polylines'] {
    return [...this.segmentPaths.values()].map(({ keptPoints, lastPoint }) =>
      keptPoints.at(-1) === lastPoint ? [...keptPoints] : [...keptPoints, lastPoint],
    );
  }

  private addPoint(segmentIndex: number, point: Coordinate): void {
    const path = this.segmentPaths.get(segmentIndex) ?? {
      keptPoints: [],
      lastPoint: point,
      positionCount: 0,
    };
    if (path.positionCount % this.stride === 0) {
      path.keptPoints.push(point);
    }
    path.lastPoint = point;
    path.positionCount += 1;
    this.positionCount += 1;
    this.segmentPaths.set(segmentIndex, path);
  }

  private doubleStride(): void {
    this.stride *= 2;
    for (const path of this.segmentPaths.values()) {
      path.keptPoints = path.keptPoints.filter((_point, index) => index % 2 === 0);
    }
  }
}
