import { setTimeZone } from '../../../../test/timeZone';
import { buildPreviousDays, buildWeighIn, getTimeAtHour, WEIGH_IN_AT } from '../../../../test/weighIns';
import { buildForecast, type ForecastRecords, planFeedForWeighIn } from '../forecast';

const BAND = { minG: 940, maxG: 960 };
const PREVIOUS_DAYS = buildPreviousDays(5, 950, 72);
const FED_WEIGH_IN = buildWeighIn(0, 950, 30);

function buildRecords(overrides: Partial<ForecastRecords> = {}): ForecastRecords {
  return {
    weighIns: [...PREVIOUS_DAYS, FED_WEIGH_IN],
    kills: [],
    largestFeedG: 120,
    latestHealthNote: null,
    chosenTime: null,
    ...overrides,
  };
}

function buildForecastAtHour(hourOffset: number, overrides: Partial<ForecastRecords> = {}) {
  return buildForecast(buildRecords(overrides), BAND, getTimeAtHour(hourOffset)).forecast;
}

function buildChosenTime(hourOffset: number, weighInId = FED_WEIGH_IN.id) {
  return { chosenTime: { weighInId, at: getTimeAtHour(hourOffset) } };
}

describe('availability', () => {
  it('counts the usable intervals when there are too few', () => {
    const records = buildRecords({ weighIns: PREVIOUS_DAYS.slice(-3) });
    expect(buildForecast(records, BAND, WEIGH_IN_AT)).toEqual({ forecast: null, usableIntervalCount: 2 });
  });

  it('predicts without a plan when there is no band', () => {
    const { forecast } = buildForecast(buildRecords(), null, WEIGH_IN_AT);
    expect(forecast).toMatchObject({ prediction: { weightG: 908 }, plan: null, blocker: 'noBand' });
  });

  it('plans 12 hours after the weigh-in', () => {
    expect(buildForecastAtHour(12)?.plan?.remainingG).toBe(42);
  });

  it('predicts without a plan more than 12 hours after the weigh-in', () => {
    expect(buildForecastAtHour(12.1)).toMatchObject({
      prediction: { weightG: 908 },
      blocker: 'staleWeighIn',
    });
  });

  it('does not predict more than 36 hours after the weigh-in', () => {
    expect(buildForecastAtHour(36.1)).toMatchObject({ prediction: null, blocker: 'beyondHorizon' });
  });

  it('does not predict or plan after a kill', () => {
    const kills = [{ startedAt: getTimeAtHour(1), endedAt: getTimeAtHour(2) }];
    expect(buildForecastAtHour(3, { kills })).toMatchObject({
      prediction: null,
      plan: null,
      blocker: 'kill',
    });
  });

  it('does not predict from a feed that is still blank after 12 hours', () => {
    const weighIns = [...PREVIOUS_DAYS, buildWeighIn(0, 950)];
    expect(buildForecastAtHour(13, { weighIns })).toMatchObject({ prediction: null, blocker: 'unknownFeed' });
  });
});

describe('target time', () => {
  it("defaults to the weigh-in's time on the next day", () => {
    expect(buildForecastAtHour(3)?.plan?.targetAt).toBe(getTimeAtHour(24));
  });

  it('keeps the time of day across a DST change', () => {
    setTimeZone('Europe/London');
    const now = Date.parse('2026-03-28T12:00:00Z');
    const weighIns = buildRecords().weighIns.map((log) => ({
      ...log,
      loggedAt: log.loggedAt + now - WEIGH_IN_AT,
    }));
    const { forecast } = buildForecast(buildRecords({ weighIns }), BAND, now);
    expect(forecast?.plan?.targetAt).toBe(Date.parse('2026-03-29T12:00:00+01:00'));
  });

  it('predicts for now once the default has passed', () => {
    expect(buildForecastAtHour(30)?.prediction?.at).toBe(getTimeAtHour(30));
  });

  it('plans for the chosen time', () => {
    expect(buildForecastAtHour(1, buildChosenTime(20))?.plan?.remainingG).toBe(30);
  });

  it('predicts for a time under 6 hours ahead but plans for the default', () => {
    expect(buildForecastAtHour(1, buildChosenTime(6.5))).toMatchObject({
      prediction: { at: getTimeAtHour(6.5) },
      plan: { targetAt: getTimeAtHour(24) },
    });
  });

  it.each([
    ['has passed', buildChosenTime(2)],
    ['is beyond the horizon', buildChosenTime(37)],
    ['belongs to another weigh-in', buildChosenTime(20, 'earlier-weigh-in')],
  ])('ignores a chosen time that %s', (_, overrides) => {
    expect(buildForecastAtHour(3, overrides)?.prediction?.at).toBe(getTimeAtHour(24));
  });
});

describe('planFeedForWeighIn', () => {
  it('plans for an unsaved weigh-in', () => {
    const records = buildRecords({ weighIns: PREVIOUS_DAYS });
    expect(planFeedForWeighIn(records, buildWeighIn(0, 945), BAND, WEIGH_IN_AT)?.remainingG).toBe(77);
  });

  it('replaces the stored weigh-in with the same id', () => {
    const records = buildRecords({ weighIns: [...PREVIOUS_DAYS, { ...FED_WEIGH_IN, weightG: 9550 }] });
    const correctedWeighIn = { ...FED_WEIGH_IN, weightG: 955 };
    expect(planFeedForWeighIn(records, correctedWeighIn, BAND, WEIGH_IN_AT)?.targetG).toBe(950);
  });

  it('returns null for a weigh-in before the latest', () => {
    expect(planFeedForWeighIn(buildRecords(), buildWeighIn(-2, 945), BAND, WEIGH_IN_AT)).toBeNull();
  });
});
