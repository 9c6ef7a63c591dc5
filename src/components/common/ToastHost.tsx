import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import styled from 'styled-components/native';
import { SCREEN_MARGIN } from '../../theme/tokens';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

/** Keeps a toast above a screen's footer. */
const BOTTOM_OFFSET = 92;

export function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

function renderToast({ type, text1 = '', isVisible }: ToastConfigParams<unknown>) {
  const isError = type === 'error';
  return (
    isVisible && (
      <Surface $isError={isError}>
        <Icon name={isError ? 'circle-exclamation' : 'circle-check'} color="onFill" />
        <Text variant="label" color="onFill" role="alert">
          {text1}
        </Text>
      </Surface>
    )
  );
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />
  );
}

const Surface = styled(Row)<{ $isError: boolean }>`
  gap: 10px;
  margin: 0 ${SCREEN_MARGIN}px;
  padding: 12px 20px;
  border-radius: 24px;
  background-color: ${({ theme, $isError }) => ($isError ? theme.colors.destructiveFill : theme.colors.primaryFill)};
`;
