import type { Settings } from './settings';

export const REMINDER_KINDS = ['weight', 'feeding', 'flight'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export function getReminderIdentifier(kind: ReminderKind): string {
  return `${kind}-reminder`;
}

export function listEnabledReminders(settings: Settings): ReminderKind[] {
  return REMINDER_KINDS.filter((kind) => settings[`${kind}ReminderOn`]);
}

/** `timeOfDay` is "HH:mm". */
export function parseTimeOfDay(timeOfDay: string): { hour: number; minute: number } {
  return { hour: Number(timeOfDay.slice(0, 2)), minute: Number(timeOfDay.slice(3)) };
}
