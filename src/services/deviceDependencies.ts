import { Platform } from 'react-native';

import { createDatabaseGetter } from '../database/openDatabase';
import { AndroidDateTimePicker } from '../device/AndroidDateTimePicker';
import { getTileRouteMap } from '../device/GoogleRouteMap';
import { IosDateTimePicker } from '../device/IosDateTimePicker';
import { expoFiles } from '../device/expoFiles';
import { expoLocation } from '../device/expoLocation';
import { expoNotifications } from '../device/expoNotifications';
import { expoPhotoPicker } from '../device/expoPhotoPicker';
import { expoPhotoStore } from '../device/expoPhotoStore';
import { expoPrinter } from '../device/expoPrinter';
import { expoSharing } from '../device/expoSharing';
import { openExpoSqlDriver } from '../device/expoSqlDriver';
import { expoSystem } from '../device/expoSystem';
import { nativeDialogs } from '../device/nativeDialogs';
import { netInfoConnectivity } from '../device/netInfoConnectivity';

import type { Dependencies } from './dependencies';

/** The real adapters, for a phone. */
export const deviceDependencies: Dependencies = {
  getDatabase: createDatabaseGetter(openExpoSqlDriver),
  connectivity: netInfoConnectivity,
  dialogs: nativeDialogs,
  files: expoFiles,
  location: expoLocation,
  notifications: expoNotifications,
  photoPicker: expoPhotoPicker,
  photoStore: expoPhotoStore,
  printer: expoPrinter,
  sharing: expoSharing,
  system: expoSystem,
  weatherProvider: null,
  DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
  TileRouteMap: getTileRouteMap(),
};
