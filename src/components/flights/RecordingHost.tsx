export function RecordingHost() {
  return null;
}
