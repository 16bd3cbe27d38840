const MAX_LISTED_NAME_COUNT = 4;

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
