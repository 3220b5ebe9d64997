import { createMemoryFile } from '../../../../dev/fakes/fakeFiles';
import { buildGpx, buildGpxSegment, TIMED_POINTS, UNTIMED_POINTS } from '../../../../test/gpx';
import { MAX_GPX_POINT_COUNT } from '../../../models/gpxTrack';
import { readGpxFile } from '../readGpxFile';

const SEGMENT = buildGpxSegment(TIMED_POINTS);

function readGpx(text: string, encoding: BufferEncoding = 'utf8') {
  return readGpxFile(createMemoryFile('track.gpx', Buffer.from(text, encoding)));
}

function expectRefusal(result: Promise<unknown>, userMessage: string) {
  return expect(result).rejects.toMatchObject({ userMessage: expect.stringContaining(userMessage) });
}

it('reads the points, distance and duration', async () => {
  const track = await readGpx(buildGpx(TIMED_POINTS));
  expect(track).toMatchObject({ segmentCount: 1, durationSec: 600, distanceM: expect.closeTo(1111.95, 2) });
  expect(track.points[1]).toEqual({
    segmentIndex: 0,
    lat: 51.005,
    lon: -1,
    recordedAt: Date.parse('2026-01-10T09:04:00Z'),
  });
});

it('excludes the gap between segments from the distance', async () => {
  const { distanceM } = await readGpx(buildGpx(TIMED_POINTS, [{ lat: 40, lon: 10 }]));
  expect(distanceM).toBeCloseTo(1111.95, 2);
});

it('numbers the segments of GPX 1.0 tracks in order and skips empty ones', async () => {
  const { points } = await readGpx(
    `<gpx version="1.0"><trk><trkseg/></trk><trk>${SEGMENT}</trk><trk/><trk>${SEGMENT}</trk></gpx>`,
  );
  expect(points.map(({ segmentIndex }) => segmentIndex)).toEqual([0, 0, 0, 1, 1, 1]);
});

it('keeps repeated points and jumps, which a recording would filter', async () => {
  const { points } = await readGpx(buildGpx([51, 51, 10, 51].map((lat) => ({ lat, lon: 0 }))));
  expect(points.map(({ lat }) => lat)).toEqual([51, 51, 10, 51]);
});

it('has no time span for a track without times', async () => {
  expect(await readGpx(buildGpx(UNTIMED_POINTS))).toMatchObject({ durationSec: 0, timeSpan: null });
});

it('ignores the times of metadata, waypoints and extensions', async () => {
  const time = '<time>2020-01-01T00:00:00Z</time>';
  const point = `<trkpt lat="1" lon="2"><extensions>${time}</extensions></trkpt>`;
  const { points } = await readGpx(
    `<gpx>${time}<trk><trkseg>${point}</trkseg></trk><wpt lat="3" lon="4">${time}</wpt></gpx>`,
  );
  expect(points).toEqual([{ segmentIndex: 0, lat: 1, lon: 2, recordedAt: null }]);
});

it.each([
  ['a byte order mark', `\uFEFF${buildGpx(TIMED_POINTS)}`],
  ['leading white space', `\n ${buildGpx(TIMED_POINTS)}`],
  ['namespace prefixes', `<gpx><trk>${SEGMENT}</trk></gpx>`.replace(/<\/?/g, '$&g:')],
  ['times in CDATA', buildGpx(TIMED_POINTS).replace(/<time>(.*?)</g, '<time><![CDATA[$1]]><')],
  ['a point in a comment', `<gpx><trk><!-- <trkpt lat="0" lon="0"/> -->${SEGMENT}</trk></gpx>`],
])('reads a file with %s', async (_description, text) => {
  expect(await readGpx(text)).toEqual(await readGpx(buildGpx(TIMED_POINTS)));
});

it('reads a Latin-1 file with an accented track name', async () => {
  const { points } = await readGpx(`<gpx><trk><name>Forêt</name>${SEGMENT}</trk></gpx>`, 'latin1');
  expect(points).toHaveLength(3);
});

it.each([
  ['an empty file', ''],
  ['a CSV file', 'Date,Weight\n2026-01-10,200\n'],
  ['a KML file', '<kml><Document/></kml>'],
  ['binary data', '\u000e\u0010\u0000.FIT'],
])('refuses %s as not GPX', (_description, text) => expectRefusal(readGpx(text), 'not a GPX file'));

it('refuses a truncated file, with its line number', () =>
  expectRefusal(readGpx(buildGpx(TIMED_POINTS).slice(0, -40)), 'cut short at line 5'));

it('refuses a file that uses a declared entity', () =>
  expectRefusal(
    readGpx(`<!DOCTYPE gpx [<!ENTITY a "b">]><gpx><trk><name>&a;</name>${SEGMENT}</trk></gpx>`),
    'damaged',
  ));

it('refuses a point with an invalid position, with its line number', () =>
  expectRefusal(readGpx(buildGpx([...TIMED_POINTS, { lat: 91, lon: 0 }])), 'point at line 6'));

it('refuses a file with only waypoints and a planned route', () =>
  expectRefusal(
    readGpx('<gpx><wpt lat="1" lon="2"/><rte><rtept lat="1" lon="2"/></rte></gpx>'),
    'no recorded track',
  ));

it('refuses more than MAX_GPX_POINT_COUNT points', () =>
  expectRefusal(
    readGpx(buildGpx(Array(MAX_GPX_POINT_COUNT + 1).fill({ lat: 1, lon: 2 }))),
    'more than 100,000 points',
  ));

it('refuses a file above the size limit', () =>
  expectRefusal(
    readGpxFile(createMemoryFile('a.gpx', new Uint8Array(21 * 1024 * 1024))),
    'larger than 20 MB',
  ));
