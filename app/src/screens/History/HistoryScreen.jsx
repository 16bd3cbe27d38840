import { hasValues } from '@lapwing/shared/analysis/dateSeries.js';
import { useTranslation } from 'react-i18next';
import { MissingDataState } from '../../components/analysis/MissingData.jsx';
import { RangeScreen } from '../../components/analysis/RangeScreen.jsx';
import { WeeklyZonesSection } from '../../components/analysis/WeeklyZonesSection.jsx';
import { DefaultProfileNotice } from '../../components/status/DefaultProfileNotice.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import { ReadOnlyNotice } from '../../components/status/ReadOnlyNotice.jsx';
import { useGetTrainingHistoryQuery } from '../../data/analysis/analysisApi.js';
import { TrendSection } from './TrendSection.jsx';

const isHistoryEmpty = ({ weeklyLoad, weeklyZones, daily }) =>
  ![weeklyLoad, ...weeklyZones, ...Object.values(daily)].some(hasValues);

function HistoryContent({ weekCount }) {
  return (
    <QueryView
      query={useGetTrainingHistoryQuery(weekCount)}
      isEmpty={isHistoryEmpty}
      empty={<MissingDataState icon="history" screenKey="history" />}
    >
      {({ weeklyLoad, weeklyZones, daily }) => (
        <>
          <ReadOnlyNotice />
          <TrendSection name="load" dateSeries={weeklyLoad} />
          <WeeklyZonesSection weeklyZones={weeklyZones} />
          <DefaultProfileNotice />
          {Object.entries(daily).map(([name, dateSeries]) => (
            <TrendSection key={name} name={name} dateSeries={dateSeries} />
          ))}
        </>
      )}
    </QueryView>
  );
}

export function HistoryScreen() {
  const { t } = useTranslation('analysis');
  return (
    <RangeScreen title={t('history.title')} defaultRangeName="months3">
      {weekCount => <HistoryContent weekCount={weekCount} />}
    </RangeScreen>
  );
}
