import type { StreamId } from '../../../src/types/streams';
import { Checkbox, CheckboxGroup, ControlRow, RadioGroup } from './controls';
import { useSetting } from './simulationContext';

const OUTCOME_LABELS = { succeeds: 'Succeeds', hangs: 'Hangs', fails: 'Fails' };
const MAP_TILE_LABELS = { unavailable: 'Unavailable', loading: 'Never load', loaded: 'Load' };
const STREAM_LABELS: Record<StreamId, string> = {
  accelerometer: 'Accelerometer',
  gyroscope: 'Gyroscope',
  magnetometer: 'Magnetometer',
  barometer: 'Barometer',
  location: 'Location',
  satellites: 'Satellites',
  cellular: 'Cellular',
  light: 'Light',
  proximity: 'Proximity',
};

export function SensorFaultControls() {
  return (
    <details>
      <summary>Sensor faults</summary>
      <ControlRow label="Conditions">
        <Checkbox label="Location off" {...useSetting('isLocationOff')} />
        <Checkbox label="Airplane mode" {...useSetting('isAirplaneModeOn')} />
        <Checkbox label="No GPS fix" {...useSetting('hasNoGpsFix')} />
        <Checkbox label="Uncalibrated compass" {...useSetting('isCompassUncalibrated')} />
        <Checkbox label="Frozen motion values" {...useSetting('isMotionFrozen')} />
      </ControlRow>
      <CheckboxGroup
        label="Silent"
        optionLabels={STREAM_LABELS}
        {...useSetting('silentStreamIds')}
      />
      <CheckboxGroup
        label="Stream error"
        optionLabels={STREAM_LABELS}
        {...useSetting('failingStreamIds')}
      />
      <RadioGroup
        label="Sensor check"
        optionLabels={OUTCOME_LABELS}
        {...useSetting('streamCheck')}
      />
    </details>
  );
}

export function AppFaultControls() {
  return (
    <details>
      <summary>Storage, export and map</summary>
      <RadioGroup
        label="Storage open"
        optionLabels={OUTCOME_LABELS}
        {...useSetting('storageOpen')}
      />
      <RadioGroup
        label="Storage read"
        optionLabels={OUTCOME_LABELS}
        {...useSetting('storageRead')}
      />
      <RadioGroup
        label="Storage write"
        optionLabels={OUTCOME_LABELS}
        {...useSetting('storageWrite')}
      />
      <RadioGroup label="Export" optionLabels={OUTCOME_LABELS} {...useSetting('exportWrite')} />
      <RadioGroup
        label="Settings link"
        optionLabels={OUTCOME_LABELS}
        {...useSetting('systemSettingsOpen')}
      />
      <RadioGroup label="Map tiles" optionLabels={MAP_TILE_LABELS} {...useSetting('mapTiles')} />
      <ControlRow label="Other">
        <Checkbox label="Slow export" {...useSetting('isExportSlow')} />
        <Checkbox label="Newer database" {...useSetting('hasNewerSchema')} />
        <Checkbox label="Render error on Home" {...useSetting('hasRenderError')} />
      </ControlRow>
    </details>
  );
}
