import { StyleSheet } from 'react-native';
import { describeValue } from '../../components/activity/activityValues.js';
import { useValueFormat } from '../../components/activity/useValueFormat.js';
import { DataTable } from '../../components/content/DataTable.jsx';
import { Footnote } from '../../components/content/Footnote.jsx';
import { useIsNarrow } from '../../components/layout/useIsNarrow.js';
import { preventWrapping } from '../../i18n/numberFormat.js';
import { spacing } from '../../theme/tokens.js';

const FURTHER_FIELDS = ['ascentM', 'avgHr', 'maxHr', 'avgPowerW', 'avgCadence', 'calories'];

/** The totals of each of `rows`, `[{label, activity, isResult}]`. `activity` is unset while it loads. */
export function TotalsTable({ rows }) {
  const activities = rows.flatMap(({ activity }) => activity ?? []);
  const format = useValueFormat(activities[0].sport);
  const { t } = format;
  const isNarrow = useIsNarrow();
  const hasDistance = activities.some(({ distanceM }) => distanceM > 0);
  const fields = hasDistance ? ['distanceM', 'durationS', 'avgSpeedMps'] : ['durationS'];
  const { isPace } = format.formatter.getUnit('speed', format.sport);
  const widestField = isNarrow ? 'durationS' : 'distanceM';
  const getTitle = field => {
    const { unit } = describeValue(field, 1, format);
    if (field === 'durationS') return t('chart.time');
    const label =
      field === 'distanceM' ? !isNarrow && t('fields.distanceM') : isPace && t('series.pace');
    return label ? t('labelWithUnit', { label, unit }) : unit;
  };
  return (
    <DataTable
      label={t('repair:preview.title')}
      columns={[
        { key: 'label', title: t('repair:preview.title'), flex: 1.25 },
        ...fields.map(key => ({ key, title: getTitle(key), flex: key === widestField ? 1.2 : 1 })),
      ]}
      style={isNarrow && styles.narrowTable}
      rows={rows.map(({ label, activity, isResult }, key) => ({
        key,
        label,
        isBold: isResult,
        ...Object.fromEntries(
          fields.map(field => [field, describeValue(field, activity?.[field], format).value]),
        ),
      }))}
    />
  );
}

/** `activity` beside the one or, with `isSplit`, two `results` of a repair. */
export function RepairPreview({ activity, results, isSplit }) {
  const format = useValueFormat(activity.sport);
  const getLabel = name => format.t(`repair:preview.${name}`);
  const resultRows = (isSplit ? ['first', 'second'] : ['after']).map((name, index) => ({
    label: getLabel(name),
    activity: results?.[index],
    isResult: true,
  }));
  const changes = (results?.length === 1 ? FURTHER_FIELDS : []).flatMap(field => {
    const [before, after] = [activity, results[0]].map(item =>
      describeValue(field, item[field], format),
    );
    const values = {
      label: before.label,
      before: after.unit ? before.value : before.text,
      after: after.text,
    };
    return before.text === after.text
      ? []
      : preventWrapping(format.t('repair:preview.change', values));
  });
  return (
    <>
      <TotalsTable rows={[{ label: getLabel('before'), activity }, ...resultRows]} />
      {!isSplit && changes.length > 0 && <Footnote isCentered message={changes.join(' · ')} />}
    </>
  );
}

const styles = StyleSheet.create({ narrowTable: { paddingHorizontal: spacing.sm } });
