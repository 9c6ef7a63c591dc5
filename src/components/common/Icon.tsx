import { FontAwesome6 } from '@react-native-vector-icons/fontawesome6/static';
import styled, { useTheme } from 'styled-components/native';
import type { IconName } from '../../theme/icons';
import { type ColorName, createTint, MIN_TOUCH_SIZE, RADII } from '../../theme/tokens';
import { CenteredColumn } from './layout';

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or row around an icon carries the spoken label. */
export function Icon({ name, color = 'text', size = 16 }: IconProps) {
  const { colors } = useTheme();
  return (
    <FontAwesome6 iconStyle="solid" name={name} size={size} color={colors[color]} aria-hidden />
  );
}

export function IconTile({ name, color = 'accent', size = MIN_TOUCH_SIZE }: IconProps) {
  return (
    <Tile $color={color} $size={size}>
      <Icon name={name} color={color} size={Math.round(size * 0.42)} />
    </Tile>
  );
}

export const Tile = styled(CenteredColumn)<{ $color: ColorName; $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => ($size * RADII.tile) / MIN_TOUCH_SIZE}px;
  background-color: ${({ theme, $color }) => createTint(theme.colors[$color])};
`;
