import { formatDuration } from './duration';
import type { Formatter } from './formatter';
import { joinDetails } from './text';
import type { Flight } from '../models/flight';
import type { Entry } from '../models/journal/entry';
import type { WeightLog } from '../models/weightLog';

export interface EntrySummary {
  title: string;
  detail: string | null;
  note: string | null;
}

function formatFeed({ feedG, foodType }: WeightLog, formatter: Formatter): string | null {
  if (feedG === 0) return foodType === null ? 'Not fed' : `Not fed (${foodType})`;
  const parts = [feedG !== null && formatter.formatAmount(feedG), foodType].filter(Boolean);
  return parts.length === 0 ? null : `Fed ${parts.join(' ')}`;
}

function formatOutcome({ quarryType, success }: Flight): string | null {
  if (success === null) return quarryType;
  return success ? `${quarryType ?? 'Quarry'} taken` : joinDetails([quarryType, 'No kill']);
}

export function summarizeEntry({ kind, record }: Entry, formatter: Formatter): EntrySummary {
  switch (kind) {
    case 'weight':
      return {
        title: formatter.formatWeight(record.weightG),
        detail: formatFeed(record, formatter),
        note: record.note,
      };
    case 'flight':
      return {
        title: joinDetails([
          record.distanceM > 0 && formatter.formatDistance(record.distanceM),
          formatDuration(record.durationSec),
        ]),
        detail: formatOutcome(record),
        note: record.notes,
      };
    case 'health':
      return {
        title: record.plumage === 'Good' ? 'Plumage good' : record.plumage,
        detail: `Wellness ${record.wellness} of 5`,
        note: record.notes,
      };
  }
}
