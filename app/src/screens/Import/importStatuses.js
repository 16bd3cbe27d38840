/** In the order of the summary sentence. */
export const IMPORT_STATUSES = ['imported', 'skipped', 'failed'];

export const STATUS_TONES = { imported: 'success', skipped: 'warning', failed: 'danger' };

/** Whether a result line's activity or workout lacks a part of what its file holds. */
export const isPartial = ({ reason }) =>
  ['truncated', 'totals_only', 'incomplete_row', 'too_many_series', 'simplified_steps'].includes(
    reason,
  );

export const getStatusCount = (counts, status) => counts[`${status}Count`] ?? 0;

export const formatCount = (counts, status, t) =>
  t(`counts.${status}`, { count: getStatusCount(counts, status) });

/** Returns "2 imported, 1 skipped (duplicates), 0 failed". */
export const formatCounts = (counts, t) =>
  IMPORT_STATUSES.map(status => formatCount(counts, status, t)).join(t('counts.separator'));
