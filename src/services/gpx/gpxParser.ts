import { SaxesParser } from 'saxes';

import { UserFacingError } from '../../models/errors';
import {
  MAX_GPX_POINT_COUNT,
  parseGpxCoordinate,
  parseGpxTime,
  type TrackPoint,
} from '../../models/gpxTrack';

const SEGMENT_PATH = '/gpx/trk/trkseg';
const POINT_PATH = `${SEGMENT_PATH}/trkpt`;
const TIME_PATH = `${POINT_PATH}/time`;

function createNotGpxError(cause: string): UserFacingError {
  return new UserFacingError(
    `File is not GPX: ${cause}`,
    'This is not a GPX file. Export the track as GPX from the app that recorded it.',
  );
}

function createMalformedXmlError(cause: Error, lineNumber: number): UserFacingError {
  return new UserFacingError(
    `GPX is not well-formed XML: ${cause.message}`,
    `This file is damaged or cut short at line ${lineNumber}. Export the track again.`,
    { cause },
  );
}

function createPointLimitError(): UserFacingError {
  return new UserFacingError(
    `GPX point count exceeds ${MAX_GPX_POINT_COUNT}`,
    `This file has more than ${MAX_GPX_POINT_COUNT.toLocaleString('en')} points. Export one flight at a time.`,
  );
}

function parseCoordinates(attributes: Record<string, string>, lineNumber: number) {
  const lat = parseGpxCoordinate(attributes.lat, 90);
  const lon = parseGpxCoordinate(attributes.lon, 180);
  if (lat !== null && lon !== null) return { lat, lon };
  throw new UserFacingError(
    `trkpt at line ${lineNumber} has invalid coordinates: lat ${attributes.lat}, lon ${attributes.lon}`,
    `The point at line ${lineNumber} has no valid position. Export the track again.`,
  );
}

/**
 * Returns a streaming parser that passes each track point to `points`, ignoring waypoints, planned routes
 * and extensions. Its `write` and `close` throw UserFacingError. It never expands a declared entity.
 */
export function createGpxParser(points: TrackPoint[]): SaxesParser {
  const parser = new SaxesParser();
  /** The path of each open element, without namespace prefixes. */
  const openPaths: string[] = [];
  let hasRoot = false;
  let segmentIndex = 0;
  let timeText = '';

  function appendText(text: string) {
    if (openPaths.at(-1) === TIME_PATH) timeText += text;
  }

  parser.on('error', (error) => {
    throw hasRoot ? createMalformedXmlError(error, parser.line) : createNotGpxError(error.message);
  });
  parser.on('text', appendText);
  parser.on('cdata', appendText);

  parser.on('opentag', ({ name, attributes }) => {
    const path = `${openPaths.at(-1) ?? ''}/${name.slice(name.indexOf(':') + 1)}`;
    if (!hasRoot && path !== '/gpx') throw createNotGpxError(`the root element is ${name}`);
    hasRoot = true;
    openPaths.push(path);
    if (path === SEGMENT_PATH) segmentIndex = (points.at(-1)?.segmentIndex ?? -1) + 1;
    if (path !== POINT_PATH) return;
    if (points.length === MAX_GPX_POINT_COUNT) throw createPointLimitError();
    points.push({ segmentIndex, ...parseCoordinates(attributes, parser.line), recordedAt: null });
  });

  parser.on('closetag', () => {
    const point = points.at(-1);
    if (openPaths.pop() === TIME_PATH && point) point.recordedAt = parseGpxTime(timeText);
    timeText = '';
  });

  return parser;
}
