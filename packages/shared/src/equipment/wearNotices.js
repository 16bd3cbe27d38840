import { listActiveBikes } from './maintenance.js';

const MAX_LISTED_NAME_COUNT = 4;

/** A part's name, with what holds it unless that is the only bike. */
export function getNoticeName({ name, holderIds }, items) {
  const holderNames = holderIds
    .map(holderId => items.find(({ id }) => id === holderId))
    .filter(({ type }) => type !== 'bike' || listActiveBikes(items).length > 1)
    .slice(0, 2)
    .map(holder => holder.name);
  return holderNames.length > 0 ? `${name} (${holderNames.join(', ')})` : name;
}

/** One message for `notices`: the i18next key of its `title` and `body`, and their values. */
export function describeWearNotices(notices) {
  if (notices.length === 1) {
    return { messageKey: `equipment:notices.${notices[0].kind}`, values: notices[0] };
  }
  const names = notices.map(notice => notice.reminderName ?? notice.name);
  const suffix = names.length > MAX_LISTED_NAME_COUNT ? '…' : '';
  return {
    messageKey: 'equipment:notices.summary',
    values: {
      count: names.length,
      names: names.slice(0, MAX_LISTED_NAME_COUNT).join(', ') + suffix,
    },
  };
}
