import { Badge } from '@lapwing/app/src/components/content/Badge.jsx';
import { IconTile } from '@lapwing/app/src/components/content/IconTile.jsx';
import { ListCard, ListRow } from '@lapwing/app/src/components/content/ListRow.jsx';
import { Button } from '@lapwing/app/src/components/controls/Button.jsx';
import { TextButton } from '@lapwing/app/src/components/controls/TextButton.jsx';
import { showErrorToast, showToast } from '@lapwing/app/src/components/overlay/Toast.jsx';
import { ErrorNotice } from '@lapwing/app/src/components/status/ErrorNotice.jsx';
import { Notice } from '@lapwing/app/src/components/status/Notice.jsx';
import { QueryView } from '@lapwing/app/src/components/status/QueryView.jsx';
import {
  useAllowDeviceMutation,
  useListFileSourcesQuery,
  useRemoveFileSourceMutation,
} from '@lapwing/app/src/data/connections/connectionsApi.js';
import { getErrorText } from '@lapwing/app/src/i18n/getErrorText.js';
import { spacing } from '@lapwing/app/src/theme/tokens.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ACTION_WIDTH } from './CardSection.jsx';
import { useConnectionTexts } from './ImportStatus.jsx';

const ICONS = { device: 'watch', directory: 'folder-outline' };

function NewDeviceRow({ source: { id, name } }) {
  const { t } = useTranslation('connections');
  const [allowDevice] = useAllowDeviceMutation();
  return (
    <ListRow
      style={styles.row}
      leading={<IconTile icon={ICONS.device} />}
      title={name}
      caption={t('sources.notAllowed')}
      trailing={
        <Button
          isCompact
          variant="tonal"
          style={styles.button}
          label={t('sources.allow')}
          aria-label={t('sources.allowNamed', { name })}
          onPress={() => allowDevice(id).unwrap().catch(showErrorToast)}
        />
      }
    />
  );
}

function SourceBadge({ source: { kind, isPresent, pendingCount } }) {
  const { t } = useTranslation('connections');
  if (!isPresent) return <Badge label={t('sources.absent', { context: kind })} />;
  if (!pendingCount)
    return <Badge tone="success" label={t('sources.present', { context: kind })} />;
  return <Badge tone="accent" label={t('sources.pending', { count: pendingCount })} />;
}

function AllowedSourceRow({ source }) {
  const { t, describeLastImport } = useConnectionTexts();
  const [removeFileSource] = useRemoveFileSourceMutation();
  const { id, kind, name, path, lastImport, error, failedCount, failedFiles } = source;

  const removeSource = () =>
    removeFileSource(id)
      .unwrap()
      .then(() => showToast({ message: t('sources.removed', { name }) }), showErrorToast);
  const captionLines = [kind === 'directory' && path, describeLastImport(lastImport)];
  const failureLines = [
    t('sources.failed', { count: failedCount }),
    ...failedFiles.map(file =>
      t('sources.failedFile', { path: file.path, reason: getErrorText(file.error) }),
    ),
  ];
  return (
    <View role="group" aria-label={name}>
      <ListRow
        style={styles.row}
        leading={<IconTile icon={ICONS[kind]} />}
        title={name}
        caption={captionLines.filter(Boolean).join('\n')}
        trailing={
          <View style={styles.actions}>
            <View>
              <SourceBadge source={source} />
            </View>
            <TextButton
              label={t('sources.remove')}
              aria-label={t('sources.removeNamed', { name })}
              color="dangerText"
              onPress={removeSource}
            />
          </View>
        }
      />
      <ErrorNotice error={error} style={styles.notice} />
      {failedCount > 0 && (
        <Notice tone="warning" message={failureLines.join('\n')} style={styles.notice} />
      )}
    </View>
  );
}

function SourceRows({ kind, sources }) {
  const { t } = useTranslation('connections');
  if (sources.length === 0) {
    return (
      <ListRow
        style={styles.row}
        leading={<IconTile icon={ICONS[kind]} color="textSecondary" />}
        title={t('sources.emptyTitle', { context: kind })}
        caption={t('sources.emptyMessage', { context: kind })}
      />
    );
  }
  return sources.map(source => {
    const Row = source.isAllowed ? AllowedSourceRow : NewDeviceRow;
    return <Row key={source.id} source={source} />;
  });
}

/** The sources of one `kind`: "device" or "directory". */
export function FileSourceList({ kind }) {
  return (
    <QueryView query={useListFileSourcesQuery()}>
      {sources => (
        <ListCard>
          <SourceRows kind={kind} sources={sources.filter(source => source.kind === kind)} />
        </ListCard>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xxs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  button: { width: ACTION_WIDTH },
  notice: { marginBottom: spacing.md },
});
