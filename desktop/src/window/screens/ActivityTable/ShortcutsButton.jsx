import { BottomSheet } from '@lapwing/app/src/components/BottomSheet.jsx';
import { IconButton } from '@lapwing/app/src/components/IconButton.jsx';
import { Badge } from '@lapwing/app/src/components/Badge.jsx';
import { ListGroup, ListRow } from '@lapwing/app/src/components/ListRow.jsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const KEY_NAMES = navigator.platform.startsWith('Mac')
  ? { modifier: '⌘', deleteKey: '⌘ + ⌫' }
  : { modifier: 'Ctrl', deleteKey: 'Delete' };

export function ShortcutsButton() {
  const { t } = useTranslation('desktop');
  const [isOpen, setIsOpen] = useState(false);
  const title = t('shortcuts.title');
  return (
    <>
      <IconButton
        icon="keyboard-outline"
        variant="plain"
        color="textSecondary"
        label={title}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {t('shortcuts.rows', { returnObjects: true, ...KEY_NAMES }).map(({ action, keys }) => (
            <ListRow key={action} title={action} trailing={<Badge label={keys} />} />
          ))}
        </ListGroup>
      </BottomSheet>
    </>
  );
}
