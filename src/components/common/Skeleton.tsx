import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { CARD_GAP, createTint, MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Card } from './Card';
import { Tile } from './Icon';
import { Column, FlexColumn, Row } from './layout';

/** Placeholder cards for content that is loading. */
export function Skeleton({ cardCount }: { cardCount: number }) {
  const { t } = useTranslation();
  return (
    <Column $gap={CARD_GAP} accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: cardCount }, (_value, index) => (
        <Card key={index}>
          <Row $gap={12}>
            <Tile $color="mutedText" $size={MIN_TOUCH_SIZE} />
            <FlexColumn $gap={8}>
              <Line $widthPct={70} />
              <Line $widthPct={40} />
            </FlexColumn>
          </Row>
          <Line $widthPct={55} />
        </Card>
      ))}
    </Column>
  );
}

const Line = styled.View<{ $widthPct: number }>`
  width: ${({ $widthPct }) => $widthPct}%;
  height: 12px;
  border-radius: 6px;
  background-color: ${({ theme }) => createTint(theme.colors.mutedText)};
`;
