import type { DeviceLocale } from '../models/locale';

export interface System {
  appVersion: string;
  getLocale(): DeviceLocale;
  createId(): string;
  openAppSettings(): Promise<void>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  /** Applies the theme to native parts, such as alerts, pickers and the keyboard. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
  hideSplashScreen(): void;
  playHaptic(kind: 'keyPress' | 'impact' | 'success'): void;
}
