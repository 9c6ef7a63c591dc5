import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { Text } from '../common/Text';
import { ReadoutContainer } from './Readout';
import { useValueFormat } from './useValueFormat';

const NEAR_WAVE = 'M72 36q8 12 0 24';
const FAR_WAVES = `${NEAR_WAVE}M90 28q13 20 0 40M108 20q18 28 0 56`;

/** A phone, and a surface that is close to it or far from it. */
export function ProximityIndicator({ value }: { value: number | undefined }) {
  const { colors } = useTheme();
  const { formatValue } = useValueFormat('proximity');
  const isNear = value === 1;
  const stateColor = isNear ? colors.accent : colors.mutedText;
  return (
    <ReadoutContainer accessible>
      <Svg width={160} height={96}>
        <Rect
          x={8}
          y={3}
          width={50}
          height={90}
          rx={12}
          fill={colors.inset}
          stroke={colors.text}
          strokeWidth={3}
        />
        <Rect x={25} y={11} width={16} height={5} rx={2.5} fill={stateColor} />
        <Path
          d={isNear ? NEAR_WAVE : FAR_WAVES}
          fill="none"
          stroke={stateColor}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Rect
          x={isNear ? 88 : 142}
          y={8}
          width={10}
          height={80}
          rx={5}
          fill={isNear ? colors.accent : colors.outline}
        />
      </Svg>
      <Text variant="display" color={isNear ? 'accent' : 'text'}>
        {formatValue(value)}
      </Text>
    </ReadoutContainer>
  );
}
