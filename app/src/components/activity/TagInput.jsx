import { getTagKey, normalizeTags } from '@lapwing/shared/activity/tags.js';
import { MAX_TAG_LENGTH } from '@lapwing/shared/constants/limits.js';
import { foldText } from '@lapwing/shared/list/foldText.js';
import { without } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListTagsQuery } from '../../data/list/listApi.js';
import { Chip, ChipRow } from '../controls/Chip.jsx';
import { TextInput } from '../form/TextInput.jsx';

const MAX_SUGGESTION_COUNT = 6;

/**
 * Edits `tags`, suggesting those already in use. The text being typed counts as the last tag, so
 * saving without confirming it loses nothing.
 */
export function TagInput({ tags, onChange, ...inputProps }) {
  const { t } = useTranslation('list');
  const { data: knownTags = [] } = useListTagsQuery();
  const [text, setText] = useState('');
  const confirmedTags = text.trim() ? tags.slice(0, -1) : tags;
  const confirmedKeys = confirmedTags.map(getTagKey);
  const suggestions = knownTags
    .map(({ value }) => value)
    .filter(
      tag =>
        !confirmedKeys.includes(getTagKey(tag)) && foldText(tag).includes(foldText(text.trim())),
    )
    .slice(0, MAX_SUGGESTION_COUNT);

  const setTags = (nextTags, nextText) => {
    setText(nextText);
    onChange([...normalizeTags(nextTags), ...(nextText.trim() ? [nextText] : [])]);
  };
  const handleChangeText = typedText => {
    const parts = typedText.split(',').map(part => part.trimStart().slice(0, MAX_TAG_LENGTH));
    setTags([...confirmedTags, ...parts.slice(0, -1)], parts[parts.length - 1]);
  };
  return (
    <View>
      <TextInput
        {...inputProps}
        placeholder={t('tags.placeholder')}
        autoCapitalize="none"
        enterKeyHint="done"
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={() => setTags(tags, '')}
      />
      <ChipRow>
        {confirmedTags.map(tag => (
          <Chip
            key={tag}
            isSelected
            label={tag}
            aria-label={t('tags.remove', { tag })}
            trailingIcon="close"
            onPress={() => setTags(without(confirmedTags, tag), text)}
          />
        ))}
        {suggestions.map(tag => (
          <Chip
            key={tag}
            icon="plus"
            label={tag}
            aria-label={t('tags.add', { tag })}
            onPress={() => setTags([...confirmedTags, tag], '')}
          />
        ))}
      </ChipRow>
    </View>
  );
}
