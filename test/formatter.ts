import type { DeviceLocale } from '../src/models/locale';
import { DEFAULT_SETTINGS } from '../src/models/settings';
import { createFormatter, type Formatter } from '../src/utils/formatter';
import type { UnitSettings } from '../src/utils/quantityFormatter';

export const TEST_LOCALE: DeviceLocale = {
  languageTag: 'en-GB',
  decimalSeparator: '.',
  uses24HourClock: true,
  weekStartsOn: 1,
};

export function buildFormatter(settings: Partial<UnitSettings> = {}, locale = TEST_LOCALE): Formatter {
  return createFormatter(locale, { ...DEFAULT_SETTINGS, ...settings }, Date.now());
}
