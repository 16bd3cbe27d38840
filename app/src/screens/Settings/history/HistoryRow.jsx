import { listStartDates } from '@lapwing/shared/athlete/timeline.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/content/ListRow.jsx';
import { useGetProfileHistoryQuery } from '../../../data/settings/athleteApi.js';
import { useFormatter } from '../../../i18n/useFormatter.js';

/** Opens the timeline `name`, or without one the whole history, and dates its last change. */
export function HistoryRow({ name, icon }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const history = useGetProfileHistoryQuery().data;
  const lastDate =
    history && listStartDates(name ? [history[name]] : Object.values(history)).at(-1);
  return (
    <ListRow
      icon={icon}
      title={t('history.title')}
      caption={lastDate && t('history.changedOn', { date: formatDate(lastDate) })}
      onPress={() => navigation.navigate('ProfileHistory', { name })}
    />
  );
}
