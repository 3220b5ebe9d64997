import { getDayOfYear } from 'date-fns/getDayOfYear';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { Bird } from '../../src/models/bird';
import type { Flight, RoutePoint } from '../../src/models/flight';
import { convertToRadians, EARTH_RADIUS_M, getRouteDistanceM } from '../../src/models/geometry';
import { type HealthNote, MOLT_STAGES } from '../../src/models/healthNote';
import type { WeightLog } from '../../src/models/weightLog';
import type { Random } from '../random';

import type { SampleBird } from './sampleBirds';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const CONDITIONING_DAY_COUNT = 30;
const MOLT_PEAK_DAY_OF_YEAR = 175;
const ROUTE_STEP_M = 25;
const ROUTE_STEP_MS = 30_000;

const WEIGHT_NOTES = [
  'Keen, came straight to the fist.',
  'Frost overnight.',
  'Bathed and weathered all morning.',
];
const FLIGHT_NOTES = ['Followed on well along the top hedge.', 'Took the second slip from the oak.', null];
const HEALTH_NOTES = [
  'Feet clean, talons sharp.',
  'Beak coped.',
  'Second deck feather bent; straightened in warm water.',
];

export function generateBird(sample: SampleBird, id: string, createdAt: number): Bird {
  const { name, species, sex, trainingStage, status, ringId, targetMinG, targetMaxG } = sample;
  return {
    id,
    name,
    species,
    sex,
    trainingStage,
    status,
    ringId,
    targetMinG,
    targetMaxG,
    hatchYear: new Date(createdAt).getFullYear() - 1,
    photoUri: null,
    archiveReason: null,
    archivedAt: null,
    createdAt,
    updatedAt: createdAt,
  };
}

/** A bird is fed up from May to July for the molt, and brought down again from August. */
function getMoltGainFraction(timestamp: number): number {
  const daysFromPeak = Math.abs(getDayOfYear(timestamp) - MOLT_PEAK_DAY_OF_YEAR);
  return Math.min(0.12, Math.max(0, 0.003 * (85 - daysFromPeak)));
}

/** Simulates a bird that starts heavy and, outside the molt, is fed towards the middle of its band. */
export function generateWeightLogs(
  sample: SampleBird,
  birdId: string,
  dayCount: number,
  now: number,
  random: Random,
): WeightLog[] {
  const midBandG = (sample.targetMinG + sample.targetMaxG) / 2;
  const bandWidthG = sample.targetMaxG - sample.targetMinG;
  const dailyLossG = 0.75 * midBandG ** 0.67;
  const times = Array.from({ length: dayCount }, (_, index) => {
    const dayStart = startOfDay(subDays(now, dayCount - 1 - index)).getTime();
    return dayStart + sample.weighInHour * HOUR_MS + Math.floor(random.getUniform() * 40) * MINUTE_MS;
  }).filter((loggedAt) => loggedAt <= now);

  let weightG = midBandG * 1.08;
  return times.map((loggedAt, index): WeightLog => {
    if (index === times.length - 1) weightG += sample.lastWeightOffsetG;
    const conditioningFraction = 0.08 * Math.max(0, 1 - index / CONDITIONING_DAY_COUNT);
    const targetG = midBandG * (1 + Math.max(conditioningFraction, getMoltGainFraction(loggedAt)));
    const feedG = Math.max(
      5,
      Math.round(dailyLossG + (targetG - weightG) / 3 + (random.getGaussian() * bandWidthG) / 5),
    );
    const response = Math.round(
      5 - (1.4 * Math.abs(weightG - midBandG)) / bandWidthG - random.getUniform() / 2,
    );
    const weightLog: WeightLog = {
      id: `${birdId}-weight-${index}`,
      birdId,
      loggedAt,
      weightG: Math.round(weightG),
      feedG,
      foodType: sample.foodType,
      note: sample.note ?? (random.getUniform() < 0.15 ? random.pickItem(WEIGHT_NOTES) : null),
      response: Math.max(1, response),
      casting: index % 2 === 0 ? 'Normal' : null,
      mutes: index % 5 === 0 ? 'Normal' : null,
      updatedAt: loggedAt,
    };
    weightG += feedG - dailyLossG * (1 + 0.05 * random.getGaussian());
    return weightLog;
  });
}

export function generateRoute(
  flightId: string,
  startedAt: number,
  pointCount: number,
  random: Random,
): RoutePoint[] {
  const stepDegrees = ROUTE_STEP_M / (convertToRadians(1) * EARTH_RADIUS_M);
  let [lat, lon, headingRad] = [51.05, -1.31, random.getUniform() * 2 * Math.PI];
  return Array.from({ length: pointCount }, (_, seq) => {
    headingRad += 0.04 + 0.3 * random.getGaussian();
    lat += stepDegrees * Math.cos(headingRad);
    lon += (stepDegrees * Math.sin(headingRad)) / Math.cos(convertToRadians(lat));
    return {
      flightId,
      seq,
      segmentIndex: 0,
      lat,
      lon,
      accuracyM: 5,
      recordedAt: startedAt + seq * ROUTE_STEP_MS,
    };
  });
}

/** Generates a flight an hour after `weightLog`. */
export function generateFlight(sample: SampleBird, weightLog: WeightLog, hasRoute: boolean, random: Random) {
  const id = `${weightLog.id}-flight`;
  const startedAt = weightLog.loggedAt + HOUR_MS;
  const stepCount = 40 + Math.floor(random.getUniform() * 80);
  const endedAt = startedAt + stepCount * ROUTE_STEP_MS;
  const routePoints = hasRoute ? generateRoute(id, startedAt, stepCount + 1, random) : [];
  const flight: Flight = {
    id,
    birdId: weightLog.birdId,
    startedAt,
    endedAt,
    durationSec: (endedAt - startedAt) / 1000,
    distanceM: hasRoute ? getRouteDistanceM(routePoints) : stepCount * ROUTE_STEP_M,
    source: hasRoute ? 'GPS' : 'Manual',
    weatherTempC: Math.round(7 + 3 * random.getGaussian()),
    weatherWindKph: Math.round(5 + 20 * random.getUniform()),
    weatherWindDir: random.pickItem(['SW', 'W', 'NE']),
    weatherCondition: random.pickItem(['Cloudy', 'Clear', 'Drizzle']),
    weatherHumidity: Math.round(60 + 30 * random.getUniform()),
    weatherSource: 'Manual',
    quarryType: random.pickItem(sample.quarryTypes),
    success: sample.status !== 'Training' && weightLog.response === 5 && random.getUniform() < 0.5,
    notes: sample.note ?? random.pickItem(FLIGHT_NOTES),
    state: 'Saved',
    updatedAt: endedAt,
  };
  return { flight, routePoints };
}

/** Generates a note at the time of `weightLog`, with a molt from May to August. */
export function generateHealthNote(sample: SampleBird, weightLog: WeightLog, random: Random): HealthNote {
  const notedAt = weightLog.loggedAt - 10 * MINUTE_MS;
  return {
    id: `${weightLog.id}-health`,
    birdId: weightLog.birdId,
    notedAt,
    plumage: random.pickItem(['Good', 'Good', 'Damaged', 'Imping needed'] as const),
    moltStage: MOLT_STAGES[new Date(notedAt).getMonth() - 3] ?? 'None',
    wellness: random.pickItem([4, 5, 5]),
    notes: sample.note ?? random.pickItem(HEALTH_NOTES),
    updatedAt: notedAt,
  };
}
