import {
  getInitialItemFields,
  itemInputSchema,
  newItemSchema,
  pickItemFields,
} from '@lapwing/shared/equipment/equipmentSchemas.js';
import { suggestItemFields } from '@lapwing/shared/equipment/suggestItemFields.js';
import { useState } from 'react';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { getDeviceDate } from '../../../i18n/deviceTime.js';
import { useFormatter } from '../../../i18n/useFormatter.js';

/**
 * The form of `item`, or of a new one of `type`. For a new one, `applySuggestions({type, sport?})`
 * updates the fields that still hold the previous suggestion.
 */
export function useItemForm({ items, item, type = 'shoe', parentId = null, isSpare = false }) {
  const { unitSystem } = useFormatter();
  const suggestFields = choice => ({
    ...suggestItemFields(items, { parentId, unitSystem, today: getDeviceDate(), ...choice }),
    ...(isSpare && { parentId: null }),
  });
  const [suggestion, setSuggestion] = useState(() => suggestFields({ type }));
  const [defaultValues] = useState(() =>
    item
      ? { ...pickItemFields(item), defaultFor: item.defaultFor }
      : { name: '', ...getInitialItemFields(type, getDeviceDate()), ...suggestion },
  );
  const form = useZodForm(item ? itemInputSchema : newItemSchema, { defaultValues });

  function applySuggestions(choice) {
    if (item) return;
    const nextSuggestion = suggestFields(choice);
    for (const [name, value] of Object.entries(nextSuggestion)) {
      const isUnedited = JSON.stringify(form.getValues(name)) === JSON.stringify(suggestion[name]);
      if (isUnedited) form.setValue(name, value);
    }
    setSuggestion(nextSuggestion);
  }

  return { form, applySuggestions };
}
