import { Text as NativeText, Platform, type TextProps, type TextStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { joinHangulSyllables, joinNumbersToUnits } from '../../i18n/lineBreaks';
import { useSetting } from '../../store/contexts';
import type { ColorName } from '../../theme/tokens';
import {
  getNumberStyle,
  getTextStyle,
  type NumberSize,
  type TextVariant,
} from '../../theme/typography';

export const MAX_TEXT_SCALE = 2;
/** For numbers and axis labels, which share a fixed width with an instrument. */
export const MAX_NUMBER_SCALE = 1.3;

interface CommonProps extends TextProps {
  color?: ColorName;
  align?: TextStyle['textAlign'];
  children: string;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  children,
  ...props
}: CommonProps & { variant?: TextVariant }) {
  const { colors } = useTheme();
  const language = useSetting('language');
  const text = joinNumbersToUnits(children);
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[getTextStyle(variant, language), { color: colors[color], textAlign: align }, style]}
      {...props}
    >
      {Platform.OS === 'android' ? joinHangulSyllables(text) : text}
    </NativeText>
  );
}

export function NumberText({
  size,
  color = 'text',
  align,
  style,
  ...props
}: CommonProps & { size: NumberSize }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={size === 'hero' ? 1 : MAX_NUMBER_SCALE}
      style={[getNumberStyle(size), { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
