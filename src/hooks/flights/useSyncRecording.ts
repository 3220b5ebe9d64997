import { useRecorder } from './useRecorder';

/** Returns a function to await after deleting rows, which stops a recording whose flight no longer exists. */
export function useSyncRecording(): () => Promise<void> {
  const recorder = useRecorder();
  return () => recorder.sync();
}
