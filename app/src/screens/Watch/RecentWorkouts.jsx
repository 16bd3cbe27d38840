import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/content/Card.jsx';
import { Footnote } from '../../components/content/Footnote.jsx';
import { ListCard } from '../../components/content/ListRow.jsx';
import { Text } from '../../components/content/Text.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import { spacing } from '../../theme/tokens.js';
import { EmptyStoreNotice } from './AccessNotices.jsx';
import { RouteConsentNotice } from './RouteConsentNotice.jsx';
import { WorkoutRow } from './WorkoutRow.jsx';

const EXPLAINED_OUTCOMES = ['duplicate', 'merged'];

function WorkoutList({ workouts }) {
  const { t } = useTranslation('watch');
  const outcomes = EXPLAINED_OUTCOMES.filter(outcome =>
    workouts.some(workout => workout.outcome === outcome),
  );
  return (
    <>
      <ListCard testID="watch-workouts">
        {workouts.map(workout => (
          <Fragment key={workout.id}>
            <WorkoutRow workout={workout} />
            {workout.needsRouteConsent && (
              <RouteConsentNotice workoutId={workout.id} style={styles.notice} />
            )}
          </Fragment>
        ))}
      </ListCard>
      {outcomes.map(outcome => (
        <Footnote key={outcome} message={t(`recent.${outcome}Hint`)} />
      ))}
    </>
  );
}

export function RecentWorkouts({ query, storeName, isBlocked }) {
  const { t } = useTranslation('watch');
  const empty = (
    <>
      <Card>
        <Text color="textSecondary">{t('recent.empty')}</Text>
      </Card>
      {!isBlocked && <EmptyStoreNotice storeName={storeName} />}
    </>
  );
  return (
    <>
      <SectionLabel title={t('recent.title')} />
      <QueryView query={query} empty={empty}>
        {workouts => <WorkoutList workouts={workouts} />}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
