import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { CenteredOverlay } from '../../components/common/layout';
import { Logo } from '../../components/common/Logo';

/** Continues the native launch screen, with the logo in the same position. */
export function LoadingScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Background>
      <Logo size={96} />
      <Spinner color={colors.mutedText} accessible aria-label={t('common.loading')} />
    </Background>
  );
}

const Background = styled(CenteredOverlay)`
  background-color: ${({ theme }) => theme.colors.background};
`;

const Spinner = styled(ActivityIndicator)`
  position: absolute;
  bottom: 25%;
`;
