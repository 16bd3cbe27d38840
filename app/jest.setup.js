const { configure } = require('@testing-library/react-native');
const failOnConsole = require('jest-fail-on-console');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// In fake time. It outlasts the longest interval between refetches after a change.
configure({ asyncUtilTimeout: 5000 });

failOnConsole({
  // react-native-notifier mounts React Native's deprecated SafeAreaView until its first notification.
  silenceMessage: message => message.startsWith('SafeAreaView has been deprecated'),
});
