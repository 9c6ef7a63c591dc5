import styled from 'styled-components/native';
import { Icon } from '../../components/common/Icon';
import { CenteredColumn, FlexColumn, Row } from '../../components/common/layout';
import { Text } from '../../components/common/Text';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/tokens';

interface ModeCaptionProps {
  title: string;
  body: string;
  isOnHero?: boolean;
}

export function ModeCaption({ title, body, isOnHero = false }: ModeCaptionProps) {
  return (
    <Row $gap={12}>
      <FlexColumn>
        <Text variant="title" color={isOnHero ? 'onFill' : 'text'}>
          {title}
        </Text>
        <Text color={isOnHero ? 'onFill' : 'mutedText'}>{body}</Text>
      </FlexColumn>
      <ArrowCircle $isOnHero={isOnHero}>
        <Icon name="arrow-right" color={isOnHero ? 'primaryFill' : 'text'} />
      </ArrowCircle>
    </Row>
  );
}

const ArrowCircle = styled(CenteredColumn)<{ $isOnHero: boolean }>`
  width: ${MIN_TOUCH_SIZE}px;
  height: ${MIN_TOUCH_SIZE}px;
  border-radius: ${RADII.pill}px;
  background-color: ${({ theme, $isOnHero }) => ($isOnHero ? theme.colors.onFill : theme.colors.inset)};
`;
