import type { TrackPoint } from '../../models/gpxTrack';
import { roundToDecimals } from '../../models/units';
import { escapeMarkup, XML_DECLARATION } from '../../utils/markup';

/** About 0.1 mm. */
const COORDINATE_DECIMAL_COUNT = 9;

/** The GPX schema allows no exponent. */
function formatDegrees(degrees: number): string {
  return degrees.toFixed(COORDINATE_DECIMAL_COUNT).replace(/0{1,8}$/, '');
}

function formatPoint({ lat, lon, recordedAt }: TrackPoint): string {
  // The schema's range for longitude excludes +180.
  const wrappedLon = roundToDecimals(lon, COORDINATE_DECIMAL_COUNT) === 180 ? -180 : lon;
  const time = recordedAt === null ? '' : `<time>${new Date(recordedAt).toISOString()}</time>`;
  return `      <trkpt lat="${formatDegrees(lat)}" lon="${formatDegrees(wrappedLon)}">${time}</trkpt>\n`;
}

export function formatGpxHeader(trackName: string): string {
  return (
    XML_DECLARATION +
    '<gpx version="1.1" creator="Tiercel" xmlns="http://www.topografix.com/GPX/1/1">\n' +
    `  <trk>\n    <name>${escapeMarkup(trackName)}</name>\n    <trkseg>\n`
  );
}

/** `previous` is the point before the first of `points`, if there is one. */
export function formatGpxPoints(points: readonly TrackPoint[], previous: TrackPoint | undefined): string {
  return points
    .map((point, index) => {
      const { segmentIndex } = points[index - 1] ?? previous ?? point;
      const segmentBreak = segmentIndex === point.segmentIndex ? '' : '    </trkseg>\n    <trkseg>\n';
      return segmentBreak + formatPoint(point);
    })
    .join('');
}

export const GPX_FOOTER = '    </trkseg>\n  </trk>\n</gpx>\n';
