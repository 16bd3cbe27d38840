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
