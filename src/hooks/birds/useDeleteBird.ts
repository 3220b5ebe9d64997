import { useMutation } from '@tanstack/react-query';

import { countBirdEntries } from '../../database/birdRepository';
import type { DialogAction } from '../../device/dialogs';
import type { Bird } from '../../models/bird';
import { deleteBirdWithPhoto } from '../../services/birds';
import { showErrorToast, showToast } from '../../utils/toast';
import { useSyncRecording } from '../flights/useSyncRecording';
import { useAppContext } from '../useAppContext';
import { useFormatter } from '../useFormatter';

type Choice = 'delete' | 'archive';

const DELETE_ACTION: DialogAction<Choice> = { label: 'Delete', value: 'delete', isDestructive: true };
const ARCHIVE_ACTION: DialogAction<Choice> = { label: 'Archive instead', value: 'archive' };

/** Returns a function that confirms and then deletes `bird`. The confirmation offers to archive it instead. */
export function useDeleteBird(
  bird: Bird,
  callbacks: { onDeleted: () => void; onArchiveChosen: () => void },
): () => void {
  const context = useAppContext();
  const { formatCount } = useFormatter();
  const syncRecording = useSyncRecording();

  const deletion = useMutation({
    mutationFn: () => deleteBirdWithPhoto(context, bird).finally(syncRecording),
    onSuccess() {
      showToast('success', `${bird.name} deleted`);
      callbacks.onDeleted();
    },
  });

  async function confirmDeletion() {
    const entryCount = await countBirdEntries(context.database, bird.id);
    const canArchive = bird.archivedAt === null && entryCount > 0;
    const choice = await context.dialogs.showDialog({
      title:
        entryCount === 0
          ? `Delete ${bird.name}?`
          : `Delete ${bird.name} and ${formatCount(entryCount, 'entry', 'entries')}?`,
      message: `This cannot be undone.${canArchive ? ' Archiving keeps the history and takes the bird off the Dashboard.' : ''}`,
      actions: canArchive ? [ARCHIVE_ACTION, DELETE_ACTION] : [DELETE_ACTION],
    });
    if (choice === 'delete') deletion.mutate();
    if (choice === 'archive') callbacks.onArchiveChosen();
  }

  return () => void confirmDeletion().catch(showErrorToast);
}
