import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Linking } from 'react-native';

import type { DeviceLocale } from '../models/locale';

import type { System } from './system';

const KEEP_AWAKE_TAG = 'recording';

const HAPTIC_PLAYERS = {
  keyPress: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

function getLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    // Number fields and the keypad use Latin digits, with a point or a comma.
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
    uses24HourClock: calendar.uses24hourClock,
    // expo-localization numbers the weekdays from Sunday = 1.
    weekStartsOn: (calendar.firstWeekday === null
      ? 1
      : calendar.firstWeekday - 1) as DeviceLocale['weekStartsOn'],
  };
}

export const expoSystem: System = {
  appVersion: Constants.expoConfig?.version ?? 'unknown',
  getLocale,
  createId: randomUUID,
  openAppSettings: () => Linking.openSettings(),
  setKeepAwake: (isEnabled) =>
    isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
  hideSplashScreen: () => SplashScreen.hide(),
  playHaptic: (kind) => void HAPTIC_PLAYERS[kind]().catch(console.warn),
};
