import { millisecondsInHour } from 'date-fns/constants';

import type { Kill, WeighIn, WeighInHistory } from '../../src/models/forecast/history';
import { createRandom, type Random } from '../random';

const START_AT = Date.parse('2026-09-01T08:00:00Z');
const DAY_COUNT = 365;
const BIRD_COUNT = 10;
const GUT_EMPTYING_HOURS = 5;

/** Each `…Noise` is a standard deviation, as a fraction of its quantity unless it names a unit. */
interface BirdProfile {
  weightG: number;
  /** The fraction of a feed that is passed or cast instead of absorbed. */
  wasteFraction: number;
  weighInsPerDay: number;
  timeNoiseHours: number;
  feedNoise: number;
  /** Of the metabolic rate. It persists for several days, as a cold spell does. */
  weatherNoise: number;
  scaleNoiseG: number;
  blankFeedProbability: number;
  missedWeighInProbability: number;
  killProbability: number;
}

const HAWK: BirdProfile = {
  weightG: 950,
  wasteFraction: 0.15,
  weighInsPerDay: 1,
  timeNoiseHours: 1,
  feedNoise: 0.25,
  weatherNoise: 0.07,
  scaleNoiseG: 1,
  blankFeedProbability: 0.05,
  missedWeighInProbability: 0,
  killProbability: 0,
};

export const BIRD_PROFILES = {
  'Kestrel, weighed twice a day': { ...HAWK, weightG: 100, weighInsPerDay: 2, scaleNoiseG: 0.2 },
  'Merlin, irregular times': { ...HAWK, weightG: 165, timeNoiseHours: 3, scaleNoiseG: 0.5 },
  'Peregrine, 30% blank feeds': { ...HAWK, weightG: 640, blankFeedProbability: 0.3 },
  'Goshawk, kills and missed days': { ...HAWK, killProbability: 0.2, missedWeighInProbability: 0.15 },
  'Red-tail, changeable weather': { ...HAWK, weightG: 1150, weatherNoise: 0.12 },
  'Eagle, coarse scale': { ...HAWK, weightG: 4200, scaleNoiseG: 5 },
} satisfies Record<string, BirdProfile>;

/** Birds on which the forecast beats "same as the last weight" by less than half. */
export const LIMIT_PROFILES = {
  'Owl, 30% of food cast or passed': { ...HAWK, weightG: 330, wasteFraction: 0.3 },
  'Hawk, near-constant feed and times': { ...HAWK, feedNoise: 0.05, timeNoiseHours: 0.25 },
} satisfies Record<string, BirdProfile>;

function addNoise(value: number, noise: number, random: Random): number {
  return Math.max(0, value * (1 + noise * random.getGaussian()));
}

/** Simulates a year. Unlike the forecast's model, the loss depends on the weight, the weather and the feed. */
function simulateBird(profile: BirdProfile, seed: number): WeighInHistory {
  const random = createRandom(seed);
  const periodHours = 24 / profile.weighInsPerDay;
  const getMetabolicLossGPerHour = (bodyG: number) => 0.027 * bodyG ** 0.67;
  const rationG = (getMetabolicLossGPerHour(profile.weightG) * periodHours) / (1 - profile.wasteFraction);
  const weighIns: WeighIn[] = [];
  const kills: Kill[] = [];
  let [bodyG, gutG, weather, previousHour] = [profile.weightG, 0, 0, -periodHours];

  for (let index = 0; index < DAY_COUNT * profile.weighInsPerDay; index += 1) {
    const hour = index * periodHours + profile.timeNoiseHours * random.getGaussian();
    weather = 0.8 * weather + 0.6 * profile.weatherNoise * random.getGaussian();
    bodyG -= getMetabolicLossGPerHour(bodyG) * (1 + weather) * (hour - previousHour);
    gutG *= Math.exp((previousHour - hour) / GUT_EMPTYING_HOURS);
    previousHour = hour;

    const loggedAt = START_AT + Math.round(hour * millisecondsInHour);
    const weightG = bodyG + gutG + profile.scaleNoiseG * random.getGaussian();
    const feedG = addNoise(rationG + (profile.weightG - bodyG) / 3, profile.feedNoise, random);
    const hasKill = random.getUniform() < profile.killProbability;
    const isFeedBlank = random.getUniform() < profile.blankFeedProbability;
    if (random.getUniform() >= profile.missedWeighInProbability) {
      weighIns.push({ loggedAt, weightG, feedG: isFeedBlank ? null : Math.round(feedG) });
    }
    if (hasKill) kills.push({ startedAt: loggedAt + 1, endedAt: loggedAt + millisecondsInHour });

    const eatenG = addNoise(feedG, 0.02, random) + (hasKill ? rationG * random.getUniform() : 0);
    bodyG += eatenG * (1 - profile.wasteFraction);
    gutG += eatenG * profile.wasteFraction;
  }
  return { weighIns, kills };
}

/** Simulates BIRD_COUNT birds with fixed seeds. */
export function simulateBirds(profile: BirdProfile): WeighInHistory[] {
  return Array.from({ length: BIRD_COUNT }, (_, index) => simulateBird(profile, index + 1));
}
