import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectChip } from '../controls/SelectChip.jsx';
import { Header } from '../layout/Header.jsx';
import { Screen } from '../layout/Screen.jsx';
import { RecalculationProgress } from '../progress/JobProgress.jsx';

const WEEK_COUNTS = { weeks8: 8, months3: 13, months6: 26, year1: 52, years2: 104, allTime: null };

/** A screen with a choice of range. `children(weekCount)` receives null for all time. */
export function RangeScreen({ title, defaultRangeName, children }) {
  const { t } = useTranslation('analysis');
  const [rangeName, setRangeName] = useState(defaultRangeName);
  const options = Object.keys(WEEK_COUNTS).map(value => ({ value, label: t(`range.${value}`) }));
  const header = (
    <Header hasBackButton title={title}>
      <SelectChip
        label={t('range.label')}
        options={options}
        value={rangeName}
        onChange={setRangeName}
      />
    </Header>
  );
  return (
    <Screen header={header}>
      <RecalculationProgress />
      {children(WEEK_COUNTS[rangeName])}
    </Screen>
  );
}
