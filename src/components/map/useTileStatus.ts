import { useEffect, useState } from 'react';
import { useServices } from '../../store/contexts';

/** The map library has no failure event, so tiles that take longer than this count as failed. */
const TILE_TIMEOUT_MS = 8000;

/** Follows the tiles of one map. `hasRegion` is false while there is nothing to show. */
export function useTileStatus(hasRegion: boolean) {
  const { tileMap, clock } = useServices();
  const [isAvailable, setIsAvailable] = useState<boolean | null>(null);
  const [loadState, setLoadState] = useState<'loading' | 'loaded' | 'timed_out'>('loading');
  const isRequested = hasRegion && isAvailable === true;

  useEffect(() => tileMap.subscribeToAvailability(setIsAvailable), [tileMap]);

  useEffect(() => {
    if (!isRequested) {
      setLoadState('loading');
      return undefined;
    }
    return clock.startTimer(
      () => setLoadState(state => (state === 'loading' ? 'timed_out' : state)),
      TILE_TIMEOUT_MS,
    );
  }, [clock, isRequested]);

  return {
    isRequested,
    isLoaded: isRequested && loadState === 'loaded',
    isOffline: isAvailable === false || loadState === 'timed_out',
    handleTilesLoaded: () => setLoadState('loaded'),
  };
}
