import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

/** The drawing of assets/logo.svg. */
export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={18} fill={colors.primaryFill} />
      <Path
        d="M10 35h9l6-15 7 25 6-13 5 6 11-19"
        fill="none"
        stroke={colors.onFill}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
