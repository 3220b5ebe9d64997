export interface TestTrackPoint {
  lat: number | string;
  lon: number | string;
  time?: string;
}

export function buildGpxSegment(points: readonly TestTrackPoint[]): string {
  const elements = points.map(
    ({ lat, lon, time }) => `<trkpt lat="${lat}" lon="${lon}">${time ? `<time>${time}</time>` : ''}</trkpt>`,
  );
  return `<trkseg>\n${elements.join('\n')}\n</trkseg>`;
}

/** Returns a GPX 1.1 document with one track. */
export function buildGpx(...segments: (readonly TestTrackPoint[])[]): string {
  const track = `<trk>${segments.map(buildGpxSegment).join('')}</trk>`;
  return `<?xml version="1.0"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${track}</gpx>`;
}

/** 1.11 km north in ten minutes, on 10 January 2026 from 09:00 UTC. */
export const TIMED_POINTS = [
  { lat: 51, lon: -1, time: '2026-01-10T09:00:00Z' },
  { lat: 51.005, lon: -1, time: '2026-01-10T09:04:00Z' },
  { lat: 51.01, lon: -1, time: '2026-01-10T09:10:00Z' },
];

export const UNTIMED_POINTS = TIMED_POINTS.map(({ lat, lon }) => ({ lat, lon }));
