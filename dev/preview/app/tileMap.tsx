import { useEffect } from 'react';
import { useStore } from 'zustand';
import { convertToRadians } from '../../../src/sensors/vectors';
import type { Coordinate, TileMapProps, TileMapService } from '../../../src/types/map';
import type { PreviewSettings } from '../previewSettings';
import type { PreviewSettingsStore } from './settingsStore';

const VIEW_BOX_HEIGHT = 1000;

function areTilesAvailable({ mapTiles }: PreviewSettings): boolean {
  return mapTiles !== 'unavailable';
}

function PathOverlay({ region, polylines, position }: TileMapProps) {
  const yScale = VIEW_BOX_HEIGHT / region.latitudeDelta;
  const xScale = yScale * Math.cos(convertToRadians(region.latitude));
  const width = region.longitudeDelta * xScale;

  function formatPoint({ latitude, longitude }: Coordinate): string {
    return `${(longitude - region.longitude) * xScale},${(region.latitude - latitude) * yScale}`;
  }

  return (
    <svg viewBox={`${-width / 2} ${-VIEW_BOX_HEIGHT / 2} ${width} ${VIEW_BOX_HEIGHT}`}>
      {polylines.map((polyline, index) => (
        <polyline key={index} points={polyline.map(formatPoint).join(' ')} strokeWidth={4} />
      ))}
      {position && <path d={`M${formatPoint(position)}z`} strokeWidth={14} />}
    </svg>
  );
}

/** Stands in for the tile map with a plain ground. It makes no request. */
export function createTileMapService(settings: PreviewSettingsStore): TileMapService {
  function TileMap(props: TileMapProps) {
    const { onTilesLoaded } = props;
    const isLoaded = useStore(settings, ({ mapTiles }) => mapTiles === 'loaded');

    useEffect(() => {
      if (isLoaded) {
        onTilesLoaded();
      }
    }, [isLoaded, onTilesLoaded]);

    return (
      <div className="tile-map" hidden={!isLoaded}>
        Simulated tiles
        <PathOverlay {...props} />
      </div>
    );
  }

  return {
    TileMap,
    subscribeToAvailability(listener) {
      listener(areTilesAvailable(settings.getState()));
      return settings.subscribe((state, previousState) => {
        if (areTilesAvailable(state) !== areTilesAvailable(previousState)) {
          listener(areTilesAvailable(state));
        }
      });
    },
  };
}
