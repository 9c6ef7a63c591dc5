import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import type { MapContent, TileMapProps, TileMapService } from '../../src/types/map';

/** With `tiles_failed` there is a connection but no tile arrives, as with a refused API key. */
type TileCondition = 'online' | 'tiles_failed' | 'offline';

export class FakeTileMap implements TileMapService {
  /** What the mounted map draws. Null while no map is mounted. */
  polylines: MapContent['polylines'] | null = null;
  private readonly condition = createStore<TileCondition>(() => 'online');

  readonly TileMap = createTileMap(this, this.condition);

  setCondition(condition: TileCondition) {
    this.condition.setState(condition);
  }

  subscribeToAvailability(listener: (isAvailable: boolean) => void) {
    const reportAvailability = () => listener(this.condition.getState() !== 'offline');
    reportAvailability();
    return this.condition.subscribe(reportAvailability);
  }
}

function createTileMap(fake, conditionStore) {
  return function TileMap({ polylines, onTilesLoaded }: TileMapProps) {
    const condition = useStore(conditionStore);

    useEffect(() => {
      fake.polylines = polylines;
      return () => {
        fake.polylines = null;
      };
    }, [polylines]);

    useEffect(() => {
      if (condition === 'online') {
        onTilesLoaded();
      }
    }, [condition, onTilesLoaded]);

    return null;
  };
}
