import { addDays } from '@lapwing/shared/analysis/dateSeries.js';
import {
  computeForecast,
  getMaxPlannedLoad,
  roundFitnessState,
} from '@lapwing/shared/analysis/fitness.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { MissingDataCard, MissingDataState } from '../../components/analysis/MissingData.jsx';
import { RangeScreen } from '../../components/analysis/RangeScreen.jsx';
import { Banner } from '../../components/content/Banner.jsx';
import { Text } from '../../components/content/Text.jsx';
import { DefaultProfileNotice } from '../../components/status/DefaultProfileNotice.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import { ReadOnlyNotice } from '../../components/status/ReadOnlyNotice.jsx';
import { useGetPerformanceQuery } from '../../data/analysis/analysisApi.js';
import { selectPlannedLoad } from '../../data/analysis/analysisSlice.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { FitnessCard } from './FitnessCard.jsx';
import { PlannedLoadCard } from './PlannedLoadCard.jsx';

function PeakBanner({ today, forecast: { states, peak } }) {
  const { t } = useTranslation('analysis');
  const { formatDate, formatNumber } = useFormatter();
  if (!peak) return <MissingDataCard message={t('performance.noPeak')} />;
  const { dayOffset } = peak;
  const { form } = roundFitnessState(states[dayOffset - 1]);
  const dateText = formatDate(addDays(today, dayOffset), { style: 'dayMonth' });
  return (
    <Banner
      accessible
      testID="predicted-peak"
      label={t('performance.peak')}
      title={dateText}
      caption={t('performance.peakOffset', { count: dayOffset })}
      trailing={
        <Text variant="headline" color={Math.round(form) > 0 ? 'successText' : 'text'} isTabular>
          {formatNumber(form, { isSigned: true })}
        </Text>
      }
    />
  );
}

function Forecast({ history }) {
  const currentState = history.values.at(-1);
  const today = addDays(history.startDate, history.values.length - 1);
  const maxLoad = getMaxPlannedLoad(currentState.fitness);
  const load = Math.min(useSelector(selectPlannedLoad), maxLoad);
  const forecast = useMemo(() => computeForecast(currentState, load), [currentState, load]);
  return (
    <>
      <ReadOnlyNotice />
      <FitnessCard key={history.startDate} history={history} forecast={forecast} />
      <PeakBanner today={today} forecast={forecast} />
      <PlannedLoadCard load={load} maxLoad={maxLoad} fitness={currentState.fitness} />
      <DefaultProfileNotice />
    </>
  );
}

function PerformanceContent({ weekCount }) {
  return (
    <QueryView
      query={useGetPerformanceQuery(weekCount)}
      empty={<MissingDataState icon="chart-bell-curve-cumulative" screenKey="performance" />}
    >
      {history => <Forecast history={history} />}
    </QueryView>
  );
}

export function PerformanceScreen() {
  const { t } = useTranslation('analysis');
  return (
    <RangeScreen title={t('performance.title')} defaultRangeName="weeks8">
      {weekCount => <PerformanceContent weekCount={weekCount} />}
    </RangeScreen>
  );
}
