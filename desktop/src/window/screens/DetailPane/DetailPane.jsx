import { ErrorBoundary } from '@lapwing/app/src/components/status/ErrorBoundary.jsx';
import { ActivityLoader } from '@lapwing/app/src/screens/ActivityDetail/ActivityLoader.jsx';
import { createStyles } from '@lapwing/app/src/theme/createStyles.js';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PaneContent } from './PaneContent.jsx';

// Longer than a key's repeat interval, so a held arrow key loads no intermediate track.
const DEBOUNCE_MS = 110;

export const DetailPane = memo(function DetailPane({ activityId, width, onClose }) {
  const { t } = useTranslation('desktop');
  const styles = useStyles();
  const [shownId, setShownId] = useState(null);
  useEffect(() => {
    const timeoutId = setTimeout(() => setShownId(activityId), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [activityId]);

  return (
    <View role="complementary" aria-label={t('table.details')} style={[styles.pane, { width }]}>
      {shownId && <ShownActivity activityId={shownId} onClose={onClose} />}
    </View>
  );
});

const ShownActivity = memo(function ShownActivity({ activityId, onClose }) {
  // Held here, so that the tab stays open from one activity to the next.
  const [tabName, setTabName] = useState();
  return (
    <ErrorBoundary key={activityId}>
      <ActivityLoader isPane activityId={activityId} onClose={onClose}>
        {contentProps => (
          <PaneContent {...contentProps} tabName={tabName} onTabChange={setTabName} />
        )}
      </ActivityLoader>
    </ErrorBoundary>
  );
});

const useStyles = createStyles(({ colors }) => ({
  pane: {
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    backgroundColor: colors.background,
  },
}));
