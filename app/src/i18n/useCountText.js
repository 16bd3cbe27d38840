import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from './useFormatter.js';

/** Returns `getCountText(key, count)` for plural strings whose `countText` groups its digits. */
export function useCountText(namespace) {
  const { t } = useTranslation(namespace);
  const { formatNumber } = useFormatter();
  return useCallback(
    (key, count) => t(key, { count, countText: formatNumber(count) }),
    [formatNumber, t],
  );
}
