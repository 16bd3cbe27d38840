import { useState } from 'react';
import { useZodForm } from '../../../components/form/useZodForm.js';

/** A form whose `timeMs` starts at now. `toRequest(values)` drops it unless the user changed it. */
export function useEventForm(schema, defaultValues) {
  const [openedAtMs] = useState(Date.now);
  return {
    form: useZodForm(schema, { defaultValues: { ...defaultValues, timeMs: openedAtMs } }),
    toRequest: ({ timeMs, ...values }) => (timeMs === openedAtMs ? values : { ...values, timeMs }),
  };
}
