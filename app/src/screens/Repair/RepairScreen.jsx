import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/content/Footnote.jsx';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { Button } from '../../components/controls/Button.jsx';
import { CheckMark } from '../../components/controls/CheckRow.jsx';
import { OptionTileGroup } from '../../components/controls/OptionTile.jsx';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { useIsNarrow } from '../../components/layout/useIsNarrow.js';
import { OptionSheet } from '../../components/overlay/OptionSheet.jsx';
import { useOverlay } from '../../components/overlay/useOverlay.js';
import { useUndoToast } from '../../components/overlay/useUndoToast.js';
import { ErrorNotice } from '../../components/status/ErrorNotice.jsx';
import { useApplyRepairMutation, usePreviewRepairQuery } from '../../data/repair/repairApi.js';
import { useGetSourcesQuery } from '../../data/sources/sourcesApi.js';
import { useThrottledValue } from '../../data/useThrottledValue.js';
import { RangeEditor, RangeLoader } from '../ActivityDetail/range/RangeEditor.jsx';
import {
  toTimeRange,
  useRangeSelection,
  useSelectionTotals,
} from '../ActivityDetail/range/selection.js';
import { useTrack } from '../ActivityDetail/track/trackModel.js';
import { RepairPreview } from './RepairPreview.jsx';
import { describeAmount, getSeriesLabel } from './repairTexts.js';

const RANGE_METHOD_ICONS = {
  trimActivity: 'crop',
  removeRange: 'trash-can-outline',
  splitActivity: 'content-cut',
};
const MIN_PREVIEW_INTERVAL_MS = 250;
// A preview reads every point, and the next one waits for about as long as a phone needs for that.
const PREVIEW_MS_PER_POINT = 0.005;

function MethodRow({ name: methodName, choice, onChange, caption, ...rowProps }) {
  const { t } = useTranslation('repair', { keyPrefix: `methods.${methodName}` });
  const isChosen = choice.methodName === methodName;
  return (
    <ListRow
      role="radio"
      aria-checked={isChosen}
      hasChevron={false}
      title={t('tile')}
      caption={caption ?? t('caption')}
      trailing={<CheckMark isChecked={isChosen} />}
      onPress={() => onChange({ methodName })}
      {...rowProps}
    />
  );
}

/** The repairs that take no range. A `choice` is `{methodName, seriesName?}`. */
function WholeActivityRepairs({ choice, onChange }) {
  const { t } = useTranslation('repair');
  const { activity, format } = useTrack();
  const { ignorableSeriesNames = [] } = useGetSourcesQuery(activity.id).data ?? {};
  const seriesSheet = useOverlay();
  const getLabel = seriesName => getSeriesLabel(seriesName, activity, format);
  if (activity.isExcluded && ignorableSeriesNames.length === 0) return null;
  return (
    <>
      <SectionLabel title={t('range.whole')} />
      <ListCard>
        {ignorableSeriesNames.length > 0 && (
          <MethodRow
            name="ignoreSeries"
            icon="eye-off-outline"
            choice={choice}
            caption={choice.seriesName && getLabel(choice.seriesName)}
            onPress={seriesSheet.open}
          />
        )}
        {!activity.isExcluded && (
          <MethodRow
            name="excludeActivity"
            icon="trophy-broken"
            choice={choice}
            onChange={onChange}
          />
        )}
      </ListCard>
      <OptionSheet
        isVisible={seriesSheet.isVisible}
        title={t('methods.ignoreSeries.tile')}
        options={ignorableSeriesNames.map(value => ({
          value,
          label: getLabel(value),
          caption: ['lat', 'distM'].includes(value) && t(`seriesCaptions.${value}`),
        }))}
        value={choice.seriesName ?? null}
        onSelect={seriesName => onChange({ methodName: 'ignoreSeries', seriesName })}
        onClose={seriesSheet.close}
      />
    </>
  );
}

/** `[methodName, ...args]` for `choice`; null while the selection gives it nothing to do. */
function buildRepair({ methodName, seriesName }, selection, { id, axisEndS }) {
  if (!RANGE_METHOD_ICONS[methodName]) return [methodName, id, seriesName ?? null];
  const isInside = timeS => timeS > 0 && timeS < axisEndS;
  const splitTimeS = selection[selection.activeBound];
  if (methodName === 'splitActivity')
    return isInside(splitTimeS) ? [methodName, id, splitTimeS] : null;
  const range = toTimeRange(selection);
  return Object.values(range).some(isInside) ? [methodName, id, range] : null;
}

/** `editor` is passed in, so that it is not rendered again for each preview. */
function RepairForm({ editor, initialMethodName = 'trimActivity', onDone }) {
  const { t } = useTranslation('repair');
  const { activity, format } = useTrack();
  const isNarrow = useIsNarrow();
  const showUndoToast = useUndoToast();
  const selection = useRangeSelection();
  const selectionTotals = useSelectionTotals();
  const [choice, setChoice] = useState({ methodName: initialMethodName });
  const { methodName, seriesName } = choice;
  const repair = useMemo(
    () => buildRepair(choice, selection, activity),
    [choice, selection, activity],
  );
  const [applyRepair, application] = useApplyRepairMutation();
  const previewedRepair = useThrottledValue(
    repair,
    Math.max(MIN_PREVIEW_INTERVAL_MS, PREVIEW_MS_PER_POINT * activity.pointCount),
  );
  const preview = usePreviewRepairQuery(previewedRepair ?? skipToken);
  const hasPreviewError = preview.isError && !application.isLoading && !application.isSuccess;

  async function handleApply() {
    const { data } = await applyRepair(repair);
    if (!data) return;
    onDone();
    showUndoToast({ message: t(`methods.${methodName}.done`), undoId: data.undoId });
  }

  const label = t(`methods.${methodName}.apply`, {
    amount: selectionTotals ? describeAmount(selectionTotals, format) : t('range.unmeasured'),
    time: format.formatter.formatDuration(selection[selection.activeBound]),
    series: seriesName && getSeriesLabel(seriesName, activity, format).toLowerCase(),
  });
  return (
    <Screen
      hasGradient={false}
      header={<NavigationBar isModal title={t('title')} />}
      footer={
        <>
          <ErrorNotice error={application.error} />
          {repair && hasPreviewError && <ErrorNotice tone="warning" error={preview.error} />}
          <Button
            label={repair ? label : t('chooseRange')}
            isDisabled={!repair || hasPreviewError}
            isLoading={application.isLoading}
            onPress={handleApply}
          />
        </>
      }
    >
      {editor}
      <OptionTileGroup
        label={t('action')}
        options={Object.entries(RANGE_METHOD_ICONS).map(([value, icon]) => ({
          value,
          icon,
          label: t(`methods.${value}.tile`, { context: isNarrow && 'narrow' }),
        }))}
        value={methodName}
        onChange={value => setChoice({ methodName: value })}
      />
      <RepairPreview
        activity={activity}
        results={repair && !hasPreviewError ? preview.data : null}
        isSplit={methodName === 'splitActivity'}
      />
      <Footnote isCentered icon="history" message={t('reversible')} />
      <WholeActivityRepairs choice={choice} onChange={setChoice} />
    </Screen>
  );
}

/** Its params are `{activityId, range?, methodName?}`. */
export function RepairScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('repair');
  return (
    <RangeLoader title={t('title')} params={params} activeBound="endS">
      <RepairForm
        editor={<RangeEditor xAxisName="time" defaultSeriesName="speedMps" />}
        initialMethodName={params.methodName}
        onDone={navigation.goBack}
      />
    </RangeLoader>
  );
}
