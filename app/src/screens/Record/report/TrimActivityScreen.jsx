import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/content/Card.jsx';
import { Button } from '../../../components/controls/Button.jsx';
import { NavigationBar } from '../../../components/layout/NavigationBar.jsx';
import { Screen } from '../../../components/layout/Screen.jsx';
import { showErrorToast } from '../../../components/overlay/Toast.jsx';
import { useUndoToast } from '../../../components/overlay/useUndoToast.js';
import { QueryView } from '../../../components/status/QueryView.jsx';
import { useGetActivityQuery, useGetOverviewSeriesQuery } from '../../../data/detail/detailApi.js';
import { useTrimActivityMutation } from '../../../data/record/recordApi.js';
import { TrimHandle } from './TrimHandle.jsx';
import { TrimPreview } from './TrimPreview.jsx';
import { moveTrimEdge } from './trimRange.js';
import { TrimSpeedChart } from './TrimSpeedChart.jsx';

function TrimEditor({ activity, series, range: editedRange, onChange }) {
  const maxTimeS = activity.measuredElapsedS;
  const range = editedRange ?? { startS: 0, endS: maxTimeS };

  function moveEdge(edge, timeS) {
    const nextRange = moveTrimEdge(range, edge, timeS, maxTimeS);
    onChange(nextRange.endS - nextRange.startS < maxTimeS ? nextRange : null);
  }

  return (
    <>
      <TrimPreview activity={activity} series={series} range={range} />
      <Card>
        {series.speedMps && <TrimSpeedChart series={series} range={range} maxTimeS={maxTimeS} />}
        <TrimHandle
          edge="start"
          timeS={range.startS}
          maxTimeS={maxTimeS}
          onChange={timeS => moveEdge('start', timeS)}
        />
        <TrimHandle
          edge="end"
          timeS={range.endS}
          maxTimeS={maxTimeS}
          onChange={timeS => moveEdge('end', timeS)}
        />
      </Card>
    </>
  );
}

export function TrimActivityScreen({ navigation, route }) {
  const { activityId } = route.params;
  const { t } = useTranslation('record');
  const activityQuery = useGetActivityQuery(activityId);
  const seriesQuery = useGetOverviewSeriesQuery(activityId);
  const [trimActivity, { isLoading }] = useTrimActivityMutation();
  const showUndoToast = useUndoToast();
  // null keeps the whole activity.
  const [range, setRange] = useState(null);

  async function handleTrimPress() {
    const { data, error } = await trimActivity({ activityId, range });
    if (error) return showErrorToast(error);
    navigation.goBack();
    showUndoToast({ message: t('trim.done'), undoId: data.undoId });
  }

  return (
    <Screen
      header={<NavigationBar isModal title={t('trim.title')} />}
      footer={
        <Button
          icon="content-cut"
          label={t('trim.confirm')}
          isDisabled={!range}
          isLoading={isLoading}
          onPress={handleTrimPress}
        />
      }
    >
      <QueryView query={activityQuery}>
        {activity => (
          <QueryView query={seriesQuery}>
            {series => (
              <TrimEditor activity={activity} series={series} range={range} onChange={setRange} />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
