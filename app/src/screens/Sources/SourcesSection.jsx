import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/content/Badge.jsx';
import { IconTile } from '../../components/content/IconTile.jsx';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { IconButton } from '../../components/controls/IconButton.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { useIsNarrow } from '../../components/layout/useIsNarrow.js';
import { useUndoableChange } from '../../components/overlay/useUndoToast.js';
import { preventWrapping } from '../../i18n/numberFormat.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { spacing } from '../../theme/tokens.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { useSourceNames } from './useSourceNames.js';

const SOURCE_ICONS = { recorded: 'cellphone', health: 'watch', manual: 'pencil-outline' };

function SourceRow({ source, sport, name, partNames, onSeparate }) {
  const { t } = useTranslation('sources');
  const { formatDate, formatDuration, formatQuantity } = useFormatter();
  const { colors } = useTheme();
  const isStacked = useIsNarrow() && partNames.length > 0;
  const { startTimeMs, utcOffsetS, distanceM, durationS, deviceName } = source;
  const caption = [
    t('started', { time: formatDate(startTimeMs, { style: 'time', utcOffsetS }) }),
    distanceM > 0 ? formatQuantity('distance', distanceM, { sport }) : formatDuration(durationS),
  ]
    .map(preventWrapping)
    .join(' · ');
  return (
    <ListRow
      leading={
        <IconTile
          icon={SOURCE_ICONS[source.source] ?? 'file-outline'}
          color={source.source === 'health' ? colors.metrics.power : undefined}
        />
      }
      title={name}
      caption={[caption, deviceName].filter(Boolean).join('\n')}
      trailing={
        <View style={[styles.parts, isStacked && styles.stackedParts]}>
          {partNames.map(partName => (
            <Badge key={partName} tone="accent" label={t(`badges.${partName}`)} />
          ))}
          {onSeparate && (
            <IconButton
              icon="call-split"
              variant="tonal"
              label={t('separateNamed', { name })}
              onPress={onSeparate}
            />
          )}
        </View>
      }
    />
  );
}

/** Two sources are separated by one action, and more of them one by one. */
export function SourcesSection({ activity, sources, choices }) {
  const { t } = useTranslation('sources');
  const namesById = useSourceNames(sources);
  const { applyChange } = useUndoableChange();
  const separateSource = sourceId =>
    applyChange(t('separated'), 'sources.separateSources', activity.id, sourceId);
  const isPair = sources.length === 2;
  return (
    <>
      <SectionLabel
        title={isPair ? t('headingTwice') : t('heading', { count: sources.length })}
        actionLabel={isPair && t('separate')}
        onActionPress={() => separateSource(sources[1].id)}
      />
      <ListCard>
        {sources.map(source => (
          <SourceRow
            key={source.id}
            source={source}
            sport={activity.sport}
            name={namesById.get(source.id).name}
            partNames={choices
              .filter(({ sourceId }) => sourceId === source.id)
              .map(({ name }) => name)}
            onSeparate={sources.length > 2 ? () => separateSource(source.id) : undefined}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  parts: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.xs,
  },
  stackedParts: { width: '100%', paddingTop: 0, paddingBottom: spacing.md },
});
