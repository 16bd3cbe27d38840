const getTopRoute = state => state.routes.at(-1);

/** The navigation state from before a reload; undefined in a new window. */
export const readHistoryState = () => history.state?.navigationState;

/**
 * Keeps one entry of the browser's history for each visited screen, so that Back, Forward and reload
 * work. A route in `transientNames`, such as a form, gives up its entry when another replaces it.
 * Returns a function that disconnects.
 */
export function connectHistory(navigation, transientNames) {
  let entry = { index: 0, ...history.state, navigationState: navigation.getRootState() };
  let isTraversing = false;

  function traverseHistory(offset) {
    isTraversing = true;
    history.go(offset);
  }

  function writeEntry() {
    if (isTraversing) return;
    const navigationState = navigation.getRootState();
    const { key } = getTopRoute(navigationState);
    if (key === entry.previousKey) {
      traverseHistory(-1);
      return;
    }
    const lastRoute = getTopRoute(entry.navigationState);
    const isRemoved = navigationState.routes.every(route => route.key !== lastRoute.key);
    if (key === lastRoute.key || (isRemoved && transientNames.includes(lastRoute.name))) {
      entry = { ...entry, navigationState };
      history.replaceState(entry, '');
    } else {
      entry = { index: entry.index + 1, previousKey: lastRoute.key, navigationState };
      history.pushState(entry, '');
    }
  }

  function handlePopState({ state: targetEntry }) {
    if (!targetEntry) return;
    if (isTraversing) {
      isTraversing = false;
      entry = targetEntry;
      writeEntry();
      return;
    }
    navigation.resetRoot(targetEntry.navigationState);
    const { key } = getTopRoute(navigation.getRootState());
    if (key === getTopRoute(targetEntry.navigationState).key) entry = targetEntry;
    // A form with unsaved changes has refused to close, and asks.
    else traverseHistory(entry.index - targetEntry.index);
  }

  writeEntry();
  window.addEventListener('popstate', handlePopState);
  const removeStateListener = navigation.addListener('state', writeEntry);
  return () => {
    window.removeEventListener('popstate', handlePopState);
    removeStateListener();
  };
}
