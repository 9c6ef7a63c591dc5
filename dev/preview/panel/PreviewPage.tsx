import { type SyntheticEvent, useState } from 'react';
import type { SimulationHandle } from '../SimulationHandle';
import { BackgroundCover } from './BackgroundCover';
import { AppFaultControls, SensorFaultControls } from './FaultControls';
import { AppControls, PermissionControls, PhoneControls } from './PhoneControls';
import { SimulationContext } from './simulationContext';

export function PreviewPage() {
  // Each load of the frame brings a new handle.
  const [simulation, setSimulation] = useState<SimulationHandle>();

  function handleFrameLoad(event: SyntheticEvent<HTMLIFrameElement>) {
    setSimulation(event.currentTarget.contentWindow?.simulation);
  }

  return (
    <SimulationContext value={simulation}>
      <main className="phone">
        <iframe title="SenseGrade" src="app.html" onLoad={handleFrameLoad} />
        {simulation && <BackgroundCover />}
      </main>
      <aside className="panel" aria-label="Simulation">
        <header>
          <h1>SenseGrade preview</h1>
          <p>The sensors are simulated. No result here describes a real phone.</p>
        </header>
        {simulation && (
          <>
            <PhoneControls />
            <PermissionControls />
            <AppControls />
            <SensorFaultControls />
            <AppFaultControls />
          </>
        )}
      </aside>
    </SimulationContext>
  );
}
