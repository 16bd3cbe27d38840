import { AppProviders } from './AppProviders.jsx';
import { RootNavigator } from './navigation/RootNavigator.jsx';

export function App({ services, platformAdapters }) {
  return (
    <AppProviders services={services} platformAdapters={platformAdapters}>
      <RootNavigator />
    </AppProviders>
  );
}
