import styled from 'styled-components/native';
import type { IconName } from '../../theme/icons';
import { type ColorName, createTint } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
  hasDot?: boolean;
}

export function Badge({ label, color = 'mutedText', icon, hasDot = false }: BadgeProps) {
  return (
    <BadgeSurface $color={color}>
      {hasDot && <Dot $color={color} />}
      {icon && <Icon name={icon} color={color} size={11} />}
      <Text variant={color === 'mutedText' ? 'caption' : 'badge'} color={color}>
        {label}
      </Text>
    </BadgeSurface>
  );
}

export const BadgeSurface = styled.View<{ $color: ColorName }>`
  flex-direction: row;
  flex-shrink: 1;
  align-items: center;
  gap: 6px;
  padding: 4px 10px;
  border-radius: 16px;
  background-color: ${({ theme, $color }) => createTint(theme.colors[$color])};
`;

export const Dot = styled.View<{ $color: ColorName }>`
  width: 8px;
  height: 8px;
  border-radius: 4px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
