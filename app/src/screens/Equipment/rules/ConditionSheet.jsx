import { getTagKey } from '@lapwing/shared/activity/tags.js';
import { PHONE_DEVICE_NAME } from '@lapwing/shared/constants/hardware.js';
import { MAX_TAG_LENGTH } from '@lapwing/shared/constants/limits.js';
import { SPORTS, SUB_SPORTS_BY_SPORT } from '@lapwing/shared/constants/sports.js';
import { listCandidateSports } from '@lapwing/shared/equipment/activityKinds.js';
import { union, uniq, uniqBy } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../../components/content/Footnote.jsx';
import { ListGroup, ListRow } from '../../../components/content/ListRow.jsx';
import { TextInput } from '../../../components/form/TextInput.jsx';
import { BottomSheet } from '../../../components/overlay/BottomSheet.jsx';
import { QueryView } from '../../../components/status/QueryView.jsx';
import { useListRuleChoicesQuery } from '../../../data/equipment/equipmentApi.js';
import { usePairedSensors } from '../../../data/equipment/equipmentSelection.js';
import { useConditionText } from './useConditionText.js';

const MAX_CHOICE_COUNT = 100;

const toChoices = values => values.map(value => ({ value }));

export const listSubSports = (item, { sport }) =>
  uniq((sport ? [sport] : listCandidateSports(item)).flatMap(name => SUB_SPORTS_BY_SPORT[name]));

/** By condition, the `[{value, count?}]` to choose from. `used` is the result of listRuleChoices. */
const CHOICE_LISTERS = {
  sport: ({ item }) => toChoices(union(listCandidateSports(item), SPORTS)),
  subSport: ({ item, rule }) => toChoices(listSubSports(item, rule)),
  isIndoor: () => toChoices([false, true]),
  tag: ({ used, text }) =>
    uniqBy([...used.tag, ...toChoices(text ? [text] : [])], ({ value }) => getTagKey(value)).filter(
      ({ value }) => getTagKey(value).includes(getTagKey(text)),
    ),
  sensor: ({ used, pairedSensors }) =>
    uniqBy(
      [
        ...used.sensor,
        ...toChoices(pairedSensors.map(({ id, name }) => ({ id, name: name ?? '' }))),
      ],
      ({ value }) => value.id,
    ),
  deviceName: ({ used }) =>
    uniqBy([...used.deviceName, { value: PHONE_DEVICE_NAME }], ({ value }) => value),
};

/** Chooses the value of the condition `name` for a `rule` of `item`. */
export function ConditionSheet({ item, rule, name, onSelect, onClose }) {
  const { t } = useTranslation('equipment');
  const describeCondition = useConditionText();
  const pairedSensors = usePairedSensors();
  const [text, setText] = useState('');
  const listChoices = used =>
    CHOICE_LISTERS[name]({ item, rule, used, pairedSensors, text: text.trim() }).slice(
      0,
      MAX_CHOICE_COUNT,
    );
  return (
    <BottomSheet isVisible title={t(`rules.conditions.${name}`)} onClose={onClose}>
      {name === 'tag' && (
        <TextInput
          label={t('rules.tagSearch')}
          autoCapitalize="none"
          maxLength={MAX_TAG_LENGTH}
          value={text}
          onChangeText={setText}
        />
      )}
      <QueryView query={useListRuleChoicesQuery(item.id)}>
        {used => (
          <ListGroup>
            {listChoices(used).map(({ value, count }) => (
              <ListRow
                key={JSON.stringify(value)}
                title={describeCondition(name, value)}
                value={count && t('activityCount', { count })}
                hasChevron={false}
                onPress={() => onSelect(value)}
              />
            ))}
          </ListGroup>
        )}
      </QueryView>
      {name === 'sensor' && <Footnote message={t('rules.sensorHint')} />}
    </BottomSheet>
  );
}
