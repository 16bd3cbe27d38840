import { ErrorBoundary } from '@lapwing/app/src/components/status/ErrorBoundary.jsx';
import { ActivityDetail } from '@lapwing/app/src/screens/ActivityDetail/ActivityDetail.jsx';
import { createStyles } from '@lapwing/app/src/theme/createStyles.js';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

// Longer than a key's repeat interval, so a held arrow key loads no intermediate track.
const DEBOUNCE_MS = 110;

export const DetailPane = memo(function DetailPane({ activityId, width, onClose }) {
  const { t } = useTranslation('desktop');
  const styles = useStyles();
  const [shownId, setShownId] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setShownId(activityId), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [activityId]);

  return (
    <View role="complementary" aria-label={t('table.details')} style={[styles.pane, { width }]}>
      {shownId && <PaneContent activityId={shownId} onClose={onClose} />}
    </View>
  );
});

const PaneContent = memo(function PaneContent({ activityId, onClose }) {
  return (
    <ErrorBoundary key={activityId}>
      <ActivityDetail isPane activityId={activityId} onClose={onClose} />
    </ErrorBoundary>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  pane: {
    paddingTop: spacing.md,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    backgroundColor: colors.background,
  },
}));
