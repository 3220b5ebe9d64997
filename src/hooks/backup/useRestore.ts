import { useMutation } from '@tanstack/react-query';

import type { PickedFile } from '../../device/files';
import { previewRestore, restoreBackup } from '../../services/backup/restoreBackup';
import { loadSettings } from '../../stores/settingsStore';
import { useAppContext } from '../useAppContext';
import { useProgressMutation } from '../useProgressMutation';

/** The three steps of a restore: pick a file, preview it, merge it. */
export function useRestore() {
  const context = useAppContext();

  const preview = useProgressMutation((file: PickedFile, onProgress) =>
    previewRestore(context, file, onProgress),
  );

  const merge = useProgressMutation(async (file: PickedFile, onProgress) => {
    const summary = await restoreBackup(context, file, onProgress);
    await loadSettings(context.database);
    context.system.playHaptic('success');
    return summary;
  });

  const picker = useMutation({
    mutationFn: () => context.files.pickFile(),
    onSuccess(file) {
      if (file === null) return;
      merge.reset();
      preview.mutate(file);
    },
  });

  return { picker, preview, merge };
}
