import { useTranslation } from 'react-i18next';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { NO_VALUE } from '../../i18n/numbers';
import type { ColorName } from '../../theme/tokens';
import { CenteredOverlay, Column } from '../common/layout';
import { NumberText } from '../common/Text';

const CENTER = 38;
const STROKE_WIDTH = 7;
const RING = {
  cx: CENTER,
  cy: CENTER,
  r: CENTER - STROKE_WIDTH / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function ScoreRing({ score, color }: { score: number | null; color: ColorName }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column
      accessible
      role="img"
      aria-label={score === null ? t('displays.noValue') : t('scoreCard.scoreLabel', { score })}
    >
      <Svg width={2 * CENTER} height={2 * CENTER}>
        <Circle {...RING} stroke={colors.outline} />
        {score !== null && score > 0 && (
          <Circle
            {...RING}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <CenteredOverlay>
        <NumberText size="title" allowFontScaling={false}>
          {score === null ? NO_VALUE : String(score)}
        </NumberText>
      </CenteredOverlay>
    </Column>
  );
}
