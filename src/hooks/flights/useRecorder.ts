import { useMutation } from '@tanstack/react-query';

import type { Recorder } from '../../services/flights/recorder';
import { getRecorder } from '../../services/flights/sharedRecorder';
import { useAppContext } from '../useAppContext';

export function useRecorder(): Recorder {
  return getRecorder(useAppContext());
}

/** Returns a function that runs a recorder command with a haptic, and then calls `onDone` if it succeeded. */
export function useRecorderCommand() {
  const recorder = useRecorder();
  const { location, system } = useAppContext();
  const { mutate } = useMutation({
    async mutationFn(command: 'pause' | 'resume' | 'discard') {
      // A one-time grant expires with the process, so a recovered flight may need the prompt again.
      if (command === 'resume' && (await location.getPermission()) === 'undetermined') {
        await location.requestPermission();
      }
      await recorder[command]();
    },
    onSuccess: () => system.playHaptic('impact'),
  });
  return (command: Parameters<typeof mutate>[0], onDone?: () => void) =>
    mutate(command, { onSuccess: () => onDone?.() });
}
