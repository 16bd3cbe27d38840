import { CommonActions, useNavigation } from '@react-navigation/native';
import { sum } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { describeValue } from '../../components/activity/activityValues.js';
import { useValueFormat } from '../../components/activity/useValueFormat.js';
import { IconTile } from '../../components/content/IconTile.jsx';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { Button } from '../../components/controls/Button.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { useIsNarrow } from '../../components/layout/useIsNarrow.js';
import { useUndoableChange } from '../../components/overlay/useUndoToast.js';
import { useToday } from '../../data/useToday.js';
import { describeAmount, getSeriesLabel } from '../Repair/repairTexts.js';

const describeTrim = (repair, { t, format }) => ({
  icon: 'crop',
  caption: t('removed', { amount: describeAmount(repair, format) }),
});

function describeRemoval(repair, { t, format }) {
  const [{ startS, endS }] = repair.ranges;
  const [from, to] = [startS, endS].map(timeS => format.formatter.formatDuration(timeS));
  const amount = describeAmount(repair, format);
  return { icon: 'trash-can-outline', caption: t('range', { from, to }), amount };
}

// Each returns a repair's `icon` and `caption`, and the values of its title.
const DESCRIBERS_BY_KIND = {
  trim: describeTrim,
  trimStart: describeTrim,
  trimEnd: describeTrim,
  removal: describeRemoval,
  deletedPart: describeRemoval,
  split: ({ boundaryMs }, { t, format, activity: { utcOffsetS } }) => ({
    icon: 'content-cut',
    caption: t('at', {
      time: format.formatter.formatDate(boundaryMs, { style: 'time', utcOffsetS }),
    }),
  }),
  join: ({ sourceIdLists }) => ({ icon: 'call-merge', count: sourceIdLists.length }),
  ignoredSeries: ({ seriesName }, { format, activity }) => ({
    icon: 'eye-off-outline',
    series: getSeriesLabel(seriesName, activity, format).toLowerCase(),
  }),
  exclusion: () => ({ icon: 'trophy-broken' }),
  correction({ field }, { t, format, activity }) {
    const { label, text } =
      field === 'startTimeMs' ? { label: t(field) } : describeValue(field, activity[field], format);
    return { icon: 'pencil-outline', field: label.toLowerCase(), caption: text };
  },
  cleaning: ({ cleanedPointCounts }, { t }) => ({
    icon: 'auto-fix',
    count: sum(Object.values(cleanedPointCounts)),
    caption: Object.entries(cleanedPointCounts)
      .map(([name, count]) => t(`cleaned.${name}`, { count }))
      .join(', '),
  }),
  noCleaning: () => ({ icon: 'auto-fix' }),
};

export function RepairsSection({ activity, repairs }) {
  const { t } = useTranslation('repair', { keyPrefix: 'list' });
  const navigation = useNavigation();
  const format = useValueFormat(activity.sport);
  const { formatDate } = format.formatter;
  const today = formatDate(useToday());
  const isNarrow = useIsNarrow();
  const { applyChange } = useUndoableChange();

  async function revertRepair({ id, kind }) {
    const { activityId } =
      (await applyChange(t('reverted'), 'repair.revertRepair', activity.id, id)) ?? {};
    if (kind !== 'split' || !activityId) return;
    // The second part of a split ends with it, so its screens show the whole instead.
    const updateRoute = route =>
      route.params?.activityId === activity.id ? { ...route, params: { activityId } } : route;
    navigation.dispatch(state =>
      CommonActions.reset({ ...state, routes: state.routes.map(updateRoute) }),
    );
  }

  function renderRepair(repair) {
    const { id, kind, editTimeMs } = repair;
    const { icon, caption, ...values } = DESCRIBERS_BY_KIND[kind](repair, { t, format, activity });
    const title = t(`kinds.${kind}`, values);
    const date = editTimeMs === null ? t('automatic') : formatDate(editTimeMs);
    return (
      <ListRow
        key={id}
        leading={<IconTile icon={icon} color="textSecondary" />}
        title={title}
        caption={[caption, date === today ? t('today') : date].filter(Boolean).join(' · ')}
        trailing={
          <Button
            isCompact
            variant="tonal"
            icon={isNarrow ? undefined : 'undo'}
            label={t('revert')}
            aria-label={t('revertNamed', { name: title })}
            onPress={() => revertRepair(repair)}
          />
        }
      />
    );
  }

  return (
    <>
      <SectionLabel title={t('title')} caption={t('originals')} />
      <ListCard>{repairs.map(renderRepair)}</ListCard>
    </>
  );
}
