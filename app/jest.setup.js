const { configure } = require('@testing-library/react-native');
const failOnConsole = require('jest-fail-on-console');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React captures a stack for each element that it creates, and Jest's 100 frames make that slow.
Error.stackTraceLimit = 10;

// In fake time. It outlasts the longest interval between refetches after a change.
configure({ asyncUtilTimeout: 5000 });

failOnConsole({
  // react-native-notifier mounts React Native's deprecated SafeAreaView until its first notification.
  silenceMessage: message => message.startsWith('SafeAreaView has been deprecated'),
});
