import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { SCREEN_MARGIN } from '../../theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { Column } from './layout';
import { Text } from './Text';

const FADE_MS = 150;

interface DialogProps {
  title: string;
  onDismiss(): void;
}

/** Shown for as long as it is mounted. Its content scrolls above the keyboard. */
export function Dialog({
  title,
  onDismiss,
  onShown,
  children,
}: PropsWithChildren<DialogProps & { onShown?(): void }>) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      isVisible
      animationIn="fadeIn"
      animationInTiming={FADE_MS}
      backdropTransitionInTiming={FADE_MS}
      statusBarTranslucent
      customBackdrop={
        <Pressable
          accessible={false}
          importantForAccessibility="no"
          tabIndex={-1}
          style={styles.backdrop}
          onPress={onDismiss}
        />
      }
      onModalShow={() => onShown?.()}
      onBackButtonPress={onDismiss}
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Panel $topMargin={Math.max(insets.top, SCREEN_MARGIN)} onAccessibilityEscape={onDismiss}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <Text variant="subtitle" role="heading">
              {title}
            </Text>
            {children}
          </ScrollView>
        </Panel>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmDialogProps extends DialogProps {
  body: string;
  confirmLabel: string;
  dismissLabel?: string;
  isBusy?: boolean;
  onConfirm(): void;
}

export function ConfirmDialog({
  title,
  body,
  confirmLabel,
  dismissLabel,
  isBusy,
  onConfirm,
  onDismiss,
}: ConfirmDialogProps) {
  const { t } = useTranslation();

  function dismissUnlessBusy(): void {
    if (!isBusy) {
      onDismiss();
    }
  }

  return (
    <Dialog title={title} onDismiss={dismissUnlessBusy}>
      <Text color="mutedText">{body}</Text>
      <DialogActions>
        <Button variant="destructive" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
        <Button
          variant="secondary"
          label={dismissLabel ?? t('actions.cancel')}
          disabled={isBusy}
          onPress={onDismiss}
        />
      </DialogActions>
    </Dialog>
  );
}

const DialogActions = styled(Column)`
  gap: 8px;
  margin-top: 8px;
`;

const Panel = styled(Card)<{ $topMargin: number }>`
  flex-shrink: 1;
  width: 100%;
  max-width: 420px;
  margin: ${({ $topMargin }) => $topMargin}px 0 ${SCREEN_MARGIN}px;
  padding: 0;
`;

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: 'black' },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  content: { gap: 12, padding: 20 },
});
