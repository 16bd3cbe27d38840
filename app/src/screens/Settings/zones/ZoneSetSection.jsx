import { getZoneSetName, isEmptyTimeline } from '@lapwing/shared/athlete/profileHistory.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Dot } from '../../../components/content/Dot.jsx';
import { ListCard, ListRow } from '../../../components/content/ListRow.jsx';
import { SectionLabel } from '../../../components/layout/SectionLabel.jsx';
import { useUndoableChange } from '../../../components/overlay/useUndoToast.js';
import { Notice } from '../../../components/status/Notice.jsx';
import { useGetProfileHistoryQuery } from '../../../data/settings/athleteApi.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { useTheme } from '../../../theme/ThemeProvider.jsx';
import { HistoryRow } from '../history/HistoryRow.jsx';
import { describeZoneSet } from './describeZoneSet.js';

function ResetRow({ sport, metric }) {
  const { t } = useTranslation('settings');
  const { applyChange } = useUndoableChange();
  return (
    <ListRow
      isDestructive
      title={t('zones.reset')}
      onPress={() => applyChange(t('zones.wasReset'), 'athlete.resetZoneSet', { sport, metric })}
    />
  );
}

export function ZoneSetSection({ zoneSet }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { sport, metric, isCustom } = zoneSet;
  const { metricName, ranges } = describeZoneSet(zoneSet, useFormatter());
  const title = t(`zones.metrics.${metricName}.title`);
  const name = getZoneSetName(zoneSet);
  const timeline = useGetProfileHistoryQuery().data?.[name];
  const historyRow = timeline && !isEmptyTimeline(timeline) && <HistoryRow name={name} />;
  return (
    <>
      <SectionLabel
        title={title}
        caption={ranges && t(isCustom ? 'zones.custom' : 'zones.fromProfile')}
        actionLabel={t('actions.edit')}
        actionAccessibilityLabel={t('zones.edit', { title })}
        onActionPress={() => navigation.navigate('ZoneEditor', { sport, metric })}
      />
      {ranges ? (
        <ListCard role="group" aria-label={title}>
          {ranges.map((range, index) => (
            <ListRow
              key={index}
              accessible
              leading={<Dot color={colors.zones[index]} size={12} />}
              title={t('zones.name', { number: index + 1, name: t(`zoneNames.${index}`) })}
              value={t(range.to ? 'zones.range' : `zones.metrics.${metricName}.openRange`, range)}
            />
          ))}
          {historyRow}
          {isCustom && <ResetRow sport={sport} metric={metric} />}
        </ListCard>
      ) : (
        <>
          <Notice tone="neutral" message={t(`zones.metrics.${metricName}.empty`)} />
          {historyRow && <ListCard>{historyRow}</ListCard>}
        </>
      )}
    </>
  );
}
