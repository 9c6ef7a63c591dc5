import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useLocale } from '../../hooks/useLocale';
import { SENSORS } from '../../sensors/catalog';
import { type ReadingWindow, WINDOW_MS } from '../../sensors/ReadingBuffer';
import { getChannelColor } from '../../theme/statusColors';
import type { SensorId } from '../../types/sensors';
import { Column, FlexColumn, SpreadRow } from '../common/layout';
import { Quantity } from '../common/Quantity';
import { MAX_NUMBER_SCALE, Text } from '../common/Text';
import { AxisLabel, HorizontalAxis } from './axes';
import { DISPLAY_RULES } from './displayRules';
import { TracePlot } from './TracePlot';
import { useValueFormat } from './useValueFormat';
import { buildTraces } from './waveformGeometry';

const SINGLE_PLOT_HEIGHT = 112;
const STACKED_PLOT_HEIGHT = 60;
const DEFAULT_AXIS_WIDTH = 40;
const AXIS_WIDTHS: Partial<Record<SensorId, number>> = {
  latLon: 76,
  pressure: 52,
  light: 56,
  altitude: 48,
};

interface WaveformProps {
  sensorId: SensorId;
  readingWindow: ReadingWindow;
  /** The label at the right end of the time axis. */
  endLabel: string;
}

/** The last 10 s of a sensor, as one stacked trace for each channel. */
export function Waveform({ sensorId, readingWindow, endLabel }: WaveformProps) {
  const { t, formatNumber } = useLocale();
  const { unit, unitFactor, formatValue } = useValueFormat(sensorId);
  const { width, handleLayout } = useLayoutWidth();
  const { channels, display } = SENSORS[sensorId];
  const labelScale = Math.min(useWindowDimensions().fontScale, MAX_NUMBER_SCALE);
  const axisWidth = (AXIS_WIDTHS[sensorId] ?? DEFAULT_AXIS_WIDTH) * labelScale;
  const isStacked = channels.length > 1;
  const plot = {
    width: width - axisWidth,
    height: isStacked ? STACKED_PLOT_HEIGHT : SINGLE_PLOT_HEIGHT,
  };
  const traces = buildTraces(sensorId, readingWindow, { ...plot, unitFactor });
  const latestValues = readingWindow.readings.at(-1)?.values;

  function formatOffset(ageMs: number): string {
    return t('units.seconds', { value: formatNumber(-ageMs / 1000) });
  }

  function formatAxisValue(value: number): string {
    if (sensorId === 'proximity') {
      return formatValue(value);
    }
    return formatNumber(value, DISPLAY_RULES[sensorId].fractionDigits) + (unit === '°' ? unit : '');
  }

  return (
    <Column $gap={8} onLayout={handleLayout}>
      {traces.map((trace, channelIndex) => {
        const channel = t(`channels.${trace.channelId}`);
        const value = formatValue(latestValues?.[channelIndex]);
        const spokenValue = latestValues ? `${value} ${unit}` : t('displays.noValue');
        return (
          <Column
            key={trace.channelId}
            $gap={2}
            accessible
            role="img"
            aria-label={t('displays.waveformLabel', { channel, value: spokenValue })}
          >
            {isStacked && (
              <SpreadRow>
                <Text variant="label" color={getChannelColor(trace.channelId)}>
                  {channel}
                </Text>
                {display === 'xyz' && <Quantity value={value} unit={unit} size="medium" />}
              </SpreadRow>
            )}
            <PlotRow>
              <FlexColumn>
                <TracePlot trace={trace} {...plot} />
              </FlexColumn>
              <ValueAxis $width={axisWidth}>
                {latestValues && <AxisLabel>{formatAxisValue(trace.range.max)}</AxisLabel>}
                {latestValues && <AxisLabel>{formatAxisValue(trace.range.min)}</AxisLabel>}
              </ValueAxis>
            </PlotRow>
          </Column>
        );
      })}
      <TimeAxis $endMargin={axisWidth}>
        <HorizontalAxis
          start={formatOffset(WINDOW_MS)}
          middle={formatOffset(WINDOW_MS / 2)}
          end={endLabel}
        />
      </TimeAxis>
    </Column>
  );
}

const PlotRow = styled.View`
  flex-direction: row;
`;

const ValueAxis = styled.View<{ $width: number }>`
  align-items: flex-end;
  justify-content: space-between;
  min-width: ${({ $width }) => $width}px;
`;

const TimeAxis = styled.View<{ $endMargin: number }>`
  margin-right: ${({ $endMargin }) => $endMargin}px;
`;
