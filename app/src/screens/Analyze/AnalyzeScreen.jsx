import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingDataState } from '../../components/analysis/MissingData.jsx';
import { WeeklyZonesSection } from '../../components/analysis/WeeklyZonesSection.jsx';
import { SelectChip } from '../../components/controls/SelectChip.jsx';
import { Header } from '../../components/layout/Header.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { RecalculationProgress } from '../../components/progress/JobProgress.jsx';
import { DefaultProfileNotice } from '../../components/status/DefaultProfileNotice.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import { useGetAnalysisOverviewQuery } from '../../data/analysis/analysisApi.js';
import { BestsSection } from './BestsSection.jsx';

const ZONE_PAGE_WEEK_COUNT = 8;

export function AnalyzeScreen() {
  const { t } = useTranslation('analysis');
  const [year, setYear] = useState(null);
  const query = useGetAnalysisOverviewQuery(year);
  const years = query.data?.years ?? [];
  // The chosen year's last activity can be deleted or moved.
  if (year !== null && !years.includes(year)) setYear(null);

  const options = [
    { value: null, label: t('range.allTime') },
    ...years.map(value => ({ value, label: String(value) })),
  ];
  const header = (
    <Header title={t('tabs.Analyze')}>
      {years.length > 0 && (
        <SelectChip label={t('analyze.period')} options={options} value={year} onChange={setYear} />
      )}
    </Header>
  );
  return (
    <Screen header={header}>
      <RecalculationProgress />
      <QueryView
        query={query}
        isEmpty={() => years.length === 0}
        empty={<MissingDataState icon="chart-box-outline" screenKey="analyze" />}
      >
        {({ bests, weeklyZones }) => (
          <>
            <BestsSection kind="distance" bests={bests} />
            <BestsSection kind="power" bests={bests} />
            <WeeklyZonesSection weeklyZones={weeklyZones} pageSize={ZONE_PAGE_WEEK_COUNT} />
            <DefaultProfileNotice />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
