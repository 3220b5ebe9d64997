import { randomUUID } from 'node:crypto';

import { createFakeWeather } from '../dev/fakeWeather';
import { createFakeConnectivity } from '../dev/fakes/fakeConnectivity';
import { createFakeFiles } from '../dev/fakes/fakeFiles';
import { createFakeLocation } from '../dev/fakes/fakeLocation';
import { createFakeNotifications } from '../dev/fakes/fakeNotifications';
import { createFakePhotoPicker } from '../dev/fakes/fakePhotoPicker';
import { createFakePhotoStore } from '../dev/fakes/fakePhotoStore';
import { createFakePrinter } from '../dev/fakes/fakePrinter';
import { createFakeSharing } from '../dev/fakes/fakeSharing';
import { createDatabaseControl } from '../dev/fakes/fakeSqlDriver';

import { TEST_LOCALE } from './formatter';

export const PICKED_PHOTO_BASE64 = btoa('picked photo');

/** The dev entry's fakes, for a service or a whole app under test. */
export function createTestFakes() {
  const files = createFakeFiles();
  /** Base64 by path: the contents of `photoStore`. */
  const photoStorage = new Map<string, string>();
  return {
    databaseControl: createDatabaseControl(),
    connectivity: createFakeConnectivity(),
    files,
    location: createFakeLocation(),
    notifications: createFakeNotifications(),
    photoPicker: createFakePhotoPicker(async () => PICKED_PHOTO_BASE64),
    photoStorage,
    photoStore: createFakePhotoStore(photoStorage),
    printer: createFakePrinter(files),
    sharing: createFakeSharing(files),
    weatherProvider: createFakeWeather(),
    system: {
      appVersion: '1.0.0',
      getLocale: () => TEST_LOCALE,
      createId: (): string => randomUUID(),
      openAppSettings: jest.fn(async () => undefined),
      setKeepAwake: jest.fn(async (_isEnabled: boolean) => undefined),
      setColorScheme: jest.fn(),
      hideSplashScreen: jest.fn(),
      playHaptic: jest.fn(),
    },
  };
}

export type TestFakes = ReturnType<typeof createTestFakes>;
