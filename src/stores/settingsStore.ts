import { create } from 'zustand';

import type { Database } from '../database/connection';
import { getSettings, saveSettings } from '../database/settingsRepository';
import { DEFAULT_SETTINGS, type Settings } from '../models/settings';

/** Mirrors the settings table. */
export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS);

/** Call at startup, and after anything but `updateSettings` changes the table. */
export async function loadSettings(database: Database): Promise<void> {
  useSettingsStore.setState(await getSettings(database));
}

/** The store changes only after the write is committed. */
export async function updateSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  await database.runTransaction(async (transaction) =>
    saveSettings(transaction, { ...(await getSettings(transaction)), ...changes }),
  );
  useSettingsStore.setState(changes);
}
