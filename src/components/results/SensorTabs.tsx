import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SensorResult } from '../../types/sessions';
import { PillTabs } from '../common/PillTabs';

interface SensorTabsProps {
  results: readonly SensorResult[];
  renderPanel(result: SensorResult): ReactNode;
}

/** One tab for each required sensor. Only the selected tab's panel is mounted. */
export function SensorTabs({ results, renderPanel }: SensorTabsProps) {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState(results[0]?.sensorId);
  const selectedResult = results.find(({ sensorId }) => sensorId === selectedId);
  if (!selectedResult) {
    return null;
  }
  return (
    <>
      <PillTabs
        label={t('run.sensorTabs')}
        values={results.map(({ sensorId }) => sensorId)}
        selectedValue={selectedResult.sensorId}
        getLabel={sensorId => t(`sensors.${sensorId}`)}
        onSelect={setSelectedId}
      />
      <Fragment key={selectedId}>{renderPanel(selectedResult)}</Fragment>
    </>
  );
}
