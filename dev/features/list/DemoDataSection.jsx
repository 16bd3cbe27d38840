import { useState } from 'react';
import { seedDemoData } from '../../demo/seedDemoData.js';
import { seedDemoHealthSamples } from '../../demo/seedDemoHealthSamples.js';
import { PanelButton, PanelText } from '../../panel/controls.jsx';

const ACTIVITY_COUNTS = [300, 10_000];

const formatCount = count => count.toLocaleString('en');

export function DemoDataSection({ services }) {
  const [statusText, setStatusText] = useState('Routes © OpenStreetMap contributors.');
  const loadActivities = async count => {
    const { importedCount } = await seedDemoData(services, {
      count,
      onProgress: doneCount => setStatusText(`${formatCount(doneCount)} of ${formatCount(count)}…`),
    });
    await seedDemoHealthSamples(services);
    setStatusText(`Loaded ${formatCount(importedCount)} activities.`);
  };
  return (
    <>
      {ACTIVITY_COUNTS.map(count => (
        <PanelButton
          key={count}
          label={`Load ${formatCount(count)} activities`}
          onClick={() => loadActivities(count)}
        />
      ))}
      <PanelText role="status">{statusText}</PanelText>
    </>
  );
}
