import '@lapwing/desktop/window/app.css';
import { AppRoot } from '@lapwing/app/src/AppRoot.jsx';
import { createRoot } from 'react-dom/client';
import { createDependencies } from './createDependencies.js';
import { PhoneFrame } from './frame/PhoneFrame.jsx';
import { ControlPanel } from './panel/ControlPanel.jsx';

const panelRoot = createRoot(document.getElementById('panel'));

function showLockNotice() {
  panelRoot.render(
    <p role="alert" className="panel-notice">
      Lapwing is open in another tab. Close that tab to continue here.
    </p>,
  );
}

async function loadDependencies(reportUpgradeProgress) {
  const { panelSections, ...dependencies } = await createDependencies({
    onWaitingForLock: showLockNotice,
    reportUpgradeProgress,
  });
  // For the browser console, end-to-end tests and benchmarks.
  window.lapwing = dependencies;
  panelRoot.render(<ControlPanel sections={panelSections} dependencies={dependencies} />);
  return { services: dependencies.services, platformAdapters: dependencies.platformAdapters };
}

createRoot(document.getElementById('root')).render(
  <AppRoot loadDependencies={loadDependencies} InsetsProvider={PhoneFrame} />,
);
