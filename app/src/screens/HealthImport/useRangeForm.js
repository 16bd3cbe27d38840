import { addDays } from '@lapwing/shared/analysis/dateSeries.js';
import { healthImportSchema } from '@lapwing/shared/schemas/healthImport.js';
import { useState } from 'react';
import { useZodForm } from '../../components/form/useZodForm.js';
import { getDeviceDate } from '../../i18n/deviceTime.js';

export const PERIODS = ['month', 'year', 'all', 'custom'];
const DAY_COUNTS_BY_PERIOD = { month: 30, year: 365, custom: 30 };

function getPeriodDates(period) {
  if (period === 'all') return { fromDate: null, toDate: null };
  const toDate = getDeviceDate();
  return { fromDate: addDays(toDate, 1 - DAY_COUNTS_BY_PERIOD[period]), toDate };
}

/** The dates to import, and the named period that filled them in. */
export function useRangeForm() {
  const [period, setPeriod] = useState(PERIODS[0]);
  const form = useZodForm(healthImportSchema, { defaultValues: getPeriodDates(period) });

  function choosePeriod(nextPeriod) {
    if (nextPeriod === period) return;
    setPeriod(nextPeriod);
    form.reset(getPeriodDates(nextPeriod));
  }

  return { form, period, choosePeriod };
}
