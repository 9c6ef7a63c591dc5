import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { IconName } from '../../theme/icons';
import type { ColorName } from '../../theme/tokens';
import { type Action, Button } from './Button';
import { IconTile } from './Icon';
import { CenteredColumn } from './layout';
import { Text } from './Text';

interface StatusViewProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  body?: string;
  hint?: string;
  action?: Action;
}

/** Fills the space of content that is empty or unavailable, and says what to do next. */
export function StatusView({ icon, color, title, body, hint, action }: StatusViewProps) {
  return (
    <Container $gap={20}>
      <IconTile name={icon} color={color} size={80} />
      <CenteredColumn $gap={8}>
        <Text variant="subtitle" role="heading" align="center">
          {title}
        </Text>
        {body !== undefined && (
          <Text color="mutedText" align="center">
            {body}
          </Text>
        )}
        {hint !== undefined && (
          <Text color="mutedText" align="center">
            {hint}
          </Text>
        )}
      </CenteredColumn>
      {action && <ActionButton {...action} />}
    </Container>
  );
}

export function ErrorView({
  title,
  body,
  onRetry,
}: {
  title: string;
  body: string;
  onRetry(): void;
}) {
  const { t } = useTranslation();
  return (
    <StatusView
      icon="triangle-exclamation"
      color="danger"
      title={title}
      body={body}
      action={{ label: t('actions.retry'), onPress: () => onRetry() }}
    />
  );
}

const ActionButton = styled(Button)`
  min-width: 160px;
`;

const Container = styled(CenteredColumn)`
  flex-grow: 1;
  padding: 24px 8px 32px;
`;
