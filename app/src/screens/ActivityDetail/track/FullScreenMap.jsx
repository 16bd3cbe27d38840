import { listTooltipItems } from '../../../components/activity/buildChartModel.js';
import { ChartTooltip } from '../../../components/chart/ChartTooltip.jsx';
import { MapOverlay } from '../../../components/map/MapOverlay.jsx';
import { ActivityMap } from './ActivityMap.jsx';
import { useCursor, useTrack } from './trackModel.js';

function CursorValues() {
  const items = listTooltipItems(useTrack(), useCursor());
  return items.length > 0 && <ChartTooltip items={items} />;
}

export function FullScreenMap({ onClose }) {
  return (
    <MapOverlay
      header={<CursorValues />}
      renderMap={mapProps => <ActivityMap {...mapProps} hasLegend />}
      onClose={onClose}
    />
  );
}
