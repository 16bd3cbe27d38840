import { addDays } from '@lapwing/shared/analysis/dateSeries.js';
import { healthImportSchema } from '@lapwing/shared/schemas/healthImport.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/content/Card.jsx';
import { CardHeading } from '../../components/content/CardHeading.jsx';
import { Footnote } from '../../components/content/Footnote.jsx';
import { IconTile } from '../../components/content/IconTile.jsx';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { Button, ButtonRow } from '../../components/controls/Button.jsx';
import { RadioChips } from '../../components/controls/RadioChips.jsx';
import { DateField } from '../../components/form/DateField.jsx';
import { useZodForm } from '../../components/form/useZodForm.js';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { showErrorToast } from '../../components/overlay/Toast.jsx';
import { useDiscardHealthImportMutation } from '../../data/watch/healthApi.js';
import { getDeviceDate } from '../../i18n/deviceTime.js';
import { ImportCounts } from '../Import/ImportCounts.jsx';
import { AccessNotices } from '../Watch/AccessNotices.jsx';
import { getBlockingError, isStoreMissing } from '../Watch/watchState.js';

const CONTENT_ICONS = { workouts: 'watch', samples: 'sleep' };
const PERIODS = ['month', 'year', 'all', 'custom'];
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

function InterruptedImportCard({ counts, onResume }) {
  const { t } = useTranslation('watch');
  const [discardImport] = useDiscardHealthImportMutation();
  return (
    <Card>
      <CardHeading
        icon="pause"
        iconColor="warningText"
        title={t('rangeImport.interrupted.title')}
        caption={t('rangeImport.interrupted.caption')}
      />
      <ImportCounts counts={counts} />
      <ButtonRow>
        <Button
          isCompact
          variant="tonal"
          label={t('actions.dismiss')}
          onPress={() => discardImport().unwrap().catch(showErrorToast)}
        />
        <Button isCompact label={t('rangeImport.interrupted.resume')} onPress={onResume} />
      </ButtonRow>
    </Card>
  );
}

function RangeCard({ form, period, choosePeriod }) {
  const { t } = useTranslation('watch');
  return (
    <Card>
      <CardHeading
        icon="heart-pulse"
        iconColor="dangerText"
        title={t('rangeImport.heading')}
        caption={t('rangeImport.caption')}
      />
      <View role="radiogroup" aria-label={t('rangeImport.period')}>
        <RadioChips
          options={PERIODS.map(value => ({ value, label: t(`rangeImport.periods.${value}`) }))}
          value={period}
          onChange={choosePeriod}
        />
      </View>
      {period === 'custom' && (
        <>
          <DateField control={form.control} name="fromDate" label={t('rangeImport.from')} />
          <DateField control={form.control} name="toDate" label={t('rangeImport.to')} />
        </>
      )}
    </Card>
  );
}

export function HealthImportStart({
  title,
  status,
  rangeForm,
  error,
  isStarting,
  onStart,
  onResume,
}) {
  const { t } = useTranslation('watch');
  const { storeName, access, isConnected, interruptedImport } = status;
  return (
    <Screen
      header={<NavigationBar isModal title={title} />}
      footer={
        <Button
          label={t('rangeImport.start')}
          isLoading={isStarting}
          isDisabled={isStoreMissing(status)}
          onPress={rangeForm.form.handleSubmit(range => onStart(range))}
        />
      }
    >
      <AccessNotices access={access} error={getBlockingError(status, error)} />
      {interruptedImport && (
        <InterruptedImportCard counts={interruptedImport} onResume={onResume} />
      )}
      <RangeCard {...rangeForm} />
      <SectionLabel title={t('rangeImport.contents')} />
      <ListCard>
        {Object.entries(CONTENT_ICONS).map(([key, icon]) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} />}
            title={t(`rangeImport.${key}.title`)}
            caption={t(`rangeImport.${key}.caption`)}
          />
        ))}
      </ListCard>
      {!isConnected && <Footnote icon="sync" message={t('rangeImport.automaticHint')} />}
      <Footnote icon="lock-outline" message={t('privacy', { store: t(`stores.${storeName}`) })} />
    </Screen>
  );
}
