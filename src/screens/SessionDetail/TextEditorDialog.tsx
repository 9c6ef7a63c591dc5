import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Banner } from '../../components/common/Banner';
import { GrowingButton } from '../../components/common/Button';
import { Dialog } from '../../components/common/Dialog';
import { Column, FlexColumn, Row, WrappingRow } from '../../components/common/layout';
import { MAX_TEXT_SCALE, Text } from '../../components/common/Text';
import { useUpdateSessionText } from '../../hooks/sessionQueries';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { SessionTextField } from '../../storage/SessionStore';
import { TEXT_LENGTH_LIMITS, validateText } from '../../storage/textRules';
import { useSetting } from '../../store/contexts';
import { RADII } from '../../theme/tokens';
import { getTextStyle } from '../../theme/typography';
import type { Session } from '../../types/sessions';

interface TextEditorDialogProps {
  session: Session;
  field: SessionTextField;
  onClose(): void;
}

export function TextEditorDialog({ session, field, onClose }: TextEditorDialogProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { fontFamily } = getTextStyle('body', useSetting('language'));
  const update = useUpdateSessionText(session.id, field);
  const textInput = useRef<TextInput>(null);
  const [input, setInput] = useState(session[field]);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { max } = TEXT_LENGTH_LIMITS[field];
  const { text, length, error } = validateText(field, input);
  const shownError = error === 'empty' && !hasSubmitted ? null : error;
  const errorMessage = shownError && t(`editor.${shownError}`, { max });
  useAnnouncement(errorMessage);

  /** With `autoFocus`, Android focuses before the dialog's window does, and shows no keyboard. */
  function focusInput(): void {
    textInput.current?.focus();
  }

  function saveText(): void {
    setHasSubmitted(true);
    if (!error) {
      update.mutate(text, { onSuccess: () => onClose() });
    }
  }

  function requestClose(): void {
    if (text === session[field]) {
      onClose();
    } else {
      setIsConfirmingDiscard(true);
    }
  }

  return (
    <Dialog title={t(`editor.${field}.title`)} onDismiss={requestClose} onShown={focusInput}>
      <Column $gap={6}>
        {/* Neither `value` nor `maxLength` is set: both can cut text during IME composition. */}
        <Input
          ref={textInput}
          aria-label={t(`editor.${field}.field`)}
          defaultValue={session[field]}
          onChangeText={setInput}
          onSubmitEditing={field === 'label' ? saveText : undefined}
          multiline={field === 'note'}
          placeholder={t(`editor.${field}.placeholder`)}
          placeholderTextColor={colors.mutedText}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          textAlignVertical={field === 'note' ? 'top' : 'center'}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={{ fontFamily }}
          $hasError={shownError !== null}
        />
        <Row $gap={8}>
          <FlexColumn>
            {errorMessage !== null && (
              <Text variant="caption" color="danger" role="alert">
                {errorMessage}
              </Text>
            )}
          </FlexColumn>
          <Text variant="caption" color={shownError ? 'danger' : 'mutedText'}>
            {t('editor.counter', { length, max })}
          </Text>
        </Row>
      </Column>
      {update.isError && <Banner tone="error" message={t('editor.saveFailed')} />}
      {isConfirmingDiscard ? (
        <>
          <Banner tone="error" message={t('editor.discardQuestion')} />
          <WrappingRow $gap={8}>
            <GrowingButton
              variant="secondary"
              label={t('editor.keepEditing')}
              onPress={() => setIsConfirmingDiscard(false)}
            />
            <GrowingButton variant="destructive" label={t('editor.discard')} onPress={onClose} />
          </WrappingRow>
        </>
      ) : (
        <WrappingRow $gap={8}>
          <GrowingButton variant="secondary" label={t('actions.cancel')} onPress={requestClose} />
          <GrowingButton label={t('actions.save')} isBusy={update.isPending} onPress={saveText} />
        </WrappingRow>
      )}
    </Dialog>
  );
}

const Input = styled.TextInput<{ $hasError: boolean }>`
  min-height: ${({ multiline }) => (multiline ? 120 : 48)}px;
  max-height: 160px;
  padding: 12px;
  font-size: 14px;
  color: ${({ theme }) => theme.colors.text};
  background-color: ${({ theme }) => theme.colors.inset};
  border-radius: ${RADII.inset}px;
  border-width: 1px;
  border-color: ${({ theme, $hasError }) => ($hasError ? theme.colors.danger : theme.colors.accent)};
`;
