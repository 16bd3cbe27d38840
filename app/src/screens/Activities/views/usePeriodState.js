import { useState } from 'react';

/** A state that returns to null when the period of `filter` changes. */
export function usePeriodState({ period, fromDate, toDate }) {
  const periodKey = [period, fromDate, toDate].join();
  const [state, setState] = useState(null);
  return [
    state?.periodKey === periodKey ? state.value : null,
    value => setState({ periodKey, value }),
  ];
}
