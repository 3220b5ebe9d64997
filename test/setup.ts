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

// FlashList's jestSetup.js refers to an export that version 2.0.2 lacks; these are its layout mocks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}));

afterEach(() => {
  setTimeZone(DEFAULT_TIME_ZONE);
  jest.useRealTimers();
});
