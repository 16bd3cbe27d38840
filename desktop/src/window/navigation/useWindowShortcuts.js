import { registerPress } from '@lapwing/app/src/components/controls/DoubleTapGuard.jsx';
import { runScreenCommand } from '@lapwing/app/src/components/controls/screenCommands.js';
import { undoLastChange } from '@lapwing/app/src/components/overlay/Toast.jsx';
import { useEffect } from 'react';

const TEXT_INPUT_SELECTOR = 'input, textarea';

/** Such as "arrowup" or "mod+a", where "mod" is Ctrl or Command. Autofill's events have no `key`. */
export const getKeyName = ({ key = '', ctrlKey, metaKey }) =>
  `${ctrlKey || metaKey ? 'mod+' : ''}${key.toLowerCase()}`;

// A sheet or dialog handles Escape itself, and the screen below it takes no keys.
const hasOverlay = () => document.querySelector('[aria-modal="true"]') !== null;

/** An input with an `enterKeyHint` uses Enter for its text, for example to add a tag. */
const isSubmitTarget = target =>
  target.matches('input:valid') && !(target.enterKeyHint && target.value);

function handleKeyDown(event, navigation) {
  const { target } = event;
  if (event.repeat || event.isComposing || event.shiftKey || event.altKey) return;
  const keyName = getKeyName(event);
  if (keyName === 'mod+z' && !target.matches(TEXT_INPUT_SELECTOR)) {
    // The browser would undo the latest typing, wherever that was.
    event.preventDefault();
    undoLastChange();
  }
  const isSubmitKey = keyName === 'mod+enter' || (keyName === 'enter' && isSubmitTarget(target));
  if (isSubmitKey && registerPress(event))
    runScreenCommand(hasOverlay() ? 'submitSheet' : 'submit');
  // The table, which is the first screen, handles Escape itself unless the focus is in its pane.
  const canClose = navigation.canGoBack() || target.closest('aside');
  if (keyName === 'escape' && canClose && !hasOverlay()) {
    // The screen that becomes visible must not take the same key press.
    event.stopPropagation();
    runScreenCommand('close');
  }
}

/** The keys of every screen. It listens in the capture phase, since text inputs stop propagation. */
export function useWindowShortcuts(navigation) {
  useEffect(() => {
    const listener = event => handleKeyDown(event, navigation);
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, [navigation]);
}
