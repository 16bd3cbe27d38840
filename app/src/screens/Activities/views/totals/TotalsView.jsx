import { TOTALS_FIELDS } from '@lapwing/shared/list/listQuery.js';
import { PERIOD_UNITS } from '@lapwing/shared/list/periods.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SegmentedControl } from '../../../../components/controls/SegmentedControl.jsx';
import { QueryView } from '../../../../components/status/QueryView.jsx';
import { useGetTotalsQuery } from '../../../../data/list/listApi.js';
import { listViewSlice, useListView } from '../../../../data/list/listView.js';
import { spacing } from '../../../../theme/tokens.js';
import { NoMatches } from '../../ListStatus.jsx';
import { usePeriodState } from '../usePeriodState.js';
import { ViewScroll } from '../ViewScroll.jsx';
import { BarsCard } from './BarsCard.jsx';
import { ComparisonCard } from './ComparisonCard.jsx';
import { SportShares } from './SportShares.jsx';

const CHART_HEIGHTS = { narrow: 116, wide: 240 };

export function TotalsView() {
  const { t } = useTranslation('views');
  const { filter, setView } = useListView();
  const { totalsUnit: unit, totalsField: field } = useSelector(listViewSlice.selectSlice);
  const [date, setDate] = usePeriodState(filter);
  const query = useGetTotalsQuery({ filter, unit, date });

  function changeUnit(totalsUnit) {
    setDate(null);
    setView({ totalsUnit });
  }

  function renderTotals(totals, { isWide, width }) {
    const cardProps = {
      field,
      today: totals.today,
      height: CHART_HEIGHTS[isWide ? 'wide' : 'narrow'],
      style: [styles.card, isWide && styles.column],
    };
    return (
      <>
        <View style={[styles.controls, isWide && styles.wideControls]}>
          <View style={styles.control}>
            <SegmentedControl
              label={t('totals.unit')}
              options={PERIOD_UNITS.map(value => ({ value, label: t(`totals.units.${value}`) }))}
              value={unit}
              onChange={changeUnit}
            />
          </View>
          <View style={styles.control}>
            <SegmentedControl
              label={t('totals.field')}
              options={TOTALS_FIELDS.map(value => ({ value, label: t(`totals.fields.${value}`) }))}
              value={field}
              onChange={totalsField => setView({ totalsField })}
            />
          </View>
        </View>
        <View style={[styles.cards, isWide && styles.row]}>
          <BarsCard {...cardProps} totals={totals} onSelect={setDate} />
          <ComparisonCard {...cardProps} comparison={totals.comparison} />
        </View>
        <SportShares groups={totals.groups} field={field} viewWidth={width} />
      </>
    );
  }

  return (
    <ViewScroll>
      {layout => (
        <QueryView query={query} isEmpty={totals => totals === null} empty={<NoMatches />}>
          {totals => renderTotals(totals, layout)}
        </QueryView>
      )}
    </ViewScroll>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xxs,
  },
  wideControls: { maxWidth: 520 },
  control: { flexGrow: 1 },
  cards: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  card: { gap: 0, paddingTop: 0, paddingBottom: spacing.xxs },
});
