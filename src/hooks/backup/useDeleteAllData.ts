import { useMutation } from '@tanstack/react-query';

import { deleteAllData } from '../../services/backup/deleteAllData';
import { loadSettings } from '../../stores/settingsStore';
import { showToast } from '../../utils/toast';
import { useSyncRecording } from '../flights/useSyncRecording';
import { useAppContext } from '../useAppContext';

export function useDeleteAllData() {
  const context = useAppContext();
  const syncRecording = useSyncRecording();
  return useMutation({
    async mutationFn() {
      try {
        await deleteAllData(context);
      } finally {
        // The rows may be gone even though a later step failed. Reminders follow the settings store.
        await Promise.all([loadSettings(context.database), syncRecording()]);
      }
    },
    onSuccess: () => showToast('success', 'All data deleted'),
  });
}
