import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '../models/settings';

import type { SqlExecutor } from './connection';
import { defineTable, upsertRow } from './table';

const SETTINGS_TABLE = defineTable<Settings & { id: number }>('settings', {
  id: null,
  ...settingsSchema.shape,
});

export async function getSettings(executor: SqlExecutor): Promise<Settings> {
  const row = await executor.getFirst<Record<keyof Settings, string | number>>('SELECT * FROM settings');
  if (row === null) return DEFAULT_SETTINGS;
  return settingsSchema.parse({
    ...row,
    showGramTenths: row.showGramTenths === 1,
    weightReminderOn: row.weightReminderOn === 1,
    feedingReminderOn: row.feedingReminderOn === 1,
    flightReminderOn: row.flightReminderOn === 1,
    autoWeather: row.autoWeather === 1,
  });
}

export function saveSettings(executor: SqlExecutor, settings: Settings): Promise<void> {
  return upsertRow(executor, SETTINGS_TABLE, { id: 1, ...settings });
}
