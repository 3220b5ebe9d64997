import { useEffect } from 'react';

import { useRecorder } from '../../hooks/flights/useRecorder';
import { useRecoveryOffer } from '../../hooks/flights/useRecoveryOffer';
import { useAppContext } from '../../hooks/useAppContext';
import { HEARTBEAT_INTERVAL_MS, IDLE_RECORDER_STATE } from '../../services/flights/recorder';
import { useRecordingState, useRecordingStore } from '../../stores/recordingStore';
import { showErrorToast } from '../../utils/toast';

/** Connects the recorder to the UI, whichever screen is open. */
export function RecordingHost() {
  const { system } = useAppContext();
  const recorder = useRecorder();
  const isRecording = useRecordingState() === 'Recording';

  useEffect(() => {
    const unsubscribe = recorder.subscribe((state) => useRecordingStore.setState(state));
    return () => {
      unsubscribe();
      useRecordingStore.setState(IDLE_RECORDER_STATE);
    };
  }, [recorder]);

  useRecoveryOffer();

  useEffect(() => {
    if (!isRecording) return;
    const timer = setInterval(() => recorder.recordFixes([]).catch(showErrorToast), HEARTBEAT_INTERVAL_MS);
    system.setKeepAwake(true).catch(showErrorToast);
    return () => {
      clearInterval(timer);
      system.setKeepAwake(false).catch(showErrorToast);
    };
  }, [isRecording, recorder, system]);

  return null;
}
