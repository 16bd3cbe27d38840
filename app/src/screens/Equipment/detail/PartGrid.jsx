import { getPartGroup, PART_GROUPS } from '@lapwing/shared/equipment/equipmentTypes.js';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/content/Card.jsx';
import { Footnote } from '../../../components/content/Footnote.jsx';
import { Icon } from '../../../components/content/Icon.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { SectionLabel } from '../../../components/layout/SectionLabel.jsx';
import { useIsNarrow } from '../../../components/layout/useIsNarrow.js';
import { createStyles } from '../../../theme/createStyles.js';
import { useWearText } from '../useWearText.js';
import { STATUS_ICONS, STATUS_TONES, WearBar } from '../WearIndicators.jsx';

function PartTile({ part, onPress }) {
  const { t } = useTranslation('equipment');
  const styles = useStyles();
  const { formatRemaining, formatUsage } = useWearText();
  const { name, status, wear } = part;
  const isServiceDue = part.reminders.some(reminder => reminder.status === 'replace');
  const statusColor = `${STATUS_TONES[status]}Text`;
  return (
    <Card onPress={onPress} style={[styles.tile, styles[status]]}>
      <View style={styles.tileHeader}>
        <Text variant="small" weight="bold" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        {status !== 'fine' && <Icon name={STATUS_ICONS[status]} size={16} color={statusColor} />}
      </View>
      {wear && (
        <Text variant="title">
          {wear.percent}
          <Text variant="caption" color="textSecondary">
            {t('bike.percentWorn')}
          </Text>
        </Text>
      )}
      <WearBar task={part} height={4} />
      {status === 'replace' || isServiceDue ? (
        <Text variant="caption" weight="bold" color="dangerText">
          {t(status === 'replace' ? 'status.replace' : 'serviceStatus.replace')}
        </Text>
      ) : (
        <Text variant="caption" color="textSecondary">
          {wear ? formatRemaining(part) : formatUsage(part)}
        </Text>
      )}
    </Card>
  );
}

/** The parts of a bike by group. Without `onAddPart`, none can be added. */
export function PartGrid({ parts, onPartPress, onAddPart }) {
  const { t } = useTranslation('equipment');
  const styles = useStyles();
  const cellStyle = useIsNarrow() ? styles.halfCell : styles.thirdCell;
  const addProps = { actionLabel: onAddPart && t('bike.addPart'), onActionPress: onAddPart };
  if (parts.length === 0) {
    return (
      <>
        <SectionLabel title={t('bike.parts')} {...addProps} />
        <Footnote message={t('bike.noParts')} />
      </>
    );
  }
  const listGroupParts = group => parts.filter(part => getPartGroup(part) === group);
  return PART_GROUPS.filter(group => listGroupParts(group).length > 0).map((group, index) => (
    <Fragment key={group}>
      <SectionLabel title={t(`partGroups.${group}`)} {...(index === 0 && addProps)} />
      <View style={styles.grid}>
        {listGroupParts(group).map(part => (
          <View key={part.id} style={cellStyle}>
            <PartTile part={part} onPress={() => onPartPress(part)} />
          </View>
        ))}
      </View>
    </Fragment>
  ));
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
  halfCell: { width: '50%', padding: spacing.xxs },
  thirdCell: { width: '33.33%', padding: spacing.xxs },
  tile: { flexGrow: 1, gap: spacing.xxs, padding: 10, borderRadius: radii.input },
  warning: { borderColor: colors.warning },
  replace: { borderColor: colors.danger },
  tileHeader: { flexGrow: 1, flexDirection: 'row', gap: spacing.xxs },
  name: { flex: 1 },
}));
