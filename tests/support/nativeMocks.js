jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../../node_modules/expo-calendar/src/ExpoCalendar', () => require('./phones/nativeModules').next);
jest.mock(
    '../../node_modules/expo-calendar/src/legacy/ExpoCalendar',
    () => require('./phones/nativeModules').legacy,
);
