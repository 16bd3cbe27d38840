import { DEFAULT_FILTER } from '@lapwing/shared/list/listQuery.js';
import { sumTotals } from '@lapwing/shared/list/sumTotals.js';
import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../../components/content/Card.jsx';
import { Text } from '../../../../components/content/Text.jsx';
import { Button } from '../../../../components/controls/Button.jsx';
import { SectionLabel } from '../../../../components/layout/SectionLabel.jsx';
import { useListView, useOnlySport } from '../../../../data/list/listView.js';
import { useFormatter } from '../../../../i18n/useFormatter.js';
import { ActivityRows, useRowLimit } from '../ActivityRows.jsx';
import { useActivityCountText } from '../useActivityCountText.js';

export function DayActivities({ day: { date, rows }, today }) {
  const { t } = useTranslation('views');
  const navigation = useNavigation();
  const { formatDate, formatQuantity, formatShortDuration } = useFormatter();
  const getCountText = useActivityCountText();
  const isFiltered = !isEqual(useListView().filter, DEFAULT_FILTER);
  const [limit, raiseLimit] = useRowLimit();
  const { count, distanceM, durationS } = sumTotals(rows);
  const sport = useOnlySport();
  const totalTexts = [
    getCountText(count),
    distanceM > 0 && formatQuantity('distance', distanceM, { sport }),
    formatShortDuration(durationS),
  ];
  const title = formatDate(date, { style: 'weekdayDayMonth' });
  return (
    <>
      <SectionLabel
        title={title}
        caption={count > 0 && totalTexts.filter(Boolean).join(' · ')}
        style={styles.label}
      />
      {count > 0 ? (
        <ActivityRows
          showsTime
          rows={rows.slice(0, limit)}
          hasMore={count > limit}
          onMorePress={raiseLimit}
        />
      ) : (
        <Card>
          <Text color="textSecondary" align="center">
            {t(isFiltered ? 'calendar.emptyFilteredDay' : 'calendar.emptyDay')}
          </Text>
          {date <= today && (
            <Button
              isCompact
              variant="tonal"
              icon="pencil-outline"
              label={t('list:add.ManualEntry')}
              onPress={() => navigation.navigate('ManualEntry', { date })}
            />
          )}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ label: { minHeight: 36, marginTop: 0, marginBottom: 0 } });
