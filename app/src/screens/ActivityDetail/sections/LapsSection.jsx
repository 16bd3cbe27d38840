import { countSplits } from '@lapwing/shared/activity/splits.js';
import { compact, intersection } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { listPresentFields } from '../../../components/activity/activityValues.js';
import { ChipRow } from '../../../components/controls/Chip.jsx';
import { SelectChip } from '../../../components/controls/SelectChip.jsx';
import { QueryView } from '../../../components/status/QueryView.jsx';
import { getTrackKey, useListSplitsQuery } from '../../../data/detail/detailApi.js';
import { spacing } from '../../../theme/tokens.js';
import { useTrack } from '../track/trackModel.js';
import { LapsTable } from './LapsTable.jsx';

const TIME_FIELDS = { laps: 'durationS', splits: 'movingTimeS' };

// The choices for the last column, by the series from which a split's value is computed.
const FIELDS_BY_SERIES = {
  hr: ['avgHr', 'maxHr'],
  powerW: ['avgPowerW', 'maxPowerW'],
  eleM: ['ascentM', 'descentM'],
  cadence: ['avgCadence'],
  t: ['elapsedS'],
};
const LAP_FIELDS = [...Object.values(FIELDS_BY_SERIES).flat(), 'movingTimeS', 'calories'];

/** A split is as long as the distance that the sport's pace refers to, or else a kilometre or mile. */
function describeSplits({ distanceM }, { overview, format: { sport, formatter } }) {
  const speedUnit = formatter.getUnit('speed', sport);
  const splitDistanceM = (speedUnit.isPace ? speedUnit : formatter.getUnit('distance')).toStored(1);
  return { splitDistanceM, splitCount: countSplits(overview.distM, distanceM, splitDistanceM) };
}

/** Those of "laps" and "splits" that have at least two rows. */
export const listLapKinds = (activity, track) =>
  compact([
    activity.laps.length > 1 && 'laps',
    describeSplits(activity, track).splitCount > 1 && 'splits',
  ]);

function listEmptySplits(activity, track) {
  const { splitDistanceM, splitCount } = describeSplits(activity, track);
  return range(splitCount).map(index => ({
    index,
    distanceM: Math.min(splitDistanceM, track.overview.distM.at(-1) - index * splitDistanceM),
  }));
}

function listOptionalFields(kind, laps, overview) {
  if (kind === 'laps') return intersection(LAP_FIELDS, laps.flatMap(listPresentFields));
  return Object.entries(FIELDS_BY_SERIES).flatMap(([name, fields]) =>
    overview[name] ? fields : [],
  );
}

/**
 * The device's laps or automatic splits, with a choice of the last column. Splits read every point,
 * which `isDeferred` postpones. Until then empty rows give the table its final height.
 */
export function LapsSection({ activity, isDeferred = false, hasBars = false }) {
  const track = useTrack();
  const { t } = track.format;
  const [chosenKind, setChosenKind] = useState();
  const [chosenField, setChosenField] = useState();
  const kinds = listLapKinds(activity, track);
  const kind = kinds.includes(chosenKind) ? chosenKind : kinds[0];
  const { splitDistanceM } = describeSplits(activity, track);
  const splitsQuery = useListSplitsQuery(
    { trackKey: getTrackKey(activity), splitDistanceM },
    { skip: kind !== 'splits' || isDeferred },
  );
  if (!kind) return null;

  const data =
    kind === 'laps' ? activity.laps : (splitsQuery.currentData ?? listEmptySplits(activity, track));
  const fields = listOptionalFields(kind, activity.laps, track.overview);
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
      <QueryView query={{ ...splitsQuery, data }}>
        {laps => (
          <LapsTable
            key={kind}
            kind={kind}
            hasBars={hasBars}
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
