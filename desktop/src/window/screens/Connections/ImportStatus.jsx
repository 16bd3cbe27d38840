import { Footnote } from '@lapwing/app/src/components/content/Footnote.jsx';
import { Notice } from '@lapwing/app/src/components/status/Notice.jsx';
import { getErrorText } from '@lapwing/app/src/i18n/getErrorText.js';
import { useFormatter } from '@lapwing/app/src/i18n/useFormatter.js';
import { groupBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';

export function useConnectionTexts() {
  const { t } = useTranslation('connections');
  const { formatDate } = useFormatter();
  const formatTime = timeMs => formatDate(timeMs, { style: 'dateTime' });
  return {
    t,
    formatTime,
    describeLastImport: lastImport =>
      lastImport
        ? t('lastImport', { count: lastImport.importedCount, time: formatTime(lastImport.timeMs) })
        : t('noImport'),
  };
}

export function ImportStatus({ service, state }) {
  const { t, formatTime, describeLastImport } = useConnectionTexts();
  const { lastImport, checkedAtMs, nextCheckAtMs, queuedCount, failedCount, error } = service;
  const reason = getErrorText(error);
  const kindErrorsByCode = groupBy(error ? [] : service.kindErrors, ({ code }) => code);
  const summaryParts = [
    describeLastImport(lastImport),
    queuedCount > 0 && t('accounts.queued', { count: queuedCount }),
    checkedAtMs && t('accounts.checked', { time: formatTime(checkedAtMs) }),
  ];
  return (
    <>
      {['expired', 'unlinked'].includes(state) && <Notice tone="danger" message={reason} />}
      {state === 'paused' && (
        <Notice
          tone="warning"
          message={t('accounts.retrying', { reason, time: formatTime(nextCheckAtMs) })}
        />
      )}
      {failedCount > 0 && (
        <Notice
          tone="warning"
          message={t('accounts.failed', {
            count: failedCount,
            reason: getErrorText(service.itemError),
          })}
        />
      )}
      {service.refusedTrackCount > 0 && (
        <Notice
          tone="warning"
          message={t('accounts.refusedTracks', { count: service.refusedTrackCount })}
        />
      )}
      {Object.entries(kindErrorsByCode).map(([code, errors]) => (
        <Notice
          key={code}
          tone="warning"
          message={t(
            code === 'service_forbidden' ? 'accounts.refusedKinds' : 'accounts.failedKinds',
            {
              kinds: errors.map(({ kind }) => t(`accounts.kinds.${kind}`)),
              reason: getErrorText(errors[0]),
            },
          )}
        />
      ))}
      <Footnote icon="history" message={summaryParts.filter(Boolean).join(' · ')} />
    </>
  );
}
