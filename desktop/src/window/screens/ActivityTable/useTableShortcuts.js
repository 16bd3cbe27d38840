import { useDeleteActivities } from '@lapwing/app/src/components/activity/useDeleteActivities.js';
import { useGuardedPress } from '@lapwing/app/src/components/controls/DoubleTapGuard.jsx';
import { showErrorToast } from '@lapwing/app/src/components/overlay/Toast.jsx';
import { useServices } from '@lapwing/app/src/data/dependencies.js';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { getKeyName } from '../../navigation/useWindowShortcuts.js';

const PAGE_ROW_COUNT = 20;

/** Elements that handle key events themselves. */
const KEY_OWNER_SELECTOR = 'input, textarea, aside, [role="slider"], [aria-modal="true"]';
const CONTROL_SELECTOR = 'button, [role="link"]';
const CONTROL_KEYS = ['enter', ' '];

function isForTable(event) {
  const { target, altKey } = event;
  if (altKey || target.closest(KEY_OWNER_SELECTOR)) return false;
  return !(CONTROL_KEYS.includes(getKeyName(event)) && target.closest(CONTROL_SELECTOR));
}

/** The table's keys. They work wherever the focus is, unless the focused element needs them. */
export function useTableShortcuts({ hasTable, rowWindow, cursor, selection, commands }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { list } = useServices();
  const deleteActivities = useDeleteActivities();
  const { query, rows } = rowWindow;
  const hasRows = hasTable && rows.length > 0;

  /**
   * Calls `onRow` with the row `offset` rows from `origin`; without an origin, 1 is the first row and
   * -1 the last. For a loaded row the call is synchronous, so the next key finds the cursor moved.
   */
  function findRow(origin, offset, onRow) {
    const index = rows.findIndex(row => row.id === origin?.id);
    if (index >= 0 && rows[index + offset]) return onRow(rows[index + offset]);
    const isBackward = offset < 0;
    return list
      .getPage({ ...query, cursor: origin, isBackward, limit: Math.abs(offset) })
      .then(page => onRow(page.rows.at(isBackward ? 0 : -1) ?? cursor.row), showErrorToast);
  }

  const getMove = offset => (cursor.row ? [cursor.row, offset] : [null, 1]);
  const moves = {
    arrowup: getMove(-1),
    arrowdown: getMove(1),
    pageup: getMove(-PAGE_ROW_COUNT),
    pagedown: getMove(PAGE_ROW_COUNT),
    home: [null, 1],
    end: [null, -1],
  };
  const openRow = useGuardedPress(() => commands.openRow(cursor.row));
  const deleteRows = useGuardedPress(() =>
    selection.isSelecting ? commands.deleteSelection() : deleteActivities([cursor.row.id]),
  );
  const rowActions = {
    ' ': () => cursor.toggleRow(cursor.row),
    enter: openRow,
    e: () => navigation.navigate('ActivityEdit', { activityId: cursor.row.id }),
    delete: deleteRows,
    // A Mac's Delete key is Backspace.
    'mod+backspace': deleteRows,
  };
  const actions = {
    ...(hasTable && cursor.row && rowActions),
    ...(hasRows && { 'mod+a': () => selection.selectAll().catch(showErrorToast) }),
    '/': commands.focusSearch,
    'mod+f': commands.focusSearch,
    escape: selection.isSelecting ? selection.stopSelecting : commands.closePane,
  };

  const handleKeyDown = useEffectEvent(event => {
    if (!isFocused || !isForTable(event)) return;
    const move = hasRows && moves[getKeyName(event)];
    const runAction = actions[getKeyName(event)];
    if (move || runAction) event.preventDefault();
    if (move) {
      commands.focusTable();
      findRow(...move, event.shiftKey ? cursor.extendTo : cursor.moveTo);
    }
    // A held Delete key must not delete one row after another.
    if (!event.repeat) runAction?.(event);
  });

  useEffect(() => {
    const listener = event => handleKeyDown(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, []);
}
