import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { Badge } from '../../components/common/Badge';
import { Row } from '../../components/common/layout';
import { useStreamInfos } from '../../hooks/sensorAccess';
import { getSensorInfo, type StreamInfos } from '../../sensors/availability';
import { SENSOR_IDS } from '../../sensors/catalog';
import { getChannelColor } from '../../theme/statusColors';
import { ModeCaption } from './ModeCaption';
import { ModeCard } from './ModeCard';

const ART_WIDTH = 320;
const ART_HEIGHT = 64;

function buildWavePath(phaseRad: number): string {
  const points = Array.from({ length: ART_WIDTH / 2 + 1 }, (_value, index) => {
    const x = 2 * index;
    const y =
      ART_HEIGHT / 2 + 17 * Math.sin(x / 24 + phaseRad) + 11 * Math.sin(x / 9 + 2 * phaseRad);
    return `${x} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}

const ART_WAVES = (['x', 'y', 'z'] as const).map((channelId, index) => ({
  channelId,
  path: buildWavePath(2.1 * index),
}));

/** A sensor that only needs a permission or a service is still on the phone. */
function countPresentSensors(streamInfos: StreamInfos): number {
  const statuses = SENSOR_IDS.map(sensorId => getSensorInfo(sensorId, streamInfos).status);
  return statuses.filter(status => status !== 'missing' && status !== 'not_exposed').length;
}

export function SingleSensorCard({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data: streamInfos } = useStreamInfos();
  const sensorCount = streamInfos
    ? t('home.sensorCount', {
        available: countPresentSensors(streamInfos),
        total: SENSOR_IDS.length,
      })
    : t('availability.checking');
  return (
    <ModeCard onPress={onPress}>
      <Row>
        <Badge label={sensorCount} color={streamInfos ? 'accent' : 'mutedText'} hasDot />
      </Row>
      <Svg
        width="100%"
        height={ART_HEIGHT}
        viewBox={`0 0 ${ART_WIDTH} ${ART_HEIGHT}`}
        preserveAspectRatio="none"
      >
        {ART_WAVES.map(({ channelId, path }) => (
          <Path
            key={channelId}
            d={path}
            fill="none"
            stroke={colors[getChannelColor(channelId)]}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        ))}
      </Svg>

      <ModeCaption title={t('picker.title')} body={t('home.singleSensorBody')} />
    </ModeCard>
  );
}
