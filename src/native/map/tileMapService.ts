import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import type { TileMapService } from '../../types/map';
import NativeHandset from '../specs/NativeHandset';
import { TileMap } from './TileMap';

/** Android validates the network itself. On iOS `isInternetReachable` needs netinfo's request. */
function isOnline({ isConnected, isInternetReachable }: NetInfoState): boolean {
  return (Platform.OS === 'ios' ? isConnected : isInternetReachable) === true;
}

export function createTileMapService(): TileMapService {
  // By default netinfo polls a Google URL, and the app's only traffic is the map.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    TileMap,

    subscribeToAvailability(listener) {
      const isSupported = NativeHandset.isMapSupported();
      let wasAvailable: boolean | null = null;
      return NetInfo.addEventListener(state => {
        const isAvailable = isSupported && isOnline(state);
        if (isAvailable !== wasAvailable) {
          wasAvailable = isAvailable;
          listener(isAvailable);
        }
      });
    },
  };
}
