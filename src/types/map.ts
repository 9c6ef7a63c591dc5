import type { ComponentType } from 'react';
import type { Unsubscribe } from './streams';

export interface Coordinate {
  latitude: number;
  longitude: number;
}

export interface MapPosition extends Coordinate {
  accuracyM: number | null;
}

/** A centre and the spans around it, in degrees. It may cross the 180° meridian. */
export interface MapRegion extends Coordinate {
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface MapContent {
  /** One polyline for each segment that has a position. */
  polylines: readonly (readonly Coordinate[])[];
  position: MapPosition | null;
}

export interface TileMapProps extends MapContent {
  region: MapRegion;
  onTilesLoaded(): void;
}

export interface TileMapService {
  /** Fills its parent. Mount it only while `subscribeToAvailability` reports true. */
  TileMap: ComponentType<TileMapProps>;
  /** Reports whether tiles can be requested: once as soon as that is known, then on each change. */
  subscribeToAvailability(listener: (isAvailable: boolean) => void): Unsubscribe;
}
