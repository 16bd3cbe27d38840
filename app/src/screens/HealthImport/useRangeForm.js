import { toLocalDate } from '@lapwing/shared/calc/localTime.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { healthImportSchema } from '@lapwing/shared/schemas/healthImport.js';
import { useState } from 'react';
import { useZodForm } from '../../components/form/useZodForm.js';

export const PERIODS = ['month', 'year', 'all', 'custom'];
const DAY_COUNTS_BY_PERIOD = { month: 30, year: 365, custom: 30 };

function getPeriodDates(period) {
  if (period === 'all') return { fromDate: null, toDate: null };
  const now = new Date();
  const getDate = daysAgo =>
    toLocalDate(now - daysAgo * MILLISECONDS_PER_DAY, now.getTimezoneOffset() * -60);
  return { fromDate: getDate(DAY_COUNTS_BY_PERIOD[period] - 1), toDate: getDate(0) };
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
