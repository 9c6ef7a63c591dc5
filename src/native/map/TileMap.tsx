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
  const { accent, info, inset, onFill } = theme.colors;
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
            <Dot $size={12} $fill={inset} $outline={accent} />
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
            <Dot $size={16} $fill={info} $outline={onFill} />
          </Marker>
        )}
      </MapView>
    </View>
  );
}

const Dot = styled.View<{ $size: number; $fill: string; $outline: string }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 2}px;
  border: 2.5px solid ${({ $outline }) => $outline};
  background-color: ${({ $fill }) => $fill};
`;
