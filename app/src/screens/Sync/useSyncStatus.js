import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/dependencies.js';
import { useGetSyncStatusQuery } from '../../data/sync/syncApi.js';
import { getErrorText } from '../../i18n/getErrorText.js';
import { useFormatter } from '../../i18n/useFormatter.js';

const STATE_APPEARANCES = {
  off: { icon: 'sync-off', color: 'textSecondary' },
  waitingForNetwork: { icon: 'wifi-off', color: 'warningText' },
  unpaired: { icon: 'cellphone-link', color: 'accentText' },
  searching: { icon: 'wifi-sync', color: 'accentText' },
  syncing: { icon: 'sync', color: 'accentText' },
  synced: { icon: 'cellphone-check', color: 'successText' },
  error: { icon: 'sync-alert', color: 'dangerText' },
};

/** The status `query`, and once it has data, its `summary` as texts, icon and colour. */
export function useSyncStatus() {
  const { t } = useTranslation('sync');
  const { formatDate, formatNumber } = useFormatter();
  const query = useGetSyncStatusQuery(undefined, { skip: !useServices().sync });
  if (!query.data) return { query };

  const { role, device, state, peers, lastSyncAtMs, progress, errorCode } = query.data;
  const isToday = formatDate(lastSyncAtMs) === formatDate(query.fulfilledTimeStamp);
  const time = formatDate(lastSyncAtMs, { style: isToday ? 'time' : 'date' });
  const options = { context: role, name: peers[0]?.name, deviceName: device.name, time };
  const progressText =
    state === 'syncing' &&
    progress &&
    t('progress', {
      completedCount: formatNumber(progress.completedCount),
      totalCount: formatNumber(progress.totalCount),
    });
  const summary = {
    ...STATE_APPEARANCES[state],
    state,
    label: t(`stateLabels.${state}`, options),
    title: t(`stateTitles.${state}`, options),
    caption:
      state === 'synced' ? t(isToday ? 'lastSyncToday' : 'lastSyncEarlier', options) : progressText,
    message:
      state === 'error' ? getErrorText({ code: errorCode }) : t(`stateMessages.${state}`, options),
    fraction: progressText ? progress.completedCount / Math.max(1, progress.totalCount) : null,
  };
  return { query, summary };
}
