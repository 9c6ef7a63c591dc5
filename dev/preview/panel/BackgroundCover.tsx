import { useIsInForeground, useSimulation } from './simulationContext';

export function BackgroundCover() {
  const simulation = useSimulation();
  if (useIsInForeground()) {
    return null;
  }
  return (
    <div className="background-cover">
      <h2>SenseGrade is in the background</h2>
      <p>The panel stands in for the system settings.</p>
      <button onClick={() => simulation.setForeground(true)}>Return to the app</button>
    </div>
  );
}
