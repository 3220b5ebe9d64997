import { UserFacingError } from '../../models/errors';
import { getNameKey, type WeightRow } from '../../models/import/weightRow';

import { MAX_BIRD_COUNT } from './limits';

export interface NameGroup {
  /** The first spelling in the file. Null for the rows that have no name. */
  name: string | null;
  rows: WeightRow[];
}

/** Returns one group for each bird that the file names, in order of first appearance. */
export function groupRowsByName(rows: readonly WeightRow[]): NameGroup[] {
  const groupsByKey = new Map<string | null, NameGroup>();
  const groupsBySpelling = new Map<string | null, NameGroup>();

  function addSpelling(name: string | null): NameGroup {
    const key = name && getNameKey(name);
    const group = groupsByKey.get(key) ?? { name, rows: [] };
    groupsByKey.set(key, group);
    groupsBySpelling.set(name, group);
    if (groupsByKey.size > MAX_BIRD_COUNT) {
      throw new UserFacingError(
        `Distinct birdName count exceeds ${MAX_BIRD_COUNT}`,
        `This file names more than ${MAX_BIRD_COUNT} birds. Check which column holds the bird’s name.`,
      );
    }
    return group;
  }

  for (const row of rows) (groupsBySpelling.get(row.birdName) ?? addSpelling(row.birdName)).rows.push(row);
  return [...groupsByKey.values()];
}
