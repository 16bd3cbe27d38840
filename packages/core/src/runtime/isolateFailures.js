const DEVICE_ERROR_CODES = ['database_error', 'file_error', 'storage_full', 'task_cancelled'];

/** Whether `error` can come from one item's data, unlike a full disk or a failing drive. */
export const isDataError = ({ code, message }) =>
  !DEVICE_ERROR_CODES.includes(code) || /constraint failed|too big/i.test(message);

/**
 * Awaits `operation(items)`, which must be atomic or idempotent. After a data error it repeats that for
 * each half, and awaits `onFailure(item, error)` for each item that fails by itself.
 */
export async function isolateFailures(items, operation, onFailure) {
  if (items.length === 0) return;
  try {
    await operation(items);
  } catch (error) {
    if (!isDataError(error)) throw error;
    if (items.length === 1) return void (await onFailure?.(items[0], error));
    const middleIndex = items.length >> 1;
    await isolateFailures(items.slice(0, middleIndex), operation, onFailure);
    await isolateFailures(items.slice(middleIndex), operation, onFailure);
  }
}
