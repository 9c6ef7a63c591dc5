import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { IconName } from '../../theme/icons';
import { type ColorName, createTint, RADII } from '../../theme/tokens';
import { type Action, Button } from './Button';
import { Icon } from './Icon';
import { FlexColumn, Row } from './layout';
import { Text } from './Text';

const TONES = {
  note: { color: 'mutedText', icon: 'circle-info' },
  warning: { color: 'warning', icon: 'triangle-exclamation' },
  error: { color: 'danger', icon: 'circle-exclamation' },
} as const;

interface BannerProps {
  message: string;
  detail?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: Action;
}

export function Banner({ message, detail, tone = 'note', icon, action }: BannerProps) {
  const { color, icon: toneIcon } = TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : null);
  return (
    <Surface $color={color}>
      <Row $gap={10}>
        <Icon name={icon ?? toneIcon} color={color} size={14} />
        <FlexColumn $gap={4}>
          <Text variant="caption" color={color} role={isError ? 'alert' : undefined}>
            {message}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" color={color}>
              {detail}
            </Text>
          )}
        </FlexColumn>
      </Row>
      {action && <Button variant="secondary" isCompact {...action} />}
    </Surface>
  );
}

export function RetryBanner({ message, onRetry }: { message: string; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="error"
      message={message}
      action={{ label: t('actions.retry'), onPress: () => onRetry() }}
    />
  );
}

const Surface = styled.View<{ $color: ColorName }>`
  gap: 10px;
  padding: 12px;
  border-radius: ${RADII.inset}px;
  background-color: ${({ theme, $color }) => createTint(theme.colors[$color])};
`;
