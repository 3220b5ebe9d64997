import type { ComponentType } from 'react';

import type { Database } from '../database/connection';
import type { Connectivity } from '../device/connectivity';
import type { DateTimePickerProps } from '../device/dateTimePicker';
import type { Dialogs } from '../device/dialogs';
import type { Files } from '../device/files';
import type { LocationSource } from '../device/location';
import type { Notifications } from '../device/notifications';
import type { PhotoPicker } from '../device/photoPicker';
import type { PhotoStore } from '../device/photoStore';
import type { Printer } from '../device/printer';
import type { RouteMapProps } from '../device/routeMap';
import type { Sharing } from '../device/sharing';
import type { System } from '../device/system';
import type { WeatherProvider } from '../device/weather';

/** What an entry point passes to `<App>`. */
export interface Dependencies {
  /** Every successful call resolves to the same connection. A call after a failure retries. */
  getDatabase(): Promise<Database>;
  connectivity: Connectivity;
  dialogs: Dialogs;
  files: Files;
  location: LocationSource;
  notifications: Notifications;
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  printer: Printer;
  sharing: Sharing;
  system: System;
  /** Null in production. */
  weatherProvider: WeatherProvider | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null without a map key. */
  TileRouteMap: ComponentType<RouteMapProps> | null;
}

/** The dependencies once the database is open. A service takes the `Pick` of them that it uses. */
export interface AppContext extends Dependencies {
  database: Database;
}
