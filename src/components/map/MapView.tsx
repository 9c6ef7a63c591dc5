import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { getCoordinate } from '../../analysis/PathBuilder';
import { joinDetails } from '../../i18n/sessionText';
import { useServices } from '../../store/contexts';
import { RADII } from '../../theme/tokens';
import type { MapContent } from '../../types/map';
import type { Reading } from '../../types/sensors';
import { Badge } from '../common/Badge';
import { IconTile } from '../common/Icon';
import { CenteredColumn, Overlay } from '../common/layout';
import { Text } from '../common/Text';
import { GridMap, MAP_HEIGHT } from './GridMap';
import { computeRegion } from './mapGeometry';
import { useTileStatus } from './useTileStatus';

interface MapViewProps {
  polylines: MapContent['polylines'];
  /** The `latLon` reading to mark as the current position. */
  positionReading: Reading | undefined;
}

/** The path on map tiles. Until they have loaded, and whenever they cannot, a grid covers them. */
export const MapView = memo(function MapViewContent({ polylines, positionReading }: MapViewProps) {
  const { t } = useTranslation();
  const { TileMap } = useServices().tileMap;
  const position = positionReading
    ? { ...getCoordinate(positionReading), accuracyM: positionReading.accuracy }
    : null;
  const region = computeRegion({ polylines, position });
  const tiles = useTileStatus(region !== null);

  function describeContent(): string {
    if (polylines.length > 0) {
      return t('map.label', { count: polylines.length });
    }
    return t(position ? 'map.positionLabel' : 'map.waiting');
  }

  return (
    <Frame
      $gap={8}
      accessible
      role="img"
      aria-label={joinDetails(describeContent(), tiles.isOffline ? t('map.offline') : '')}
    >
      {region && tiles.isRequested && (
        <Overlay>
          <TileMap
            polylines={polylines}
            position={position}
            region={region}
            onTilesLoaded={tiles.handleTilesLoaded}
          />
        </Overlay>
      )}
      {region && !tiles.isLoaded && (
        <GridMap polylines={polylines} position={position} region={region} />
      )}
      {!region && (
        <>
          <IconTile name="location-crosshairs" color="mutedText" />
          <Text color="mutedText">{t('map.waiting')}</Text>
        </>
      )}
      {tiles.isOffline && (
        <OfflineNote>
          <Badge icon="plug-circle-xmark" label={t('map.offline')} />
        </OfflineNote>
      )}
    </Frame>
  );
});

const Frame = styled(CenteredColumn)`
  height: ${MAP_HEIGHT}px;
  overflow: hidden;
  border-radius: ${RADII.inset}px;
  background-color: ${({ theme }) => theme.colors.inset};
`;

const OfflineNote = styled.View`
  position: absolute;
  top: 10px;
  left: 10px;
  max-width: 92%;
  border-radius: ${RADII.inset}px;
  background-color: ${({ theme }) => theme.colors.card};
`;
