import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/content/Text.jsx';
import { formatCount, getStatusCount, IMPORT_STATUSES, STATUS_TONES } from './importStatuses.js';

export function ImportCounts({ counts, ...textProps }) {
  const { t } = useTranslation('import');
  const getColor = status =>
    getStatusCount(counts, status) > 0 ? `${STATUS_TONES[status]}Text` : 'textSecondary';
  return (
    <Text weight="semiBold" color="textSecondary" {...textProps}>
      {IMPORT_STATUSES.map((status, index) => (
        <Fragment key={status}>
          {index > 0 && t('counts.separator')}
          <Text weight="semiBold" color={getColor(status)}>
            {formatCount(counts, status, t)}
          </Text>
        </Fragment>
      ))}
    </Text>
  );
}
