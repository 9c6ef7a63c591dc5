import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { CARD_GAP, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../theme/tokens';
import { IconButton } from './Button';
import { Row } from './layout';
import { Text } from './Text';

/** The longest word of a title still fits between the buttons of a 320 pt screen. */
const MAX_TITLE_SCALE = 1.15;

interface ScreenHeaderProps {
  title: string;
  accessory?: ReactNode;
  /** The width kept free on both sides, so that the title stays centred. */
  sideWidth?: number;
}

export function ScreenHeader({ title, accessory, sideWidth = MIN_TOUCH_SIZE }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function goBack(): void {
    // A second tap arrives after the screen has lost focus, and would close the screen below it.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <HeaderBar>
      <LeadingSide $width={sideWidth}>
        <IconButton icon="chevron-left" label={t('actions.back')} onPress={goBack} />
      </LeadingSide>
      <Title
        variant="heading"
        role="heading"
        align="center"
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
      >
        {title}
      </Title>
      <TrailingSide $minWidth={sideWidth}>{accessory}</TrailingSide>
    </HeaderBar>
  );
}

export const HeaderBar = styled(Row)`
  gap: 8px;
  padding: ${CARD_GAP}px ${SCREEN_MARGIN}px;
`;

const Title = styled(Text)`
  flex-grow: 1;
`;

/** Gives its spare width to a long title before the title shrinks. */
const LeadingSide = styled.View<{ $width: number }>`
  flex-shrink: 100000;
  width: ${({ $width }) => $width}px;
  min-width: ${MIN_TOUCH_SIZE}px;
`;

const TrailingSide = styled.View<{ $minWidth: number }>`
  align-items: flex-end;
  min-width: ${({ $minWidth }) => $minWidth}px;
`;
