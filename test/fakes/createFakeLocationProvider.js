/** A `locationProvider` that `setAccess(access)` and `emitFix(fix)` drive. */
export function createFakeLocationProvider() {
  const watchers = new Set();
  const openedSettings = [];
  let access = 'granted';
  return {
    getAccess: async () => access,
    async requestAccess() {
      if (access === 'undetermined') access = 'granted';
      return access;
    },
    openSettings: async currentAccess => void openedSettings.push(currentAccess),
    watchPosition(watcher) {
      watchers.add(watcher);
      return () => void watchers.delete(watcher);
    },

    openedSettings,
    isWatching: () => watchers.size > 0,
    setAccess(nextAccess) {
      if (nextAccess === access) return;
      access = nextAccess;
      [...watchers].forEach(watcher => watcher.onAccessChange(access));
    },
    emitFix(fix) {
      if (access === 'granted') watchers.forEach(watcher => watcher.onFix(fix));
    },
  };
}
