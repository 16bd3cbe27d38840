import { AppProviders } from './AppProviders.jsx';
import { RootNavigator } from './navigation/RootNavigator.jsx';

export function App({ services, platformAdapters, Navigator = RootNavigator }) {
  return (
    <AppProviders services={services} platformAdapters={platformAdapters}>
      <Navigator />
    </AppProviders>
  );
}
