import type { EntryKind } from '../../models/journal/entry';

export const ENTRY_KIND_LABELS: Record<EntryKind, string> = {
  flight: 'Flights',
  weight: 'Weight',
  health: 'Health',
};

export const ENTRY_SCREEN_TITLES: Record<EntryKind, string> = {
  flight: 'Flight',
  weight: 'Weight',
  health: 'Health Note',
};
