import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '@lapwing/shared/constants/time.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { splitDuration } from '../../i18n/durationFormat.js';
import { spacing } from '../../theme/tokens.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { Field } from './Field.jsx';
import { getFieldErrorText } from './fieldErrors.js';
import { TextInput } from './TextInput.jsx';

const PARTS = [
  { name: 'hours', unitName: 'h', lengthS: SECONDS_PER_HOUR },
  { name: 'minutes', unitName: 'min', lengthS: SECONDS_PER_MINUTE },
  { name: 'seconds', unitName: 's', lengthS: 1 },
];

function formatParts(durationS) {
  if (!Number.isFinite(durationS)) return PARTS.map(() => '');
  const parts = splitDuration(durationS);
  return PARTS.map(({ name }) => String(parts[name]));
}

function parseParts(texts) {
  if (texts.every(text => text.trim() === '')) return null;
  if (!texts.every(text => /^\d*$/.test(text.trim()))) return NaN;
  return texts.reduce((totalS, text, index) => totalS + Number(text) * PARTS[index].lengthS, 0);
}

/** Edits seconds as hours, minutes and seconds, since a phone's number pad has no colon. */
export function DurationField({ control, name, label, ...fieldProps }) {
  const { t } = useTranslation();
  const { formatShortDuration } = useFormatter();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [typedTexts, setTypedTexts] = useState(null);
  const texts =
    typedTexts && Object.is(parseParts(typedTexts), value) ? typedTexts : formatParts(value);

  const changePart = (partIndex, partText) => {
    const nextTexts = texts.map((text, index) => (index === partIndex ? partText : text));
    setTypedTexts(nextTexts);
    onChange(parseParts(nextTexts));
  };

  const errorText =
    error && Number.isNaN(value)
      ? t('validation.wholeNumber')
      : getFieldErrorText(error, formatShortDuration);
  return (
    <Field label={label} errorText={errorText} {...fieldProps}>
      <View style={styles.row}>
        {PARTS.map((part, index) => (
          <TextInput
            key={part.name}
            ref={index === 0 ? ref : undefined}
            label={t(`durationParts.${part.name}`, { label })}
            isLabelHidden
            unit={t(`units.${part.unitName}`)}
            inputMode="numeric"
            selectTextOnFocus
            error={Boolean(error)}
            value={texts[index]}
            onChangeText={text => changePart(index, text)}
            style={part.name === 'minutes' ? styles.widePart : styles.part}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  part: { flex: 1 },
  // With large text, the unit "min" would cover a digit.
  widePart: { flex: 1.35 },
});
