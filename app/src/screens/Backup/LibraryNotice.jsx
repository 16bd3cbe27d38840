import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '../../components/status/Notice.jsx';
import {
  useDismissCopyNoticeMutation,
  useGetCopyNoticeQuery,
} from '../../data/backup/backupApi.js';
import { useRecoveryStatusQuery } from '../../data/recovery/recoveryApi.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { spacing } from '../../theme/tokens.js';
import { useBackupExportWithToast } from './useBackupExportWithToast.js';

/** Shows `fallback` while the library is in order. */
export function RecoveryNotice({ style, fallback = null }) {
  const { t } = useTranslation('recovery');
  const { navigate } = useNavigation();
  const state = useRecoveryStatusQuery().data?.state ?? 'ok';
  if (state === 'ok') return fallback;
  return (
    <Notice
      tone="danger"
      message={t(`${state}.notice`)}
      actionLabel={t('open')}
      onActionPress={() => navigate('Recovery', undefined, { pop: true })}
      style={style}
    />
  );
}

function CopyNotice({ sinceMs }) {
  const { t } = useTranslation('backup');
  const { formatDate } = useFormatter();
  const { navigate } = useNavigation();
  const [dismissNotice] = useDismissCopyNoticeMutation();
  const { isRunning, exportBackup } = useBackupExportWithToast();

  function startBackup() {
    if (!isRunning) exportBackup();
    navigate('ExportData');
  }

  return (
    <Notice
      tone="warning"
      icon="shield-alert-outline"
      message={t('copyNotice.message', { date: formatDate(sinceMs) })}
      actionLabel={t('copyNotice.action')}
      onActionPress={startBackup}
      dismissLabel={t('copyNotice.dismiss')}
      onDismiss={() => dismissNotice()}
      style={styles.notice}
    />
  );
}

/** Above the activity list: that the library is damaged, or else that it needs a second copy. */
export const LibraryNotice = memo(function LibraryNotice() {
  const { data: copyNotice } = useGetCopyNoticeQuery();
  return (
    <RecoveryNotice style={styles.notice} fallback={copyNotice && <CopyNotice {...copyNotice} />} />
  );
});

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
