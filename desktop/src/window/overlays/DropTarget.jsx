import { showErrorToast, showToast } from '@lapwing/app/src/components/overlay/Toast.jsx';
import { EmptyState } from '@lapwing/app/src/components/status/EmptyState.jsx';
import { usePlatformAdapters } from '@lapwing/app/src/data/dependencies.js';
import { fromEvent } from 'file-selector';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CenteredCard } from './CenteredCard.jsx';

const EVENT_TYPES = ['dragenter', 'dragover', 'dragleave', 'drop'];

/** Imports the files, directories and archives that are dropped anywhere on the window. */
export function DropTarget() {
  const { t } = useTranslation('desktop');
  const { incomingFiles } = usePlatformAdapters();
  const [isDragging, setIsDragging] = useState(false);
  const enteredElementRef = useRef(null);

  async function importDroppedFiles(event) {
    const files = await fromEvent(event);
    if (files.length === 0) showToast({ message: t('drop.empty') });
    else await incomingFiles.addDroppedFiles(files);
  }

  const handleDragEvent = useEffectEvent(event => {
    const { type, target, dataTransfer } = event;
    if (!dataTransfer.types.includes('Files')) return;
    // By default the browser would replace the app with the dropped file.
    event.preventDefault();
    if (type === 'dragenter') enteredElementRef.current = target;
    // Inside the window, the next element is entered before the previous one is left.
    const hasLeftWindow = type === 'dragleave' && target === enteredElementRef.current;
    setIsDragging(type !== 'drop' && !hasLeftWindow);
    if (type === 'drop') importDroppedFiles(event).catch(showErrorToast);
  });

  useEffect(() => {
    const controller = new AbortController();
    for (const type of EVENT_TYPES) {
      window.addEventListener(type, event => handleDragEvent(event), { signal: controller.signal });
    }
    return () => controller.abort();
  }, []);

  if (!isDragging) return null;
  return (
    <CenteredCard label={t('drop.title')} onClose={() => setIsDragging(false)}>
      <EmptyState icon="tray-arrow-down" title={t('drop.title')} message={t('drop.message')} />
    </CenteredCard>
  );
}
