import { useTranslation } from 'react-i18next';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { IconTile } from '../../components/common/Icon';
import { Overlay, Row } from '../../components/common/layout';
import { Text } from '../../components/common/Text';
import { SITUATION_IDS } from '../../grading/situations';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { SITUATION_ICONS } from '../../theme/icons';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { ModeCaption } from './ModeCaption';
import { ModeCard } from './ModeCard';

const TILE_GAP = 8;
const COUNTER_WIDTH = 28;

export function SituationsCard({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, handleLayout } = useLayoutWidth();
  const tileCount = Math.floor((width - COUNTER_WIDTH) / (MIN_TOUCH_SIZE + TILE_GAP));
  const hiddenCount = SITUATION_IDS.length - tileCount;
  return (
    <ModeCard onPress={onPress}>
      <Overlay>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id="hero" x1="0" y1="0" x2="1" y2="1">
              <Stop offset={0} stopColor={colors.heroStart} />
              <Stop offset={1} stopColor={colors.heroEnd} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill="url(#hero)" />
        </Svg>
      </Overlay>
      <Row $gap={TILE_GAP} onLayout={handleLayout} aria-hidden>
        {SITUATION_IDS.slice(0, tileCount).map(situationId => (
          <IconTile key={situationId} name={SITUATION_ICONS[situationId]} color="onFill" />
        ))}
        {hiddenCount > 0 && (
          <Text variant="label" color="onFill">
            {t('home.moreSituations', { value: hiddenCount })}
          </Text>
        )}
      </Row>
      <ModeCaption title={t('situationList.title')} body={t('home.situationsBody')} isOnHero />
    </ModeCard>
  );
}
