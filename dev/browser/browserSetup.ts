import { createDatabaseGetter } from '../../src/database/openDatabase';
import { openExpoSqlDriver } from '../../src/device/expoSqlDriver';
import { expoSystem } from '../../src/device/expoSystem';
import type { Dependencies } from '../../src/services/dependencies';
import { showToast } from '../../src/utils/toast';
import { createFakeWeather } from '../fakeWeather';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker';
import { createFakeConnectivity } from '../fakes/fakeConnectivity';
import type { FakeControl } from '../fakes/fakeControl';
import { fakeDialogs } from '../fakes/fakeDialogs';
import { createFakeFiles } from '../fakes/fakeFiles';
import { createFakeLocation } from '../fakes/fakeLocation';
import { createFakeNotifications } from '../fakes/fakeNotifications';
import { createFakePhotoPicker } from '../fakes/fakePhotoPicker';
import { createFakePhotoStore } from '../fakes/fakePhotoStore';
import { createFakePrinter } from '../fakes/fakePrinter';
import { createFakeSharing } from '../fakes/fakeSharing';
import { createDatabaseControl, injectSqlFailures } from '../fakes/fakeSqlDriver';

import { downloadFile, pickBrowserFile, pickBrowserPhotoBase64 } from './browserFiles';

const databaseControl = createDatabaseControl();
const connectivity = createFakeConnectivity();
const files = { ...createFakeFiles(), pickFile: pickBrowserFile };
const location = createFakeLocation();
location.walkControl.mode = 'walking';
const notifications = createFakeNotifications();
// Browser flows read the schedules and tap notifications through this global.
Object.assign(window, { fakeNotifications: notifications });
const photoPicker = createFakePhotoPicker(pickBrowserPhotoBase64);
const weatherProvider = createFakeWeather();

export const controls: FakeControl[] = [
  location.control,
  location.walkControl,
  weatherProvider.control,
  connectivity.control,
  notifications.control,
  photoPicker.control,
  files.control,
  databaseControl,
];

// The query string sets initial modes, as in "?Location=denied".
const queryParameters = new URLSearchParams(window.location.search);
for (const control of controls) control.mode = queryParameters.get(control.label) ?? control.mode;

export const dependencies: Dependencies = {
  getDatabase: createDatabaseGetter(async () =>
    injectSqlFailures(await openExpoSqlDriver(), databaseControl),
  ),
  connectivity,
  dialogs: fakeDialogs,
  files,
  location,
  notifications,
  photoPicker,
  photoStore: createFakePhotoStore({
    get: (path) => localStorage.getItem(path) ?? undefined,
    set: (path, base64) => localStorage.setItem(path, base64),
    delete: (path) => localStorage.removeItem(path),
    clear: () => localStorage.clear(),
  }),
  printer: createFakePrinter(files),
  sharing: createFakeSharing(files, downloadFile),
  system: {
    ...expoSystem,
    openAppSettings: async () => showToast('info', 'On a phone, this opens the device settings.'),
    setKeepAwake: async () => undefined,
    setColorScheme: () => undefined,
    playHaptic: () => undefined,
  },
  weatherProvider,
  DateTimePicker: FakeDateTimePicker,
  TileRouteMap: null,
};
