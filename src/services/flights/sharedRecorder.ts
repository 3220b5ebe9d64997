import type { Database } from '../../database/connection';
import type { FixListener } from '../../device/location';
import type { Dependencies } from '../dependencies';

import { Recorder, type RecorderContext } from './recorder';

const recorders = new WeakMap<Database, Recorder>();

/** Returns the one recorder of `context.database`, which the screens and the location task share. */
export function getRecorder(context: RecorderContext): Recorder {
  const recorder = recorders.get(context.database) ?? new Recorder(context);
  recorders.set(context.database, recorder);
  return recorder;
}

/** Returns the location task's listener. It opens the database itself, because no UI may exist. */
export function createLocationTaskListener(
  dependencies: Pick<Dependencies, 'getDatabase' | 'location' | 'system'>,
): FixListener {
  return async (fixes) => {
    const database = await dependencies.getDatabase();
    await getRecorder({ ...dependencies, database }).recordFixes(fixes);
  };
}
