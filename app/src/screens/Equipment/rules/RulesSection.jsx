import { listConditionNames } from '@lapwing/shared/equipment/equipmentRules.js';
import { isExclusive, isSpare } from '@lapwing/shared/equipment/equipmentTypes.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SPORT_ICONS } from '../../../components/activity/SportIcon.jsx';
import { Footnote } from '../../../components/content/Footnote.jsx';
import { ListCard, ListRow } from '../../../components/content/ListRow.jsx';
import { SectionLabel } from '../../../components/layout/SectionLabel.jsx';
import { useEntitlement } from '../../../data/subscription/subscriptionApi.js';
import { CONDITION_ICONS, useConditionText } from './useConditionText.js';

/** The rules of `item`. A part that has none is offered none, since it follows its bike. */
export function RulesSection({ item }) {
  const { t } = useTranslation('equipment');
  const navigation = useNavigation();
  const { canEdit } = useEntitlement();
  const describeCondition = useConditionText();
  const { rules } = item;
  const isPart = !isExclusive(item) && (item.parentId !== null || isSpare(item));
  if (item.retired || (rules.length === 0 && (isPart || !canEdit))) return null;

  function renderRule(rule, index) {
    const names = listConditionNames(rule);
    const lastName = names.at(-1);
    const isDefault = rule.sport && ['sport', 'isIndoor'].includes(lastName);
    return (
      <ListRow
        key={index}
        icon={isDefault ? SPORT_ICONS[rule.sport] : CONDITION_ICONS[lastName]}
        title={names.map(name => describeCondition(name, rule[name])).join(' · ')}
      />
    );
  }

  return (
    <>
      <SectionLabel
        title={t('rules.title')}
        actionLabel={canEdit && t(rules.length > 0 ? 'rules.edit' : 'rules.add')}
        onActionPress={() => navigation.navigate('EquipmentRules', { equipmentId: item.id })}
      />
      {rules.length > 0 ? (
        <ListCard>{rules.map(renderRule)}</ListCard>
      ) : (
        <Footnote message={t('rules.empty')} />
      )}
    </>
  );
}
