const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowDown: 1,
  ArrowLeft: -1,
  ArrowUp: -1,
};

/** Makes a View a slider over 0..`lastIndex` for screen readers and, on the desktop, arrow keys. */
export function getSliderAccessibilityProps({ label, index, lastIndex, valueText, onChange }) {
  const applyStep = name => {
    const nextIndex = index + STEPS[name];
    if (nextIndex >= 0 && nextIndex <= lastIndex) onChange(nextIndex);
  };
  return {
    accessible: true,
    tabIndex: 0,
    role: 'slider',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': lastIndex,
    'aria-valuenow': index,
    'aria-valuetext': valueText,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: event => applyStep(event.nativeEvent.actionName),
    onKeyDown: event => applyStep(event.key),
  };
}
