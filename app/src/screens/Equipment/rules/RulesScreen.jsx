import { listConditionNames } from '@lapwing/shared/equipment/equipmentRules.js';
import { MAX_RULE_COUNT, rulesSchema } from '@lapwing/shared/equipment/equipmentSchemas.js';
import { listHandoverNames } from '@lapwing/shared/equipment/ruleFields.js';
import { Fragment, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Footnote } from '../../../components/content/Footnote.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { Button } from '../../../components/controls/Button.jsx';
import { FormScreen } from '../../../components/form/FormScreen.jsx';
import { useSubmitChange } from '../../../components/form/useSubmitChange.js';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { Notice } from '../../../components/status/Notice.jsx';
import { QueryView } from '../../../components/status/QueryView.jsx';
import { usePreviewRulesQuery } from '../../../data/equipment/equipmentApi.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { spacing } from '../../../theme/tokens.js';
import { ItemFormLoader } from '../forms/ItemFormLoader.jsx';
import { PastMatchesCard } from './PastMatchesCard.jsx';
import { RuleCard } from './RuleCard.jsx';

const hasCondition = rule => listConditionNames(rule).length > 0;

const formSchema = z.object({
  rules: z.preprocess(rules => rules.filter(hasCondition), rulesSchema),
  linksPast: z.boolean(),
});

function RulesForm({ items, item }) {
  const { t } = useTranslation('equipment');
  const { formatDate } = useFormatter();
  const submitChange = useSubmitChange();
  const form = useZodForm(formSchema, {
    defaultValues: { rules: item.rules.length > 0 ? item.rules : [{}], linksPast: false },
  });
  const { value: shownRules, onChange } = useController({
    control: form.control,
    name: 'rules',
  }).field;
  const [openIndex, setOpenIndex] = useState(null);
  const rules = shownRules.filter(hasCondition);
  const query = usePreviewRulesQuery({ equipmentId: item.id, rules });
  const names = listHandoverNames(items, item, rules).join(', ');

  function changeRule(index, rule) {
    onChange(
      shownRules
        .map((other, otherIndex) => (otherIndex === index ? rule : other))
        .filter(hasCondition),
    );
    setOpenIndex(hasCondition(rule) ? index : null);
  }

  function addRule() {
    onChange([...rules, {}]);
    setOpenIndex(null);
  }

  return (
    <FormScreen
      form={form}
      title={item.name}
      submitLabel={t('rules.save')}
      onSubmit={values => submitChange(t('rules.saved'), 'equipment.setRules', item.id, values)}
    >
      <Text role="heading" aria-level={2} variant="title">
        {t('rules.title')}
      </Text>
      {shownRules.map((rule, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Text variant="label" color="textSecondary" align="center" style={styles.separator}>
              {t('rules.or')}
            </Text>
          )}
          <RuleCard
            item={item}
            rule={rule}
            number={index + 1}
            matchCount={query.currentData?.ruleCounts[index]}
            isOpen={index === openIndex || !hasCondition(rule)}
            onOpen={() => setOpenIndex(index)}
            onChange={nextRule => changeRule(index, nextRule)}
          />
        </Fragment>
      ))}
      {rules.length === shownRules.length && rules.length < MAX_RULE_COUNT && (
        <Button isCompact variant="tonal" icon="plus" label={t('rules.add')} onPress={addRule} />
      )}
      {names !== '' && <Notice icon="swap-horizontal" message={t('rules.handover', { names })} />}
      {rules.length > 0 && (
        <QueryView query={query}>
          {preview => <PastMatchesCard control={form.control} item={item} preview={preview} />}
        </QueryView>
      )}
      <Footnote message={t('rules.hint', { date: formatDate(item.startDate) })} />
    </FormScreen>
  );
}

/** Edits the rules of the route's `equipmentId`. */
export function RulesScreen({ route }) {
  const { t } = useTranslation('equipment');
  return (
    <ItemFormLoader title={t('rules.edit')} equipmentId={route.params.equipmentId}>
      {(items, item) => <RulesForm items={items} item={item} />}
    </ItemFormLoader>
  );
}

const styles = StyleSheet.create({ separator: { marginVertical: -spacing.sm } });
