// The Jest set-up that each of these libraries documents.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// The default of one second is too short for a whole-app render on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });
