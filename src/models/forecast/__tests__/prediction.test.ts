import { buildPreviousDays, buildWeighIn, getTimeAtHour, WEIGH_IN_AT } from '../../../../test/weighIns';
import type { Kill, WeighIn } from '../history';
import { backtestWeighIn, measureUsualError, predictBandPeriod, predictWeightG } from '../prediction';

const STEADY_DAYS = buildPreviousDays(4, 950, 72);

function backtestLast(weighIns: WeighIn[], kills: Kill[] = []) {
  return backtestWeighIn({ weighIns, kills }, weighIns.length - 1);
}

it('predicts weight + feed - rate * hours', () => {
  expect(predictWeightG(buildWeighIn(0, 950, 70), 3, getTimeAtHour(20))).toBe(960);
});

it('predicts when the weight crosses each bound of the band', () => {
  expect(predictBandPeriod(buildWeighIn(0, 950, 70), 3, { minG: 930, maxG: 960 })).toEqual({
    entersAt: getTimeAtHour(20),
    leavesAt: getTimeAtHour(30),
  });
});

describe('backtestWeighIn', () => {
  it('ignores the predicted row and later rows', () => {
    const weighIns = [...STEADY_DAYS, buildWeighIn(0, 1, 2000), buildWeighIn(24, 1, 2000)];
    expect(backtestWeighIn({ weighIns, kills: [] }, STEADY_DAYS.length)).toBe(950);
  });

  it('returns null when the predicted row would be the third interval', () => {
    expect(backtestLast(STEADY_DAYS)).toBeNull();
  });

  it('returns null after a blank feed', () => {
    expect(backtestLast([...STEADY_DAYS, buildWeighIn(0, 950), buildWeighIn(24, 950)])).toBeNull();
  });

  it('returns null more than 36 hours after the previous row', () => {
    expect(backtestLast([...STEADY_DAYS, buildWeighIn(13, 950)])).toBeNull();
  });

  it('returns null after a kill', () => {
    const kill = { startedAt: getTimeAtHour(-3), endedAt: getTimeAtHour(-2) };
    expect(backtestLast([...STEADY_DAYS, buildWeighIn(0, 950)], [kill])).toBeNull();
  });
});

describe('measureUsualError', () => {
  it('returns the mean absolute error of the back-tested weigh-ins', () => {
    const weighIns = [...buildPreviousDays(6, 950, 72), buildWeighIn(0, 941)];
    expect(measureUsualError({ weighIns, kills: [] }, WEIGH_IN_AT)).toEqual({
      errorG: 3,
      predictionCount: 3,
    });
  });

  it('returns null for two back-tested weigh-ins', () => {
    expect(measureUsualError({ weighIns: buildPreviousDays(6, 950, 72), kills: [] }, WEIGH_IN_AT)).toBeNull();
  });
});
