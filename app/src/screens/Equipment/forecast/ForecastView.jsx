import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/content/Card.jsx';
import { Footnote } from '../../../components/content/Footnote.jsx';
import { Icon } from '../../../components/content/Icon.jsx';
import { ListCard, ListRow } from '../../../components/content/ListRow.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { SectionLabel } from '../../../components/layout/SectionLabel.jsx';
import { SpreadRow } from '../../../components/layout/SpreadRow.jsx';
import { QueryView } from '../../../components/status/QueryView.jsx';
import { useGetForecastQuery } from '../../../data/equipment/equipmentApi.js';
import { useIsNarrow } from '../../../components/layout/useIsNarrow.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { DarkThemeProvider } from '../../../theme/ThemeProvider.jsx';
import { spacing } from '../../../theme/tokens.js';
import { ItemCard } from '../EquipmentCard.jsx';
import { EquipmentIcon } from '../EquipmentIcon.jsx';
import { useLocationText, useWearText } from '../equipmentTexts.js';
import { ForecastBar, ForecastLegend } from './ForecastBar.jsx';

function TotalsCard({ forecast: { replacements, cost, unpricedCount } }) {
  const { t } = useTranslation('equipment');
  const { formatPrice } = useFormatter();
  const isNarrow = useIsNarrow();
  const count = replacements.length;
  return (
    <DarkThemeProvider>
      <Card style={styles.totals}>
        <SpreadRow>
          <View accessible>
            <Text variant="label" color="textSecondary">
              {t('forecast.pastLimit')}
            </Text>
            <Text variant="headline">
              {count}
              <Text variant="small" color="textSecondary">
                {` ${t('forecast.itemUnit', { count })}`}
              </Text>
            </Text>
          </View>
          <View accessible>
            <Text variant="label" color="textSecondary">
              {t('forecast.cost')}
            </Text>
            <Text variant="headline" align={isNarrow ? 'left' : 'right'}>
              {formatPrice(count > 0 && unpricedCount === count ? null : cost)}
            </Text>
          </View>
        </SpreadRow>
        {unpricedCount > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('forecast.unpriced', { count: unpricedCount })}
          </Text>
        )}
      </Card>
    </DarkThemeProvider>
  );
}

function ReplacementCard({ task: { item, gauge, status, limitAtMs, replacementCount, cost } }) {
  const { t } = useTranslation('equipment');
  const { formatAmount, formatAmountParts, formatDay, formatLimit } = useWearText();
  const { formatPrice } = useFormatter();
  const describeLocation = useLocationText();
  const captionParts = [
    describeLocation(item) || t(`types.${item.type}`),
    t('forecast.now', { amount: formatAmount(gauge.measure, gauge.used, { isWhole: true }) }),
    replacementCount > 1 && t('forecast.replacementCount', { count: replacementCount }),
  ];
  return (
    <ItemCard
      item={item}
      captionParts={captionParts}
      trailing={
        <Text
          {...(cost === null ? { variant: 'small', color: 'textSecondary' } : { weight: 'bold' })}
        >
          {cost === null ? t('forecast.noPrice') : formatPrice(cost)}
        </Text>
      }
    >
      <View style={styles.progress}>
        <ForecastBar gauge={gauge} status={status} />
        <SpreadRow>
          <Text variant="small" color="textSecondary">
            <Text variant="small" weight="bold">
              {`${formatAmountParts(gauge.measure, gauge.projected, { isWhole: true }).value} `}
            </Text>
            {formatLimit(gauge)}
          </Text>
          <Text variant="small" weight="bold" color="dangerText">
            {limitAtMs
              ? t('forecast.limitAround', { date: formatDay(limitAtMs) })
              : t('forecast.alreadyOver')}
          </Text>
        </SpreadRow>
      </View>
    </ItemCard>
  );
}

function TaskRows({ tasks }) {
  const navigation = useNavigation();
  const { formatForecast } = useWearText();
  const describeLocation = useLocationText();
  return tasks.map(task => (
    <ListRow
      key={task.id}
      leading={<EquipmentIcon item={task.item} />}
      title={(task.reminder ?? task.item).name}
      caption={[task.reminder && task.item.name, describeLocation(task.item), formatForecast(task)]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => navigation.navigate('EquipmentDetail', { equipmentId: task.item.id })}
    />
  ));
}

function CollapsedTasks({ tasks, ...rowProps }) {
  const { t } = useTranslation('equipment');
  const [isExpanded, setIsExpanded] = useState(false);
  if (tasks.length === 0) return null;
  return (
    <ListCard>
      <ListRow
        {...rowProps}
        aria-expanded={isExpanded}
        value={t('itemCount', { count: tasks.length })}
        hasChevron={false}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="outline" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <TaskRows tasks={tasks} />}
    </ListCard>
  );
}

/** What will be past its limit or due by the end of `date`. */
export function ForecastView({ date }) {
  const { t } = useTranslation('equipment');
  const values = { date: useWearText().formatShortDate(date) };
  return (
    <QueryView query={useGetForecastQuery(date)}>
      {forecast => (
        <>
          <TotalsCard forecast={forecast} />
          {forecast.replacements.length > 0 && (
            <SpreadRow style={styles.heading}>
              <Text role="heading" aria-level={2} variant="label" color="textSecondary">
                {t('forecast.replaceBy', values)}
              </Text>
              <ForecastLegend />
            </SpreadRow>
          )}
          {forecast.replacements.map(task => (
            <ReplacementCard key={task.id} task={task} />
          ))}
          {forecast.services.length > 0 && (
            <>
              <SectionLabel title={t('forecast.serviceBy', values)} />
              <ListCard>
                <TaskRows tasks={forecast.services} />
              </ListCard>
            </>
          )}
          <CollapsedTasks
            tasks={forecast.fine}
            icon="check-circle"
            iconColor="successText"
            title={t('forecast.fine', values)}
          />
          <CollapsedTasks
            tasks={forecast.unknown}
            icon="help-circle-outline"
            title={t('forecast.unknown')}
          />
          <Footnote message={t('forecast.method')} />
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  totals: { gap: spacing.xxs },
  heading: { marginTop: spacing.xxs, rowGap: spacing.xxs },
  progress: { gap: 2 },
});
