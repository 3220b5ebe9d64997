import type { Flight } from '../models/flight';
import type { HealthNote } from '../models/healthNote';
import type { Entry } from '../models/journal/entry';
import type { WeightLog } from '../models/weightLog';

import { formatDuration } from './duration';
import type { Formatter } from './formatter';
import { joinDetails } from './text';

interface EntrySummary {
  title: string;
  detail: string | null;
  note: string | null;
}

function describeFeed(weightLog: WeightLog, { formatFeed }: Formatter): string | null {
  if (weightLog.feedG === 0) return 'Not fed';
  const feedText = formatFeed(weightLog);
  return feedText === '' ? null : `Fed ${feedText}`;
}

function describeOutcome({ quarryType, success }: Flight): string | null {
  if (success === null) return quarryType;
  return success ? `${quarryType ?? 'Quarry'} taken` : joinDetails([quarryType, 'No kill']);
}

/** Adds the noun where the stored value is only an adjective. */
export function formatPlumage(plumage: HealthNote['plumage']): string {
  return plumage === 'Good' || plumage === 'Damaged' ? `${plumage} plumage` : plumage;
}

export function summarizeEntry({ kind, record }: Entry, formatter: Formatter): EntrySummary {
  switch (kind) {
    case 'weight':
      return {
        title: formatter.formatWeight(record.weightG),
        detail: describeFeed(record, formatter),
        note: record.note,
      };
    case 'flight':
      return {
        title: joinDetails([
          record.distanceM > 0 && formatter.formatDistance(record.distanceM),
          formatDuration(record.durationSec),
        ]),
        detail: describeOutcome(record),
        note: record.notes,
      };
    case 'health':
      return {
        title: formatPlumage(record.plumage),
        detail: `Wellness ${record.wellness} of 5`,
        note: record.notes,
      };
  }
}
