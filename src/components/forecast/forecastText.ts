import { millisecondsInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import {
  type FeedPlan,
  MAX_DAILY_DROP_PERCENT,
  MAX_WEEKLY_DROP_PERCENT,
  type PlanLimit,
} from '../../models/forecast/feedPlan';
import type { Blocker } from '../../models/forecast/forecast';
import type { WeighIn } from '../../models/forecast/history';
import {
  LOSS_WINDOW_DAYS,
  MAX_INTERVAL_HOURS,
  MIN_INTERVAL_COUNT,
  MIN_INTERVAL_HOURS,
} from '../../models/forecast/lossRate';
import { type BandPeriod, getHorizonEnd, HORIZON_HOURS } from '../../models/forecast/prediction';
import { GRAMS_PER_UNIT } from '../../models/units';
import { RECENT_WEIGH_IN_MS } from '../../models/weightLog';
import type { Formatter } from '../../utils/formatter';
import type { QuantityPart } from '../../utils/quantityFormatter';

import type { Headline } from './CardHeadline';

export const LIMIT_TEXTS: Record<PlanLimit, string> = {
  unwell: 'No reduction is planned while the latest health note shows low wellness.',
  molt: 'No reduction is planned while the latest health note shows a molt.',
  dailyDrop: `The plan takes a bird down by no more than ${MAX_DAILY_DROP_PERCENT}% a day.`,
  weeklyDrop: `The plan takes a bird down by no more than ${MAX_WEEKLY_DROP_PERCENT}% a week.`,
  minRation: 'The plan always includes a meal, so it stops short of mid-band.',
};

export const BLOCKER_HEADLINES: Record<Blocker, Headline> = {
  beyondHorizon: {
    title: 'Weigh for a forecast',
    detail: `The last weigh-in was more than ${HORIZON_HOURS} hours ago.`,
  },
  kill: {
    title: 'Weigh again for a forecast',
    detail: 'There was a kill after the last weigh-in, so the amount eaten is not known.',
  },
  unknownFeed: {
    title: 'Weigh for a forecast',
    detail: 'The last weigh-in has no feed, so the amount eaten since is not known.',
  },
  staleWeighIn: {
    title: 'Weigh for a feed plan',
    detail: `A plan needs a weigh-in from the last ${RECENT_WEIGH_IN_MS / millisecondsInHour} hours.`,
  },
  noBand: {
    title: 'Set a target band for a feed plan',
    detail: 'Tap Edit and enter both a target minimum and a target maximum.',
  },
};

export function describeMissingHistory(usableIntervalCount: number, { formatCount }: Formatter): Headline {
  const missingCount = MIN_INTERVAL_COUNT - usableIntervalCount;
  return {
    title: `${formatCount(missingCount, 'more day')} of weight and feed needed`,
    detail:
      `Log the feed with each weigh-in, and weigh again ${MIN_INTERVAL_HOURS}–${MAX_INTERVAL_HOURS} hours later. ` +
      `A forecast needs that ${MIN_INTERVAL_COUNT} times in ${LOSS_WINDOW_DAYS} days. Days with a kill do not count.`,
  };
}

/** A day within a sentence: "tomorrow" or "on 16 Jan". */
function formatDayPhrase(timestamp: number, { formatDay, today }: Formatter): string {
  const isRelative = Math.abs(differenceInCalendarDays(timestamp, today)) <= 1;
  return isRelative ? formatDay(timestamp).toLowerCase() : `on ${formatDay(timestamp)}`;
}

/** A time within a sentence: "tomorrow at 14:10". */
export function formatTimePhrase(timestamp: number, formatter: Formatter): string {
  return `${formatDayPhrase(timestamp, formatter)} at ${formatter.formatTime(timestamp)}`;
}

/** Has more decimals than a weight, since a small bird loses less than a gram an hour. */
export function getLossRatePart(
  gPerHour: number,
  { scalarWeightUnit, formatDecimal }: Formatter,
): QuantityPart {
  const value = gPerHour / GRAMS_PER_UNIT[scalarWeightUnit];
  const decimalCount = value >= 1 ? 1 : value >= 0.1 ? 2 : 3;
  return { value: formatDecimal(value, decimalCount), unit: scalarWeightUnit };
}

/** The instruction for a plan whose advice is `fullRation`. `largestFeedG` includes the logged `feedG`. */
export function describeFullRation({ largestFeedG }: FeedPlan, feedG: number | null): string {
  if (!feedG) return 'Feed a full ration';
  return feedG < largestFeedG ? 'Top up to a full ration' : 'Keep to this full ration';
}

export function describePlan(plan: FeedPlan, { feedG }: WeighIn, formatter: Formatter): Headline {
  const { formatAmount, formatWeight } = formatter;
  const target = `${formatWeight(plan.targetG)} ${formatTimePhrase(plan.targetAt, formatter)}`;
  const loggedFeed = feedG ? `\nFed so far: ${formatAmount(feedG)}.` : '';
  switch (plan.advice) {
    case 'feed':
      return {
        title: `Feed about ${formatAmount(plan.remainingG)}${feedG ? ' more' : ''}`,
        detail: `An estimate, to weigh ${target}.${loggedFeed}`,
      };
    case 'fedEnough':
      return {
        title: 'Fed enough for now',
        detail: `By this estimate, no more is needed to weigh at least ${target}.${loggedFeed}`,
      };
    case 'withinError':
      return {
        title: 'Fed about enough',
        detail:
          `By this estimate, another ${formatAmount(plan.remainingG)} would reach ${target}, ` +
          `but that is within the usual error.${loggedFeed}`,
      };
    case 'fullRation':
      return {
        title: `${describeFullRation(plan, feedG)} and weigh again`,
        detail:
          `To weigh ${target} would take more than the largest feed on record, ` +
          `${formatAmount(plan.largestFeedG)}.${loggedFeed}`,
      };
  }
}

export function describeBandPeriod(
  { entersAt, leavesAt }: BandPeriod,
  weighIn: WeighIn,
  now: number,
  formatter: Formatter,
): Headline {
  const horizonEnd = getHorizonEnd(weighIn);
  const departure =
    leavesAt > horizonEnd
      ? `Still in band ${formatTimePhrase(horizonEnd, formatter)}`
      : `Under its minimum from ${formatTimePhrase(leavesAt, formatter)}`;
  if (entersAt > horizonEnd) {
    return { title: 'Stays over its band', detail: `For at least ${HORIZON_HOURS} hours after the weigh-in` };
  }
  if (leavesAt < now) return { title: 'Likely under its band now', detail: 'Unless it has eaten more' };
  if (entersAt <= now) return { title: 'Likely in band now', detail: departure };
  return { title: `In band ${formatTimePhrase(entersAt, formatter)}`, detail: departure };
}
