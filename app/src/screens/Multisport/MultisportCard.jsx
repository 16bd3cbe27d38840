import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { useGetMultisportQuery } from '../../data/list/listApi.js';
import { useFormatter } from '../../i18n/useFormatter.js';

/** Leads from a leg to the whole event. Empty for any other activity. */
export function MultisportCard({ activity }) {
  const { t } = useTranslation('views');
  const navigation = useNavigation();
  const { formatDuration } = useFormatter();
  const multisportKey = activity.multisport?.key ?? activity.id;
  const { currentData: event } = useGetMultisportQuery(multisportKey);
  if (!(event?.legs.length > 1)) return null;
  const number = event.legs.findIndex(({ id }) => id === activity.id) + 1;
  return (
    <ListCard>
      <ListRow
        icon="link-variant"
        iconColor="accentText"
        title={t(`multisport.kinds.${event.kind}`)}
        caption={t('multisport.leg', { number, count: event.legs.length })}
        value={formatDuration(event.overallTimeS)}
        onPress={() => navigation.navigate('Multisport', { multisportKey }, { pop: true })}
      />
    </ListCard>
  );
}
