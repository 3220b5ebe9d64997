import type { DeviceLocale } from '../models/locale';

import { createDateFormatter } from './dateFormatter';
import { createQuantityFormatter, type UnitSettings } from './quantityFormatter';

export function createFormatter(locale: DeviceLocale, settings: UnitSettings, today: number) {
  return {
    locale,
    today,
    ...createQuantityFormatter(locale, settings),
    ...createDateFormatter(locale, today),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
