import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/content/ListRow.jsx';
import { Chip } from '../../../components/controls/Chip.jsx';
import { IconButton } from '../../../components/controls/IconButton.jsx';
import { SectionLabel } from '../../../components/layout/SectionLabel.jsx';
import { useIsNarrow } from '../../../components/layout/useIsNarrow.js';
import { BottomSheet } from '../../../components/overlay/BottomSheet.jsx';
import { QueryView } from '../../../components/status/QueryView.jsx';
import { useGetEquipmentQuery } from '../../../data/equipment/equipmentApi.js';
import { useEntitlement } from '../../../data/subscription/subscriptionApi.js';
import { useLocationText } from '../equipmentTexts.js';
import { HistoryRows } from './HistorySection.jsx';
import { ItemActions } from './ItemActions.jsx';
import { RemindersSection } from './RemindersSection.jsx';
import { WearOverview } from './WearOverview.jsx';

const EVENT_COUNT = 3;

export function PartSheet({ part, onClose }) {
  const { t } = useTranslation('equipment');
  const navigation = useNavigation();
  const { canEdit } = useEntitlement();
  const query = useGetEquipmentQuery(part.id);
  const describeLocation = useLocationText();
  const isNarrow = useIsNarrow();
  const openDetail = () => {
    onClose();
    navigation.push('EquipmentDetail', { equipmentId: part.id });
  };
  return (
    <BottomSheet
      isVisible
      label={describeLocation(part)}
      title={part.name}
      headerAction={
        isNarrow ? (
          <IconButton label={t('detail.facts')} icon="information-outline" onPress={openDetail} />
        ) : (
          <Chip label={t('detail.facts')} trailingIcon="chevron-right" onPress={openDetail} />
        )
      }
      footer={canEdit && <ItemActions item={part} onAction={onClose} />}
      onClose={onClose}
    >
      <QueryView query={query}>
        {item => (
          <>
            <WearOverview item={item} />
            {item.reminders.length > 0 && <RemindersSection item={item} onNavigate={onClose} />}
            <SectionLabel title={t('history.title')} />
            <ListGroup>
              <HistoryRows item={item} eventCount={EVENT_COUNT} />
            </ListGroup>
          </>
        )}
      </QueryView>
    </BottomSheet>
  );
}
