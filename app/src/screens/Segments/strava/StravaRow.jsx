import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow.jsx';
import { useGetSegmentSourceStatusQuery } from '../../../data/segments/segmentsApi.js';
import { StravaSheet } from './StravaSheet.jsx';

export function StravaRow() {
  const { t } = useTranslation('segments');
  const { data: status } = useGetSegmentSourceStatusQuery();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="link-variant"
        title={t('strava.title')}
        value={status && t(`strava.states.${status.state}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <StravaSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
