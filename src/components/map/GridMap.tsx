import Svg, { Circle, Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useLocale } from '../../hooks/useLocale';
import { createTint } from '../../theme/tokens';
import type { MapContent, MapPosition, MapRegion } from '../../types/map';
import { Overlay } from '../common/layout';
import { Text } from '../common/Text';
import { roundUpToScaleStep } from '../displays/scales';
import {
  buildPolylinePath,
  createProjection,
  listPolylineEnds,
  type Projection,
} from './mapGeometry';

export const MAP_HEIGHT = 232;
const MIN_SCALE_BAR_WIDTH = 48;

function buildGridPath(width: number, cellSize: number): string {
  let path = '';
  for (let x = (width / 2) % cellSize; x < width; x += cellSize) {
    path += `M${x.toFixed(1)} 0V${MAP_HEIGHT}`;
  }
  for (let y = (MAP_HEIGHT / 2) % cellSize; y < MAP_HEIGHT; y += cellSize) {
    path += `M0 ${y.toFixed(1)}H${width}`;
  }
  return path;
}

function PositionMarker({
  position,
  projection,
}: {
  position: MapPosition;
  projection: Projection;
}) {
  const { colors } = useTheme();
  const { x, y } = projection.projectCoordinate(position);
  const accuracyRadius = (position.accuracyM ?? 0) * projection.pointsPerMetre;
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={accuracyRadius}
        fill={createTint(colors.info)}
        stroke={colors.info}
        strokeOpacity={0.4}
      />
      <Circle cx={x} cy={y} r={6.5} fill={colors.info} stroke={colors.onFill} strokeWidth={2.5} />
    </>
  );
}

/** The path in true proportions over a grid, for when there are no map tiles. */
export function GridMap({ polylines, position, region }: MapContent & { region: MapRegion }) {
  const { t, formatNumber } = useLocale();
  const { colors } = useTheme();
  const { width, handleLayout } = useLayoutWidth();
  const projection = createProjection(region, width, MAP_HEIGHT);
  const scaleM = roundUpToScaleStep(MIN_SCALE_BAR_WIDTH / projection.pointsPerMetre);
  const scaleWidth = scaleM * projection.pointsPerMetre;

  return (
    <Background onLayout={handleLayout}>
      <Svg width="100%" height={MAP_HEIGHT}>
        <Path d={buildGridPath(width, scaleWidth / 2)} fill="none" stroke={colors.outline} />
        {polylines.map((polyline, index) => (
          <Path
            key={index}
            testID="grid-polyline"
            d={buildPolylinePath(polyline, projection)}
            fill="none"
            stroke={colors.accent}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
        {listPolylineEnds(polylines)
          .map(projection.projectCoordinate)
          .map(({ x, y }, index) => (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={5}
              fill={colors.inset}
              stroke={colors.accent}
              strokeWidth={2.5}
            />
          ))}
        {position && <PositionMarker position={position} projection={projection} />}
      </Svg>
      <Scale>
        <Text variant="caption" color="mutedText">
          {scaleM < 1000
            ? t('units.metres', { value: formatNumber(scaleM) })
            : t('units.kilometres', { value: formatNumber(scaleM / 1000) })}
        </Text>
        <Svg width={scaleWidth + 2} height={6}>
          <Path
            d={`M1 0v5h${scaleWidth}v-5`}
            fill="none"
            stroke={colors.mutedText}
            strokeWidth={1.5}
          />
        </Svg>
      </Scale>
    </Background>
  );
}

const Background = styled(Overlay)`
  background-color: ${({ theme }) => theme.colors.inset};
`;

const Scale = styled.View`
  position: absolute;
  right: 14px;
  bottom: 12px;
  align-items: center;
`;
