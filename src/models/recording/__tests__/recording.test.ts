import { DEFAULT_HUNT, type Hunt, measureHunt, recordFixes } from '../../../../dev/simulatedHunt';
import { buildFix } from '../../../../test/fixes';
import { createEmptyFlight } from '../../flight';
import { MAX_OUTLINE_POINT_COUNT } from '../../flights/routeOutline';
import type { LocationFix } from '../fix';
import { extendRecording, pauseRecording, startRecording } from '../recording';

const HOUR_SEC = 3600;

function startAt(startedAt: number) {
  return startRecording(createEmptyFlight({ id: 'flight', birdId: 'bird', startedAt, source: 'GPS' }));
}

/** One fix a second from 0 to `durationSec`. By default, a walk north at 1 m/s. */
function buildWalk(
  durationSec: number,
  getFields: (second: number) => Parameters<typeof buildFix>[0] = () => ({}),
): LocationFix[] {
  return Array.from({ length: durationSec + 1 }, (_, second) =>
    buildFix({ northM: second, timestamp: second * 1000, ...getFields(second) }),
  );
}

describe('distance', () => {
  it('includes both legs of a right angle', () => {
    const fixes = buildWalk(120, (second) => (second > 60 ? { northM: 60, eastM: second - 60 } : {}));
    expect(recordFixes(fixes).flight.distanceM).toBeGreaterThan(120 * 0.97);
  });

  it('includes a short walk out and back', () => {
    const fixes = buildWalk(80, (second) => ({ northM: 40 - Math.abs(40 - second) }));
    expect(recordFixes(fixes).flight.distanceM).toBeGreaterThan(80 * 0.95);
  });

  it('includes driving after a falcon', () => {
    const fixes = buildWalk(20, (second) => ({ northM: second ** 2 }));
    expect(recordFixes(fixes).flight.distanceM).toBeCloseTo(400, 0);
  });

  it.each([
    ['one fix 40 m to the side', 1, 40],
    ['eight fixes 200 m to the side', 8, 200],
  ])('ignores %s', (_description, fixCount, eastM) => {
    const fixes = buildWalk(200, (second) => (second >= 50 && second < 50 + fixCount ? { eastM } : {}));
    expect(recordFixes(fixes).flight.distanceM).toBeCloseTo(200, 0);
  });

  it('continues in a new segment after a lasting jump', () => {
    const { flight, lastPoint } = recordFixes(
      buildWalk(200, (second) => (second > 100 ? { eastM: 5000 } : {})),
    );
    expect(flight.distanceM).toBeCloseTo(199, 0);
    expect(lastPoint?.segmentIndex).toBe(1);
  });

  it('does not count the convergence of a coarse first fix', () => {
    const fixes = buildWalk(100, (second) => (second === 0 ? { northM: -40, accuracyM: 48 } : {}));
    expect(recordFixes(fixes).flight.distanceM).toBeCloseTo(99, 0);
  });

  it('ignores a repeated timestamp', () => {
    const fixes = [...buildWalk(100), buildFix({ northM: 108, timestamp: 100_000 })];
    expect(recordFixes(fixes).flight.distanceM).toBeCloseTo(100, 0);
  });

  it('accepts fixes after one from the future', () => {
    const recording = extendRecording(startAt(0), [buildFix({ timestamp: 86_400_000 })], 0);
    const extended = extendRecording(recording, buildWalk(100), 100_000);
    expect(pauseRecording(extended, 100_000).flight.distanceM).toBeCloseTo(100, 0);
  });

  it('sorts a batch by timestamp', () => {
    const recording = extendRecording(startAt(0), buildWalk(100).reverse(), 100_000);
    expect(pauseRecording(recording, 100_000).flight.distanceM).toBeCloseTo(100, 0);
  });
});

describe('simulated hunts', () => {
  const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);
  const measureHunts = (hunt: Hunt, accuracyM: number) =>
    SEEDS.map((seed) => measureHunt(hunt, accuracyM, seed));

  it.each([3, 5, 8, 10])('measures each within 3%% at %d m accuracy', (accuracyM) => {
    const errors = measureHunts(DEFAULT_HUNT, accuracyM).map(({ relativeError }) => Math.abs(relativeError));
    expect(Math.max(...errors)).toBeLessThan(0.03);
  });

  it('does not count white jitter as turns', () => {
    const results = measureHunts({ ...DEFAULT_HUNT, jitterFraction: 0.6 }, 3);
    expect(Math.max(...results.map(({ relativeError }) => relativeError))).toBeLessThan(0.03);
  });

  it('draws each route within four times the accuracy of the true path', () => {
    const deviationsM = measureHunts(DEFAULT_HUNT, 5).map((result) => result.getMaxDeviationM());
    expect(Math.max(...deviationsM)).toBeLessThan(20);
  });
});

describe('duration', () => {
  it('is 1,200 s from 02:50+02:00 to 02:10+01:00', () => {
    const recording = startAt(Date.parse('2026-10-25T02:50:00+02:00'));
    expect(pauseRecording(recording, Date.parse('2026-10-25T02:10:00+01:00')).flight.durationSec).toBe(1200);
  });

  it('carries on after the clock is set back', () => {
    const beforeChange = extendRecording(startAt(3_600_000), [], 3_660_000);
    const afterChange = extendRecording(beforeChange, [], 0);
    const { flight } = pauseRecording(extendRecording(afterChange, buildWalk(100), 100_000), 100_000);
    expect(flight).toMatchObject({ durationSec: 160, distanceM: expect.closeTo(100, 0) });
  });
});

it('holds a bounded outline after six hours at 1 Hz', () => {
  const { outline, lastPoint } = recordFixes(buildWalk(6 * HOUR_SEC, (second) => ({ northM: 10 * second })));
  expect(lastPoint?.seq).toBeGreaterThan(MAX_OUTLINE_POINT_COUNT);
  expect(outline.points.length).toBeLessThanOrEqual(MAX_OUTLINE_POINT_COUNT);
});
