import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useLocale } from '../../hooks/useLocale';
import { NO_VALUE } from '../../i18n/numbers';
import { joinDetails } from '../../i18n/sessionText';
import { convertToRadians } from '../../sensors/vectors';
import { CenteredColumn, CenteredOverlay } from '../common/layout';
import { Quantity } from '../common/Quantity';
import { Text } from '../common/Text';
import { computeShortestTurnDeg } from './scales';

const RADIUS = 112;
const LETTER_RADIUS = 82;
const TURN_MS = 120;
const CARDINAL_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
const DIAL_LETTERS = [
  { point: 'n', x: 0, y: -LETTER_RADIUS },
  { point: 'e', x: LETTER_RADIUS, y: 0 },
  { point: 's', x: 0, y: LETTER_RADIUS },
  { point: 'w', x: -LETTER_RADIUS, y: 0 },
] as const;

function buildTickPath(stepDeg: number, length: number): string {
  const outerRadius = RADIUS - 5;
  const innerRadius = outerRadius - length;
  return Array.from({ length: 360 / stepDeg }, (_value, index) => {
    const angleRad = convertToRadians(index * stepDeg);
    const formatPoint = (radius: number) =>
      `${(RADIUS + radius * Math.sin(angleRad)).toFixed(1)} ${(RADIUS - radius * Math.cos(angleRad)).toFixed(1)}`;
    return `M${formatPoint(outerRadius)}L${formatPoint(innerRadius)}`;
  }).join('');
}

const MINOR_TICKS = buildTickPath(5, 6);
const MAJOR_TICKS = buildTickPath(30, 11);

/** Accumulates turns beyond 360°, so that the dial always moves the short way round. */
function useUnwrappedHeading(headingDeg: number) {
  const targetDeg = useRef(headingDeg);
  const animatedDeg = useSharedValue(headingDeg);

  useEffect(() => {
    targetDeg.current += computeShortestTurnDeg(targetDeg.current, headingDeg);
    animatedDeg.set(withTiming(targetDeg.current, { duration: TURN_MS, easing: Easing.linear }));
  }, [animatedDeg, headingDeg]);

  return animatedDeg;
}

export function Compass({ headingDeg }: { headingDeg: number | undefined }) {
  const { t, formatNumber } = useLocale();
  const { colors } = useTheme();
  const animatedDeg = useUnwrappedHeading(headingDeg ?? 0);
  const dialStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-animatedDeg.get()}deg` }],
  }));
  const letterStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${animatedDeg.get()}deg` }],
  }));

  const hasValue = headingDeg !== undefined;
  const degrees = hasValue ? formatNumber(Math.round(headingDeg) % 360) : NO_VALUE;
  const cardinal = hasValue
    ? t(`displays.cardinals.${CARDINAL_POINTS[Math.round(headingDeg / 45)] ?? 'n'}`)
    : '';

  return (
    <CenteredColumn
      $gap={2}
      accessible
      role="img"
      aria-label={
        hasValue ? t('displays.compassLabel', { degrees, cardinal }) : t('displays.noValue')
      }
    >
      <Svg width={16} height={12}>
        <Path d="M0 0H16L8 12Z" fill={colors.accent} />
      </Svg>
      <CenteredColumn>
        <Animated.View style={[dialStyle, !hasValue && styles.inactiveDial]}>
          <Svg width={2 * RADIUS} height={2 * RADIUS}>
            <Circle cx={RADIUS} cy={RADIUS} r={RADIUS} fill={colors.inset} />
            <Path d={MINOR_TICKS} stroke={colors.mutedText} strokeWidth={1} />
            <Path d={MAJOR_TICKS} stroke={colors.text} strokeWidth={2} />
          </Svg>
          {DIAL_LETTERS.map(({ point, x, y }) => (
            <Animated.View
              key={point}
              style={[styles.letter, { left: RADIUS + x, top: RADIUS + y }, letterStyle]}
            >
              <Text
                variant="heading"
                color={point === 'n' ? 'danger' : 'text'}
                allowFontScaling={false}
              >
                {t(`displays.cardinals.${point}`)}
              </Text>
            </Animated.View>
          ))}
        </Animated.View>
        <CenteredOverlay>
          <Quantity value={degrees} unit="°" size="dial" />
          <Text variant="caption" color="mutedText" allowFontScaling={false}>
            {joinDetails(cardinal, t('displays.magnetic'))}
          </Text>
        </CenteredOverlay>
      </CenteredColumn>
    </CenteredColumn>
  );
}

const styles = StyleSheet.create({
  inactiveDial: { opacity: 0.4 },
  letter: {
    position: 'absolute',
    width: 24,
    height: 24,
    marginLeft: -12,
    marginTop: -12,
    alignItems: 'center',
  },
});
