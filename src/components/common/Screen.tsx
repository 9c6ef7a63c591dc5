import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { CARD_GAP, SCREEN_MARGIN } from '../../theme/tokens';

/** The style of scrolling content that ends `bottomInset` above the bottom of its scroll view. */
export function getContentStyle(bottomInset: number): ViewStyle {
  return {
    flexGrow: 1,
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SCREEN_MARGIN + bottomInset,
  };
}

/** The background of a screen, clear of the status bar. */
export function ScreenFrame({ children }: PropsWithChildren) {
  return <Frame $topInset={useSafeAreaInsets().top}>{children}</Frame>;
}

interface FixedParts {
  header?: ReactNode;
  subheader?: ReactNode;
  footer?: ReactNode;
}

/** A screen whose content scrolls between a fixed header and a fixed footer. */
export function Screen({ header, subheader, footer, children }: PropsWithChildren<FixedParts>) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScreenFrame>
      {header}
      {subheader}
      <ScrollView
        contentContainerStyle={getContentStyle(footer ? 0 : bottom)}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
      {footer && <Footer $bottomInset={bottom}>{footer}</Footer>}
    </ScreenFrame>
  );
}

const Frame = styled.View<{ $topInset: number }>`
  flex: 1;
  padding-top: ${({ $topInset }) => $topInset}px;
  background-color: ${({ theme }) => theme.colors.background};
`;

const Footer = styled.View<{ $bottomInset: number }>`
  gap: 8px;
  padding: ${CARD_GAP}px ${SCREEN_MARGIN}px ${({ $bottomInset }) => CARD_GAP + $bottomInset}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.outline};
`;
