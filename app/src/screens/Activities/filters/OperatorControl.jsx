import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/controls/SegmentedControl.jsx';

/** Decides whether the next choice is included or excluded. */
export function OperatorControl({ isExcluding, onChange }) {
  const { t } = useTranslation('list');
  return (
    <SegmentedControl
      label={t('filters.operator.label')}
      options={[
        { value: false, label: t('filters.operator.is') },
        { value: true, label: t('filters.operator.isNot') },
      ]}
      value={isExcluding}
      onChange={onChange}
    />
  );
}
