import { configureGlobal } from 'fast-check';

import { DEFAULT_TIME_ZONE, setTimeZone } from './timeZone';

configureGlobal({ seed: 1950 });

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

afterEach(() => {
  setTimeZone(DEFAULT_TIME_ZONE);
  jest.useRealTimers();
});
