import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { countEntries } from '../../../database/exportQueries';
import { listLatestHealthNotes } from '../../../database/healthNoteRepository';
import { getDownsampledWeights } from '../../../database/weightHistoryQueries';
import { listLatestWeightLogs } from '../../../database/weightLogRepository';
import type { Bird } from '../../../models/bird';
import type { HealthNote } from '../../../models/healthNote';
import type { WeightHistory } from '../../../models/weightHistory';
import type { WeightLog } from '../../../models/weightLog';
import type { AppContext } from '../../dependencies';

const WEIGHT_LOG_LIMIT = 30;
const HEALTH_NOTE_LIMIT = 200;
const CHART_DAY_COUNT = 90;

/** Holds no flights, so that a report cannot disclose a location. */
export interface VetReport {
  bird: Bird;
  photoBase64: string | null;
  /** Newest first. */
  weightLogs: WeightLog[];
  weightLogCount: number;
  /** CHART_DAY_COUNT days up to the last weight, and at least the period of `weightLogs`. */
  history: WeightHistory;
  /** Newest first. */
  healthNotes: HealthNote[];
  healthNoteCount: number;
}

type Context = Pick<AppContext, 'database' | 'photoStore'>;

async function loadHistory({ database }: Context, weightLogs: WeightLog[]): Promise<WeightHistory> {
  const [newest, oldest] = [weightLogs[0], weightLogs.at(-1)];
  if (!newest || !oldest) return { points: [], weightCount: 0 };
  const chartStart = startOfDay(subDays(newest.loggedAt, CHART_DAY_COUNT - 1)).getTime();
  return getDownsampledWeights(
    database,
    newest.birdId,
    Math.min(chartStart, oldest.loggedAt),
    newest.loggedAt,
  );
}

export async function loadVetReport(context: Context, bird: Bird): Promise<VetReport> {
  const { database, photoStore } = context;
  const { photoUri } = bird;
  const weightLogs = await listLatestWeightLogs(database, bird.id, WEIGHT_LOG_LIMIT);
  const { weightLogCount, healthNoteCount } = await countEntries(database, [bird]);
  return {
    bird,
    photoBase64: photoUri && photoStore.hasPhoto(photoUri) ? await photoStore.readBase64(photoUri) : null,
    weightLogs,
    weightLogCount,
    history: await loadHistory(context, weightLogs),
    healthNotes: await listLatestHealthNotes(database, bird.id, HEALTH_NOTE_LIMIT),
    healthNoteCount,
  };
}
