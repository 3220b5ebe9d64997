import { useEffect } from 'react';

import { useRecorder } from '../../hooks/flights/useRecorder';
import { useRecoveryOffer } from '../../hooks/flights/useRecoveryOffer';
import { useAppContext } from '../../hooks/useAppContext';
import { useRecordingState, useRecordingStore } from '../../stores/recordingStore';
import { showErrorToast } from '../../utils/toast';

const HEARTBEAT_INTERVAL_MS = 1000;

/** Connects the recorder to the UI, whichever screen is open. */
export function RecordingHost() {
  const { system } = useAppContext();
  const recorder = useRecorder();
  const isRecording = useRecordingState() === 'Recording';

  useEffect(() => recorder.subscribe((state) => useRecordingStore.setState(state)), [recorder]);
  useRecoveryOffer();

  useEffect(() => {
    if (!isRecording) return;
    // Commits the elapsed time when no fixes arrive.
    const timer = setInterval(() => recorder.recordFixes([]).catch(showErrorToast), HEARTBEAT_INTERVAL_MS);
    system.setKeepAwake(true).catch(showErrorToast);
    return () => {
      clearInterval(timer);
      system.setKeepAwake(false).catch(showErrorToast);
    };
  }, [isRecording, recorder, system]);

  return null;
}
