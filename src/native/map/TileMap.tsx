import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import styled, { useTheme } from 'styled-components/native';
import { listPolylineEnds } from '../../components/map/mapGeometry';
import { createTint } from '../../theme/tokens';
import type { TileMapProps } from '../../types/map';
import { createMapStyle } from './mapStyle';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function TileMap({ polylines, position, region, onTilesLoaded }: TileMapProps) {
  const theme = useTheme();
  const { accent, info } = theme.colors;
  const coordinate = position && { latitude: position.latitude, longitude: position.longitude };

  // The map follows `region` and takes no touches, so a drag over it scrolls the screen.
  return (
    <View style={StyleSheet.absoluteFill} pointerEvents="none">
      <MapView
        style={StyleSheet.absoluteFill}
        provider={PROVIDER_GOOGLE}
        region={region}
        customMapStyle={createMapStyle(theme)}
        userInterfaceStyle={theme.isDark ? 'dark' : 'light'}
        showsIndoors={false}
        toolbarEnabled={false}
        onMapLoaded={() => onTilesLoaded()}
      >
        {polylines.map((polyline, index) => (
          <Polyline key={index} coordinates={[...polyline]} strokeColor={accent} strokeWidth={4} />
        ))}
        {listPolylineEnds(polylines).map((end, index) => (
          <Marker key={index} coordinate={end} anchor={CENTER_ANCHOR}>
            <EndDot />
          </Marker>
        ))}
        {coordinate && position.accuracyM !== null && (
          <Circle
            center={coordinate}
            radius={position.accuracyM}
            fillColor={createTint(info)}
            strokeColor={info}
            strokeWidth={1}
          />
        )}
        {coordinate && (
          <Marker coordinate={coordinate} anchor={CENTER_ANCHOR} zIndex={1}>
            <PositionDot />
          </Marker>
        )}
      </MapView>
    </View>
  );
}

const EndDot = styled.View`
  width: 12px;
  height: 12px;
  border-radius: 6px;
  border: 2.5px solid ${({ theme }) => theme.colors.accent};
  background-color: ${({ theme }) => theme.colors.inset};
`;

const PositionDot = styled.View`
  width: 16px;
  height: 16px;
  border-radius: 8px;
  border: 2.5px solid ${({ theme }) => theme.colors.onFill};
  background-color: ${({ theme }) => theme.colors.info};
`;
