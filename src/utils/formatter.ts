import { createDateFormatter } from './dateFormatter';
import { createQuantityFormatter, type UnitSettings } from './quantityFormatter';
import type { DeviceLocale } from '../models/locale';

export function createFormatter(locale: DeviceLocale, settings: UnitSettings, today: number) {
  return {
    locale,
    today,
    ...createQuantityFormatter(locale, settings),
    ...createDateFormatter(locale, today),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
