import { Screen } from '../../components/layout/Screen.jsx';
import { ActivityLoader } from './ActivityLoader.jsx';
import { DetailContent } from './DetailContent.jsx';

// The detail centres its own content, so that it also scrolls from the margins of a wide window.
const FULL_WIDTH_STYLE = { maxWidth: '100%' };

export function ActivityDetailScreen({ navigation, route }) {
  return (
    <Screen isScrollable={false} hasGradient={false} contentStyle={FULL_WIDTH_STYLE}>
      <ActivityLoader activityId={route.params.activityId} onClose={() => navigation.goBack()}>
        {contentProps => <DetailContent {...contentProps} />}
      </ActivityLoader>
    </Screen>
  );
}
