import Svg, { Circle, Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { useLocale } from '../../hooks/useLocale';
import { getChannelValue } from '../../sensors/readings';
import type { Reading } from '../../types/sensors';
import { Badge } from '../common/Badge';
import { CenteredColumn, Column } from '../common/layout';
import { Text } from '../common/Text';
import { computeBubble, MAX_SHOWN_TILT_DEG } from './levelGeometry';

const RADIUS = 100;
const BUBBLE_RADIUS = 17;
const TRAVEL_RADIUS = RADIUS - BUBBLE_RADIUS - 2;
const RING_TILT_DEG = 10;
const RING_RADIUS = (TRAVEL_RADIUS * RING_TILT_DEG) / MAX_SHOWN_TILT_DEG;

export function SpiritLevel({ reading }: { reading: Reading | undefined }) {
  const { t, formatFixed } = useLocale();
  const { colors } = useTheme();
  const bubble = reading && computeBubble(getChannelValue(reading, 0), getChannelValue(reading, 1));
  const guideStyle = { fill: 'none', stroke: colors.mutedText, strokeOpacity: 0.45 };

  function describeState(): string {
    if (!bubble) {
      return t('displays.noValue');
    }
    return bubble.isLevel
      ? t('displays.level')
      : t('displays.tilted', { degrees: formatFixed(bubble.tiltDeg, 1) });
  }

  return (
    <CenteredColumn
      $gap={12}
      accessible
      role="img"
      aria-label={t('displays.levelLabel', { state: describeState() })}
    >
      <Column>
        <Svg
          width={2 * RADIUS}
          height={2 * RADIUS}
          viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}
        >
          <Circle r={RADIUS - 1} {...guideStyle} fill={colors.inset} />
          <Circle r={RING_RADIUS} {...guideStyle} />
          <Circle r={BUBBLE_RADIUS + 5} {...guideStyle} />
          <Path d={`M${-RADIUS} 0H${RADIUS}M0 ${-RADIUS}V${RADIUS}`} {...guideStyle} />
          {bubble && (
            <Circle
              cx={bubble.x * TRAVEL_RADIUS}
              cy={bubble.y * TRAVEL_RADIUS}
              r={BUBBLE_RADIUS}
              fill={colors.accent}
              fillOpacity={bubble.isLevel ? 1 : 0.3}
              stroke={colors.accent}
              strokeWidth={2}
            />
          )}
        </Svg>
        <RingLabel variant="caption" color="mutedText" allowFontScaling={false}>
          {`${RING_TILT_DEG}°`}
        </RingLabel>
      </Column>
      <Badge
        label={describeState()}
        color={bubble?.isLevel ? 'accent' : 'mutedText'}
        icon={bubble?.isLevel ? 'check' : undefined}
      />
    </CenteredColumn>
  );
}

const RingLabel = styled(Text)`
  position: absolute;
  top: 51%;
  left: ${52 + (50 * RING_RADIUS) / RADIUS}%;
`;
