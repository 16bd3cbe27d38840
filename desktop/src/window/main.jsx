import './app.css';
import { AppRoot } from '@lapwing/app/src/AppRoot.jsx';
import { createRoot } from 'react-dom/client';
import { loadDependencies } from './loadDependencies.js';
import { DesktopNavigator } from './navigation/DesktopNavigator.jsx';

createRoot(document.getElementById('root')).render(
  <AppRoot loadDependencies={loadDependencies} Navigator={DesktopNavigator} />,
);
