function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "42:18" or "1:02:03". */
export function formatStopwatch(durationSec: number): string {
  const hours = Math.floor(durationSec / 3600);
  const minutes = Math.floor(durationSec / 60) % 60;
  const minutesAndSeconds = `${padTwoDigits(minutes)}:${padTwoDigits(Math.floor(durationSec % 60))}`;
  return hours === 0 ? minutesAndSeconds : `${hours}:${minutesAndSeconds}`;
}

/** "45 s", "42 min" or "1 h 5 min". */
export function formatDuration(durationSec: number): string {
  if (durationSec < 60) return `${Math.floor(durationSec)} s`;
  const totalMinutes = Math.round(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
