import { Screen } from '../../components/Screen.jsx';
import { ActivityDetail } from './ActivityDetail.jsx';

export function ActivityDetailScreen({ navigation, route }) {
  return (
    <Screen isScrollable={false} hasGradient={false}>
      <ActivityDetail activityId={route.params.activityId} onClose={() => navigation.goBack()} />
    </Screen>
  );
}
