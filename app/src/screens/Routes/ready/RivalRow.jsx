import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Badge } from '../../../components/content/Badge.jsx';
import { IconTile } from '../../../components/content/IconTile.jsx';
import { ListRow } from '../../../components/content/ListRow.jsx';
import { OptionSheet } from '../../../components/overlay/OptionSheet.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { chooseRival } from '../../../data/routes/routeChoiceSlice.js';
import { useListRouteAttemptsQuery } from '../../../data/routes/routesApi.js';
import { useFormatter } from '../../../i18n/useFormatter.js';

/** The attempt to race, on a route that has any. */
export function RivalRow({ source, sport, rival }) {
  const { t } = useTranslation('routes');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { formatDate, formatDuration } = useFormatter();
  const sheet = useOverlay();
  const { attemptCount, attempts } =
    useListRouteAttemptsQuery({ ...source, sport }).currentData ?? {};
  if (!attemptCount) return null;

  const leading = <IconTile icon="trophy" color="warningText" />;
  if (attempts.length === 0) {
    return (
      <ListRow
        leading={leading}
        title={t('race.lockedTitle')}
        caption={t('race.locked')}
        trailing={<Badge tone="accent" label={t('race.pro')} />}
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }
  const [best, ...others] = attempts;
  const options = [
    { value: 'none', label: t('race.nobody') },
    {
      value: 'best',
      label: t('race.best'),
      caption: `${formatDuration(best.durationS)} · ${formatDate(best.localDate)}`,
    },
    ...others.map(({ id, localDate, durationS }) => ({
      value: id,
      label: formatDate(localDate),
      caption: formatDuration(durationS),
    })),
  ];
  const { value, label, caption } = options.find(option => option.value === rival) ?? options[1];
  return (
    <>
      <ListRow
        leading={leading}
        title={t('race.title')}
        caption={caption ? `${label} · ${caption}` : label}
        onPress={sheet.open}
      />
      <OptionSheet
        isVisible={sheet.isVisible}
        title={t('race.title')}
        options={options}
        value={value}
        onSelect={nextRival => dispatch(chooseRival(nextRival))}
        onClose={sheet.close}
      />
    </>
  );
}
