import { useState } from 'react';
import { seedDemoData } from '../demo/seedDemoData.js';
import { seedDemoHealthSamples } from '../demo/seedDemoHealthSamples.js';
import { seedEquipment } from '../demo/seedEquipment.js';
import { PanelButton, PanelText } from './controls.jsx';

const ACTIVITY_COUNTS = [300, 10_000];
// Enough for the weekly zones of the last three months of the smaller library.
const FULL_TRACK_COUNT = 70;

const formatCount = count => count.toLocaleString('en');

export function DemoDataSection({ services }) {
  const [statusText, setStatusText] = useState(
    'Start here: an invented athlete’s history, on routes © OpenStreetMap contributors.',
  );
  const [progress, setProgress] = useState(null);

  async function loadActivities(count) {
    const onProgress = doneCount => {
      setProgress(doneCount / count);
      setStatusText(
        `${formatCount(doneCount)} of ${formatCount(count)}. You can use the app meanwhile.`,
      );
    };
    onProgress(0);
    const { importedCount } = await seedDemoData(services, {
      count,
      concurrency: 2,
      hasShowcase: true,
      fullTrackCount: FULL_TRACK_COUNT,
      onProgress,
    });
    await seedDemoHealthSamples(services);
    setStatusText(`Loaded ${formatCount(importedCount)} activities.`);
  }

  async function loadEquipment() {
    const { isLibraryEmpty } = await services.list.getSummary({});
    if (isLibraryEmpty) throw new Error('Load activities first.');
    await seedEquipment(services);
    setStatusText('Subscribed. The shoes, bikes and parts are in the Pro tab.');
  }

  const isLoading = progress !== null;
  return (
    <>
      {ACTIVITY_COUNTS.map(count => (
        <PanelButton
          key={count}
          label={`Load ${formatCount(count)} activities`}
          isDisabled={isLoading}
          onClick={() => loadActivities(count).finally(() => setProgress(null))}
        />
      ))}
      <PanelButton label="Load equipment" isDisabled={isLoading} onClick={loadEquipment} />
      {isLoading && <progress aria-label="Loading activities" value={progress} />}
      <PanelText role="status">{statusText}</PanelText>
    </>
  );
}
