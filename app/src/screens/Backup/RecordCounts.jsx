import { sumBy } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { useFormatter } from '../../i18n/useFormatter.js';

export const RECORD_GROUPS = [
  { name: 'activities', icon: 'format-list-bulleted', tableNames: ['activities', 'sources'] },
  { name: 'equipment', icon: 'shoe-sneaker', tableNames: ['equipment'] },
  {
    name: 'equipmentHistory',
    icon: 'history',
    tableNames: ['equipment_mounts', 'equipment_reminders', 'equipment_service_log'],
  },
  { name: 'segments', icon: 'flag-checkered', tableNames: ['segments'] },
  { name: 'workouts', icon: 'timer-outline', tableNames: ['workouts'] },
  { name: 'routes', icon: 'map-marker-path', tableNames: ['routes'] },
  { name: 'health', icon: 'heart-pulse', tableNames: ['health_samples'] },
  { name: 'profile', icon: 'chart-bar', tableNames: ['athlete_profiles', 'zone_sets'] },
  { name: 'savedViews', icon: 'bookmark-outline', tableNames: ['saved_views'] },
];

/** `countsByTable` holds a number of records for each table name. Activities are always listed. */
export function RecordCounts({ countsByTable }) {
  const { t } = useTranslation('backup');
  const { formatNumber } = useFormatter();
  return (
    <ListCard>
      {RECORD_GROUPS.map(({ name, icon, tableNames }) => {
        const count = sumBy(tableNames, tableName => countsByTable[tableName] ?? 0);
        if (count === 0 && name !== 'activities') return null;
        return (
          <ListRow
            key={name}
            accessible
            icon={icon}
            title={t(`counts.${name}`)}
            value={formatNumber(count)}
          />
        );
      })}
    </ListCard>
  );
}
