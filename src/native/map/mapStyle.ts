import type { MapStyleElement } from 'react-native-maps';
import type { Theme } from '../../theme/tokens';

const DARK_TERRAIN = { water: '#10263D', park: '#1A2B1D' };
const LIGHT_TERRAIN = { water: '#CFE2F7', park: '#DFEEDF' };

/** A muted base map in the theme's colours, on which the path stands out. */
export function createMapStyle({ isDark, colors }: Theme): MapStyleElement[] {
  const { water, park } = isDark ? DARK_TERRAIN : LIGHT_TERRAIN;
  const road = isDark ? colors.outline : colors.card;
  return [
    { elementType: 'geometry', stylers: [{ color: colors.inset }] },
    { elementType: 'geometry.stroke', stylers: [{ color: colors.outline }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.mutedText }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.inset }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'road', elementType: 'geometry.fill', stylers: [{ color: road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}
