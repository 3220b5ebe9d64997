import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { deleteFlight } from '../../database/flightRepository';
import { deleteHealthNote } from '../../database/healthNoteRepository';
import { deleteWeightLog } from '../../database/weightLogRepository';
import type { Entry } from '../../models/journal/entry';
import { showToast } from '../../utils/toast';
import { useAppContext } from '../useAppContext';

const DELETIONS = {
  flight: { deleteRecord: deleteFlight, noun: 'flight', result: 'Flight deleted' },
  weight: { deleteRecord: deleteWeightLog, noun: 'weight', result: 'Weight deleted' },
  health: { deleteRecord: deleteHealthNote, noun: 'health note', result: 'Health note deleted' },
};

/** Returns a function that confirms with `description`, deletes the entry and closes the screen. */
export function useDeleteEntry({ kind, record }: Entry): (description: string) => Promise<void> {
  const navigation = useNavigation();
  const { database, dialogs } = useAppContext();
  const { deleteRecord, noun, result } = DELETIONS[kind];
  const mutation = useMutation({
    mutationFn: () => deleteRecord(database, record.id),
    onSuccess() {
      if (navigation.isFocused()) navigation.goBack();
      showToast('success', result);
    },
  });

  return async (description) => {
    const choice = await dialogs.showDialog({
      title: `Delete this ${noun}?`,
      message: `${description}. This cannot be undone.`,
      actions: [{ label: 'Delete', value: 'delete', isDestructive: true }],
    });
    if (choice !== null) mutation.mutate();
  };
}
