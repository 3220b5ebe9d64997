import { useMutation } from '@tanstack/react-query';

import type { Settings } from '../models/settings';
import { updateSettings } from '../stores/settingsStore';

import { useAppContext } from './useAppContext';

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { database } = useAppContext();
  return useMutation({ mutationFn: (changes: Partial<Settings>) => updateSettings(database, changes) })
    .mutate;
}
