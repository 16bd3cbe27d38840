import { Badge } from '@lapwing/app/src/components/content/Badge.jsx';
import { ListGroup, ListRow } from '@lapwing/app/src/components/content/ListRow.jsx';
import { IconButton } from '@lapwing/app/src/components/controls/IconButton.jsx';
import { BottomSheet } from '@lapwing/app/src/components/overlay/BottomSheet.jsx';
import { useOverlay } from '@lapwing/app/src/components/overlay/useOverlay.js';
import { useTranslation } from 'react-i18next';

const KEY_NAMES = navigator.platform.startsWith('Mac')
  ? { modifier: '⌘', deleteKey: '⌘ + ⌫' }
  : { modifier: 'Ctrl', deleteKey: 'Delete' };

export function ShortcutsButton() {
  const { t } = useTranslation('desktop');
  const sheet = useOverlay();
  const title = t('shortcuts.title');
  return (
    <>
      <IconButton
        icon="keyboard-outline"
        variant="plain"
        color="textSecondary"
        label={title}
        onPress={sheet.open}
      />
      <BottomSheet isVisible={sheet.isVisible} title={title} onClose={sheet.close}>
        <ListGroup>
          {t('shortcuts.rows', { returnObjects: true, ...KEY_NAMES }).map(({ action, keys }) => (
            <ListRow key={action} title={action} trailing={<Badge label={keys} />} />
          ))}
        </ListGroup>
      </BottomSheet>
    </>
  );
}
