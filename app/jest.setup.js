const { configure } = require('@testing-library/react-native');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Screens wait for real services, which take longer than the default second on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// react-native-notifier mounts React Native's deprecated SafeAreaView until its first notification.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('SafeAreaView has been deprecated'))
    logWarning(message, ...details);
};

// RTK Query's cache expiry timers outlive their store, and Jest fails if one fires after teardown.
const timeoutIds = [];
const scheduleTimeout = setTimeout;
globalThis.setTimeout = (...args) => {
  const timeoutId = scheduleTimeout(...args);
  timeoutIds.push(timeoutId);
  return timeoutId;
};
afterAll(() => timeoutIds.forEach(clearTimeout));
