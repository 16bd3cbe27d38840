import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { Button, ButtonRow } from '../../components/controls/Button.jsx';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { spacing } from '../../theme/tokens.js';
import { ImportFileRow, ITEM_KINDS } from './ImportFileRow.jsx';
import { ImportSummaryCard } from './ImportSummaryCard.jsx';
import { buildResultSections, getOutcome } from './summarizeImport.js';
import { useUndoImportDialog } from './useUndoImportDialog.jsx';

const renderFile = ({ item, index, section }) => (
  <ImportFileRow file={item} isFirst={index === 0} isLast={index === section.data.length - 1} />
);

/** Leads to the activities or, if the files held only something else, to that. */
function ViewButton({ files }) {
  const { t } = useTranslation('import');
  const { navigate } = useNavigation();
  const items = files.flatMap(file => file.items ?? []);
  if (items.length === 0 || files.some(({ activities }) => activities.length > 0))
    return (
      <Button
        label={t('result.viewActivities')}
        onPress={() => navigate('Activities', { filter: {} })}
      />
    );
  const [{ kind }] = items;
  const shownItems = items.filter(item => item.kind === kind);
  return (
    <Button
      label={t(`items.${kind}.view`, { count: shownItems.length })}
      onPress={() => navigate(...ITEM_KINDS[kind].getScreen(shownItems))}
    />
  );
}

/**
 * The screen of a finished import. `countText` names what was read, such as "12 files".
 * `retryButton` is offered if all of it failed.
 */
export function ImportResult({
  title,
  result,
  countText,
  undoMessage,
  isUndoing,
  onUndo,
  retryButton,
}) {
  const { t } = useTranslation('import');
  const sections = useMemo(() => buildResultSections(result.files), [result]);
  const { openDialog, dialog } = useUndoImportDialog(onUndo, undoMessage);

  return (
    <Screen
      isScrollable={false}
      header={<NavigationBar isModal title={title} />}
      footer={
        <ButtonRow>
          {Boolean(result.undoId) && (
            <Button
              variant="tonal"
              icon="undo"
              label={t('result.undo')}
              isLoading={isUndoing}
              onPress={openDialog}
            />
          )}
          {retryButton && getOutcome(result) === 'failed' ? (
            retryButton
          ) : (
            <ViewButton files={result.files} />
          )}
        </ButtonRow>
      }
    >
      <SectionList
        tabIndex={0}
        sections={sections}
        renderItem={renderFile}
        renderSectionHeader={({ section: { key, data } }) => (
          <SectionLabel title={t(`sections.${key}`, { count: data.length })} style={styles.label} />
        )}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={<ImportSummaryCard result={result} countText={countText} />}
        contentContainerStyle={styles.content}
      />
      {dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.sm },
  label: { marginTop: 0, marginBottom: 0 },
});
