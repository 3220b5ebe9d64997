import { buildPreviousDays, buildWeighIn, getTimeAtHour, WEIGH_IN_AT } from '../../../../test/weighIns';
import type { Kill, WeighIn } from '../history';
import { estimateLossRate } from '../lossRate';

function estimateRate(weighIns: WeighIn[], kills: Kill[] = []) {
  return estimateLossRate({ weighIns, kills }, WEIGH_IN_AT);
}

it('computes (previous weight + feed - next weight) / hours', () => {
  const { intervals } = estimateRate([buildWeighIn(-20, 950, 70), buildWeighIn(0, 960, 5)]);
  expect(intervals).toEqual([{ endedAt: WEIGH_IN_AT, lossG: 60, hours: 20, lossGPerHour: 3 }]);
});

it('returns no rate for two usable intervals', () => {
  expect(estimateRate(buildPreviousDays(3, 950, 72)).gPerHour).toBeNull();
});

it('returns a rate for three usable intervals', () => {
  expect(estimateRate(buildPreviousDays(4, 950, 72)).gPerHour).toBe(3);
});

it('is not moved by one mistyped feed', () => {
  const weighIns = [...buildPreviousDays(4, 950, 72), buildWeighIn(-12, 950, 720), buildWeighIn(0, 950)];
  expect(estimateRate(weighIns).gPerHour).toBe(3);
});

it('averages the two middle rates of an even count', () => {
  const weighIns = [24, 48, 72, 96, 0].map((feedG, index) => buildWeighIn(24 * (index - 4), 950, feedG));
  expect(estimateRate(weighIns).gPerHour).toBe(2.5);
});

it('uses only the last seven intervals', () => {
  const weighIns = buildPreviousDays(14, 950, 72).map((log, index) =>
    index < 9 ? { ...log, feedG: 240 } : log,
  );
  expect(estimateRate(weighIns).gPerHour).toBe(3);
});

it.each([
  [5.9, 0],
  [6, 1],
  [36, 1],
  [36.1, 0],
])('for weigh-ins %d hours apart finds %d intervals', (hours, expectedCount) => {
  const { intervals } = estimateRate([buildWeighIn(-hours, 950, 70), buildWeighIn(0, 950)]);
  expect(intervals).toHaveLength(expectedCount);
});

it('excludes an interval that starts more than 14 days ago', () => {
  expect(estimateRate([buildWeighIn(-337, 950, 70), buildWeighIn(-313, 950)]).intervals).toEqual([]);
});

it('excludes an interval with a blank feed', () => {
  expect(estimateRate([buildWeighIn(-24, 950, null), buildWeighIn(0, 900)]).intervals).toEqual([]);
});

it('includes an interval with a feed of zero', () => {
  expect(estimateRate([buildWeighIn(-24, 950, 0), buildWeighIn(0, 900)]).intervals).toHaveLength(1);
});

it.each([1020, 1030])('excludes an interval without loss, ending at %d g', (weightG) => {
  expect(estimateRate([buildWeighIn(-24, 950, 70), buildWeighIn(0, weightG)]).intervals).toEqual([]);
});

it('excludes only the interval that contains a kill', () => {
  const weighIns = [...buildPreviousDays(2, 950, 72), buildWeighIn(0, 950)];
  const kill = { startedAt: getTimeAtHour(-47), endedAt: getTimeAtHour(-46) };
  expect(estimateRate(weighIns, [kill]).intervals).toMatchObject([{ endedAt: WEIGH_IN_AT }]);
});
