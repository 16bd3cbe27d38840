import { useSyncExternalStore } from 'react';
import { PanelButton, PanelText, PanelToggle } from '../../panel/controls.jsx';

export function SegmentsSection({ services, coreAdapters: { segmentSource } }) {
  const state = useSyncExternalStore(segmentSource.subscribe, segmentSource.getState);

  async function loadSegments() {
    if (!(await services.subscription.getEntitlement()).pro) await services.billing.purchase();
    await services.segmentSource.connectAccount();
    await services.segments.importStarred();
  }

  function setAvailable(isAvailable) {
    segmentSource.setState({ isAvailable });
    return services.segmentSource.disconnectAccount();
  }

  return (
    <>
      <PanelToggle label="Strava available" value={state.isAvailable} onChange={setAvailable} />
      <PanelToggle
        label="Strava reachable"
        value={state.isReachable}
        onChange={isReachable => segmentSource.setState({ isReachable })}
      />
      <PanelButton label="Load segments" onClick={loadSegments} />
      <PanelText>They lie on the demo activities’ routes. This also subscribes.</PanelText>
    </>
  );
}
