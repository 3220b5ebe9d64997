import { subDays } from 'date-fns/subDays';
import { z } from 'zod';

import type { SqlExecutor } from '../database/connection';
import { getLargestFeedG, listBirdWeighInsSince, listKillsSince } from '../database/forecastQueries';
import { listLatestHealthNotes } from '../database/healthNoteRepository';
import { getLocalState, type LocalStateKey, saveLocalState } from '../database/localStateRepository';
import type { ChosenTime, ForecastRecords } from '../models/forecast/forecast';
import { LOSS_WINDOW_DAYS } from '../models/forecast/lossRate';
import { idSchema, timestampSchema } from '../models/recordFields';

const chosenTimeSchema = z.object({ weighInId: idSchema, at: timestampSchema });

function getChosenTimeKey(birdId: string): LocalStateKey<ChosenTime> {
  return { name: `forecastTime:${birdId}`, schema: chosenTimeSchema };
}

/** Reads what `buildForecast` needs at any time on the day that starts at `today`. */
export async function loadForecastRecords(
  executor: SqlExecutor,
  birdId: string,
  today: number,
): Promise<ForecastRecords> {
  // The back-test covers one window, and its earliest prediction needs the window before that.
  const since = subDays(today, 2 * LOSS_WINDOW_DAYS).getTime();
  return {
    weighIns: await listBirdWeighInsSince(executor, birdId, since),
    kills: await listKillsSince(executor, birdId, since),
    largestFeedG: await getLargestFeedG(executor, birdId),
    latestHealthNote: (await listLatestHealthNotes(executor, birdId, 1))[0] ?? null,
    chosenTime: await getLocalState(executor, getChosenTimeKey(birdId)),
  };
}

/** The time is stored so that the feed field offers the same plan as Bird Detail. */
export function saveChosenTime(executor: SqlExecutor, birdId: string, chosenTime: ChosenTime): Promise<void> {
  return saveLocalState(executor, getChosenTimeKey(birdId), chosenTime);
}
