import { Screen } from '../../components/layout/Screen.jsx';
import { ActivityDetail } from './ActivityDetail.jsx';

// The detail centres its own content, so that it also scrolls from the margins of a wide window.
const FULL_WIDTH_STYLE = { maxWidth: '100%' };

export function ActivityDetailScreen({ navigation, route }) {
  return (
    <Screen isScrollable={false} hasGradient={false} contentStyle={FULL_WIDTH_STYLE}>
      <ActivityDetail activityId={route.params.activityId} onClose={() => navigation.goBack()} />
    </Screen>
  );
}
