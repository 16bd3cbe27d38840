import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { listPresentFields } from '../../../components/activity/activityValues.js';
import { useValueFormat } from '../../../components/activity/useValueFormat.js';
import { ChipRow } from '../../../components/controls/Chip.jsx';
import { SelectChip } from '../../../components/controls/SelectChip.jsx';
import { QueryView } from '../../../components/status/QueryView.jsx';
import { getTrackKey, useListSplitsQuery } from '../../../data/detail/detailApi.js';
import { spacing } from '../../../theme/tokens.js';
import { LapsTable } from './LapsTable.jsx';

const TIME_FIELDS = { laps: 'durationS', splits: 'movingTimeS' };
const OPTIONAL_FIELDS = [
  'avgHr',
  'maxHr',
  'avgPowerW',
  'maxPowerW',
  'ascentM',
  'descentM',
  'avgCadence',
  'calories',
  'elapsedS',
  'movingTimeS',
];

/** A split is as long as the distance that the sport's pace refers to, or else a kilometre or mile. */
function getSplitDistanceM({ sport, formatter }) {
  const speedUnit = formatter.getUnit('speed', sport);
  return (speedUnit.isPace ? speedUnit : formatter.getUnit('distance')).toStored(1);
}

function listOptionalFields(laps, timeField) {
  const presentFields = new Set(laps.flatMap(listPresentFields));
  return OPTIONAL_FIELDS.filter(field => presentFields.has(field) && field !== timeField);
}

/** The device's laps or automatic splits, with a choice of the last column. */
export function LapsSection({ activity }) {
  const format = useValueFormat(activity.sport);
  const { t } = format;
  const [chosenKind, setChosenKind] = useState();
  const [chosenField, setChosenField] = useState();
  const splitDistanceM = getSplitDistanceM(format);
  const hasSplits = activity.seriesNames.includes('distM') && activity.distanceM > splitDistanceM;
  const kinds = [activity.laps.length > 1 && 'laps', hasSplits && 'splits'].filter(Boolean);
  const kind = kinds.includes(chosenKind) ? chosenKind : kinds[0];
  const splitsQuery = useListSplitsQuery(
    { trackKey: getTrackKey(activity), splitDistanceM },
    { skip: kind !== 'splits' },
  );
  if (!kind) return null;

  const query = kind === 'splits' ? splitsQuery : { data: activity.laps };
  const fields = listOptionalFields(query.data ?? [], TIME_FIELDS[kind]);
  const lastField = fields.includes(chosenField) ? chosenField : fields[0];
  return (
    <>
      <ChipRow style={styles.controls}>
        {kinds.length > 1 && (
          <SelectChip
            label={t('laps.kind')}
            options={kinds.map(value => ({ value, label: t(`laps.${value}`) }))}
            value={kind}
            onChange={setChosenKind}
          />
        )}
        {fields.length > 1 && (
          <SelectChip
            label={t('laps.lastColumn')}
            options={fields.map(value => ({ value, label: t(`fields.${value}`) }))}
            value={lastField}
            onChange={setChosenField}
          />
        )}
      </ChipRow>
      <QueryView query={query}>
        {laps => (
          <LapsTable
            key={kind}
            title={t(`laps.${kind}`)}
            laps={laps}
            timeField={TIME_FIELDS[kind]}
            lastField={lastField}
          />
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'flex-end', marginTop: -spacing.xxs, marginBottom: -spacing.sm },
});
