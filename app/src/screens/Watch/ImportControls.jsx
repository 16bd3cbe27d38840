import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { Chip } from '../../components/controls/Chip.jsx';
import { SwitchRow } from '../../components/controls/SwitchRow.jsx';
import { showErrorToast } from '../../components/overlay/Toast.jsx';
import {
  useCheckHealthMutation,
  useSetAutomaticImportMutation,
} from '../../data/watch/healthApi.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { useDayFormatter } from './watchTexts.js';

export function ImportControls({ status: { isAutomatic, isChecking, lastCheck } }) {
  const { t } = useTranslation('watch');
  const { formatDate } = useFormatter();
  const formatDay = useDayFormatter();
  const [setAutomaticImport] = useSetAutomaticImportMutation();
  const [checkNow, { isLoading }] = useCheckHealthMutation();

  function describeLastCheck() {
    if (isChecking || isLoading) return t('check.running');
    if (!lastCheck?.timeMs) return t('check.never');
    const { timeMs, newCount } = lastCheck;
    return t('check.result', {
      count: newCount,
      day: formatDay(timeMs),
      time: formatDate(timeMs, { style: 'time' }),
    });
  }

  return (
    <ListCard>
      <SwitchRow
        title={t('automatic.title')}
        caption={t('automatic.caption')}
        value={isAutomatic}
        onChange={value => setAutomaticImport(value).unwrap().catch(showErrorToast)}
      />
      <ListRow
        title={t('check.title')}
        caption={describeLastCheck()}
        trailing={
          <Chip
            icon="refresh"
            label={t('check.action')}
            isDisabled={isLoading}
            onPress={() => checkNow().unwrap().catch(showErrorToast)}
          />
        }
      />
    </ListCard>
  );
}
