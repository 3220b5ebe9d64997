import { create } from 'zustand';

import { IDLE_RECORDER_STATE, type RecorderState } from '../services/flights/recorder';

/** Mirrors the recorder. It changes every second while recording, so select as little as possible. */
export const useRecordingStore = create<RecorderState>(() => IDLE_RECORDER_STATE);

export function useRecordingState() {
  return useRecordingStore((state) => state.recording?.flight.state ?? null);
}
