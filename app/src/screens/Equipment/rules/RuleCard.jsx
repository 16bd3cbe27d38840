import { CONDITION_NAMES, listConditionNames } from '@lapwing/shared/equipment/equipmentRules.js';
import { omit } from 'es-toolkit/object';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/content/Card.jsx';
import { Icon } from '../../../components/content/Icon.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { Chip, ChipRow } from '../../../components/controls/Chip.jsx';
import { IconButton } from '../../../components/controls/IconButton.jsx';
import { Touchable } from '../../../components/controls/Touchable.jsx';
import { SpreadRow } from '../../../components/layout/SpreadRow.jsx';
import { createStyles } from '../../../theme/createStyles.js';
import { ConditionSheet, listSubSports } from './ConditionSheet.jsx';
import { CONDITION_ICONS, useConditionText } from './useConditionText.js';

function ConditionTiles({ names, onPress }) {
  const { t } = useTranslation('equipment');
  const styles = useStyles();
  return (
    <View style={styles.picker}>
      <Text variant="caption" color="textSecondary">
        {t('rules.addCondition')}
      </Text>
      <View style={styles.tiles}>
        {names.map(name => (
          <Touchable
            key={name}
            onPress={() => onPress(name)}
            style={[styles.tile, names.length === 4 && styles.quarterTile]}
          >
            <Icon name={CONDITION_ICONS[name]} />
            <Text variant="caption" weight="bold" align="center" maxFontSizeMultiplier={1.4}>
              {t(`rules.conditions.${name}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

/** One rule of `item`. While `isOpen`, it offers the conditions that it does not have yet. */
export function RuleCard({ item, rule, number, matchCount, isOpen, onOpen, onChange }) {
  const { t } = useTranslation('equipment');
  const styles = useStyles();
  const describeCondition = useConditionText();
  const [chosenName, setChosenName] = useState(null);
  const names = listConditionNames(rule);
  const unusedNames = CONDITION_NAMES.filter(
    name => !names.includes(name) && (name !== 'subSport' || listSubSports(item, rule).length > 0),
  );

  function addCondition(value) {
    const nextRule = { ...rule, [chosenName]: value };
    const keepsSubSport = listSubSports(item, nextRule).includes(nextRule.subSport);
    setChosenName(null);
    onChange(keepsSubSport ? nextRule : omit(nextRule, ['subSport']));
  }

  function renderCondition(name, index) {
    const text = t('rules.condition', {
      name: t(`rules.conditions.${name}`),
      value: describeCondition(name, rule[name]),
    });
    return (
      <Fragment key={name}>
        {index > 0 && (
          <Text variant="small" color="textSecondary">
            {t('rules.and')}
          </Text>
        )}
        <Chip
          isSelected
          label={text}
          aria-label={t('rules.removeCondition', { text })}
          trailingIcon="close"
          onPress={() => onChange(omit(rule, [name]))}
        />
      </Fragment>
    );
  }

  const title = t('rules.number', { number });
  return (
    <Card role="group" aria-label={title} style={[styles.card, isOpen && styles.openCard]}>
      <SpreadRow>
        <Text variant="label" color="textSecondary">
          {title}
        </Text>
        <Text variant="caption" weight="semiBold" color="textSecondary">
          {matchCount === undefined ? ' ' : t('activityCount', { count: matchCount })}
        </Text>
      </SpreadRow>
      <ChipRow style={styles.conditions}>
        {names.map(renderCondition)}
        {!isOpen && unusedNames.length > 0 && (
          <IconButton icon="plus" size={32} label={t('rules.addCondition')} onPress={onOpen} />
        )}
      </ChipRow>
      {isOpen && unusedNames.length > 0 && (
        <ConditionTiles names={unusedNames} onPress={setChosenName} />
      )}
      {chosenName && (
        <ConditionSheet
          item={item}
          rule={rule}
          name={chosenName}
          onSelect={addCondition}
          onClose={() => setChosenName(null)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { gap: 2, paddingTop: spacing.md, paddingBottom: spacing.sm },
  openCard: { borderColor: colors.accentText },
  conditions: { alignItems: 'center', marginRight: -spacing.md },
  picker: {
    gap: spacing.sm,
    marginTop: spacing.xxs,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
  },
  quarterTile: { flexBasis: '22%' },
}));
