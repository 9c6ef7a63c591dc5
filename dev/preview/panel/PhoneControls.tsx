import { useTransition } from 'react';
import { DEFAULT_PREVIEW_SETTINGS } from '../previewSettings';
import { CheckboxGroup, ControlRow, RadioGroup } from './controls';
import { useIsInForeground, useSetting, useSimulation } from './simulationContext';

const PROFILE_LABELS = {
  complete_android: 'Complete Android',
  budget_android: 'Budget Android',
  iphone: 'iPhone',
};
const MOTION_LABELS = {
  still: 'Still',
  walking: 'Walking',
  shake_x: 'Shake along X',
  rotating: 'Rotating',
};
const ANSWER_LABELS = { allow: 'Allow', refuse: 'Refuse' };
const PERMISSION_LABELS = { location: 'Location', phoneState: 'Phone', motion: 'Motion & Fitness' };
const APP_STATE_LABELS = { foreground: 'Foreground', background: 'Background' };
const SKIP_DURATIONS_MS = { '10 s': 10_000, '90 s': 90_000, '10 min': 600_000, '2 h': 7_200_000 };

export function PhoneControls() {
  return (
    <section>
      <h2>Phone</h2>
      <RadioGroup label="Model" optionLabels={PROFILE_LABELS} {...useSetting('profile')} />
      <RadioGroup label="Motion" optionLabels={MOTION_LABELS} {...useSetting('motion')} />
    </section>
  );
}

export function PermissionControls() {
  return (
    <section>
      <h2>Permissions</h2>
      <RadioGroup
        label="When asked"
        optionLabels={ANSWER_LABELS}
        {...useSetting('permissionAnswer')}
      />
      <CheckboxGroup
        label="Granted"
        optionLabels={PERMISSION_LABELS}
        {...useSetting('grantedPermissionIds')}
      />
    </section>
  );
}

export function AppControls() {
  const simulation = useSimulation();
  const isInForeground = useIsInForeground();
  const [isSkipping, startSkip] = useTransition();

  function resetSimulation() {
    simulation.updateSettings(DEFAULT_PREVIEW_SETTINGS);
    simulation.restartApp();
  }

  return (
    <section>
      <h2>App</h2>
      <ControlRow label="Skip ahead">
        {Object.entries(SKIP_DURATIONS_MS).map(([label, durationMs]) => (
          <button
            key={label}
            disabled={isSkipping}
            onClick={() => startSkip(() => simulation.advanceTime(durationMs))}
          >
            +{label}
          </button>
        ))}
      </ControlRow>
      <RadioGroup
        label="State"
        optionLabels={APP_STATE_LABELS}
        value={isInForeground ? 'foreground' : 'background'}
        onChange={appState => simulation.setForeground(appState === 'foreground')}
      />
      <ControlRow label="Restart">
        <button onClick={simulation.restartApp}>Force quit</button>
        <button onClick={resetSimulation}>Reset panel</button>
        <button className="destructive" onClick={simulation.clearAppData}>
          Clear app data
        </button>
      </ControlRow>
    </section>
  );
}
