import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/content/Banner.jsx';
import { TrackMap } from '../../../components/map/TrackMap.jsx';
import { describeProgress } from '../../../i18n/recordingText.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { radii } from '../../../theme/tokens.js';
import { summarizeTrimRange } from './trimRange.js';

/** The part of the route that `range` keeps, with its time and distance. */
export function TrimPreview({ activity, series, range }) {
  const { t } = useTranslation('record');
  const formatter = useFormatter();
  const { highlight, ...keptTotals } = useMemo(
    () => summarizeTrimRange(range, series, activity),
    [range, series, activity],
  );
  const usesLocation = Boolean(series.distM);
  return (
    <>
      {series.lat && (
        <TrackMap
          label={t('trim.map')}
          track={series}
          activityId={activity.id}
          highlight={highlight}
          style={styles.map}
        />
      )}
      <Banner
        label={t('trim.kept')}
        title={describeProgress({ ...keptTotals, usesLocation }, formatter)}
        caption={t('trim.original', {
          totals: describeProgress({ ...activity, usesLocation }, formatter),
        })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 160, borderRadius: radii.card },
});
