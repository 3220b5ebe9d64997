import { BIRD_TABLE, countBirdEntries, deleteBird, listBirds } from '../../database/birdRepository';
import type { SqlExecutor } from '../../database/connection';
import { insertRows } from '../../database/table';
import {
  createImportedLogId,
  deleteImportedLogs,
  listWeightsInRanges,
} from '../../database/weightImportQueries';
import { WEIGHT_LOG_TABLE } from '../../database/weightLogRepository';
import type { Bird } from '../../models/bird';
import { findDuplicates } from '../../models/import/findDuplicates';
import { getNameKey, type WeightRow } from '../../models/import/weightRow';
import type { WeightLog } from '../../models/weightLog';
import {
  assertNoFlightInProgress,
  createProgressReporter,
  forEachPage,
  type ProgressListener,
} from '../bulkJob';
import type { AppContext } from '../dependencies';

/** Rows and the bird that they go to. A bird that is not stored yet is created by the import. */
export interface Assignment {
  bird: Bird;
  rows: readonly WeightRow[];
}

export interface AssignedRow {
  bird: Bird;
  row: WeightRow;
}

export interface ImportPlan {
  newBirds: Bird[];
  /** In the file's order. */
  newRows: AssignedRow[];
  duplicateRows: AssignedRow[];
}

export interface ImportResult extends ImportPlan {
  importId: string;
}

/** Covers the whole local day of a row, whatever its length. */
const RANGE_MARGIN_MS = 25 * 3_600_000;

/** Several names in a file can go to one bird. */
function mergeAssignments(assignments: readonly Assignment[]): Assignment[] {
  const assignmentsByBirdId = new Map<string, Assignment>();
  for (const { bird, rows } of assignments) {
    const previousRows = assignmentsByBirdId.get(bird.id)?.rows ?? [];
    assignmentsByBirdId.set(bird.id, { bird, rows: previousRows.concat(rows) });
  }
  return [...assignmentsByBirdId.values()];
}

/** Covers every stored bird with the same name too, because a file cannot tell namesakes apart. */
function listLogRanges({ bird, rows }: Assignment, storedBirds: readonly Bird[]) {
  const since = rows.reduce((min, { loggedAt }) => Math.min(min, loggedAt), Infinity) - RANGE_MARGIN_MS;
  const until = rows.reduce((max, { loggedAt }) => Math.max(max, loggedAt), -Infinity) + RANGE_MARGIN_MS;
  const nameKey = getNameKey(bird.name);
  return storedBirds
    .filter(({ name }) => getNameKey(name) === nameKey)
    .map(({ id }) => ({ birdId: id, since, until }));
}

/** A spreadsheet drops trailing zeros, so the file's precision is that of its finest weight. */
function getFileResolutionG(assignments: readonly Assignment[]): number {
  return Math.min(
    ...assignments.map(({ rows }) => rows.reduce((min, row) => Math.min(min, row.resolutionG), Infinity)),
  );
}

const compareLineNumbers = (a: AssignedRow, b: AssignedRow) => a.row.lineNumber - b.row.lineNumber;

/** Works out what an import would add, without writing. */
export async function planImport(
  executor: SqlExecutor,
  fileAssignments: readonly Assignment[],
): Promise<ImportPlan> {
  const assignments = mergeAssignments(fileAssignments);
  const resolutionG = getFileResolutionG(assignments);
  const storedBirds = await listBirds(executor);
  const rangesByAssignment = assignments.map((assignment) => listLogRanges(assignment, storedBirds));
  const logsByRange = await listWeightsInRanges(executor, rangesByAssignment.flat());

  const plan: ImportPlan = { newBirds: [], newRows: [], duplicateRows: [] };
  const reportProgress = createProgressReporter();
  for (const [index, { bird, rows }] of assignments.entries()) {
    const storedLogs = logsByRange.splice(0, rangesByAssignment[index]?.length).flat();
    const duplicates = new Set(findDuplicates(rows, storedLogs, resolutionG));
    for (const row of rows) (duplicates.has(row) ? plan.duplicateRows : plan.newRows).push({ bird, row });
    if (duplicates.size < rows.length && !storedBirds.some(({ id }) => id === bird.id))
      plan.newBirds.push(bird);
    await reportProgress(index / assignments.length);
  }
  plan.newRows.sort(compareLineNumbers);
  plan.duplicateRows.sort(compareLineNumbers);
  return plan;
}

function createWeightLog(id: string, { bird, row }: AssignedRow, updatedAt: number): WeightLog {
  const { loggedAt, weightG, feedG, foodType, note, response, casting, mutes } = row;
  return {
    id,
    birdId: bird.id,
    loggedAt,
    weightG,
    feedG,
    foodType,
    note,
    response,
    casting,
    mutes,
    updatedAt,
  };
}

/** Adds the new birds and the rows that are not duplicates, in one transaction. */
export function importWeights(
  { database, system }: Pick<AppContext, 'database'> & { system: Pick<AppContext['system'], 'createId'> },
  assignments: readonly Assignment[],
  onProgress?: ProgressListener,
): Promise<ImportResult> {
  return database.runTransaction(async (transaction) => {
    await assertNoFlightInProgress(transaction);
    const plan = await planImport(transaction, assignments);
    const importId = system.createId();
    const now = Date.now();

    function insertPage(page: AssignedRow[], startIndex: number) {
      const weightLogs = page.map((row, index) =>
        createWeightLog(createImportedLogId(importId, startIndex + index), row, now),
      );
      return insertRows(transaction, WEIGHT_LOG_TABLE, weightLogs);
    }
    await insertRows(transaction, BIRD_TABLE, plan.newBirds);
    await forEachPage(plan.newRows, insertPage, onProgress);
    return { ...plan, importId };
  });
}

/** Removes the logs that an import added, and the birds that it created unless they have other entries. */
export function undoImport(
  { database }: Pick<AppContext, 'database'>,
  { importId, newBirds }: ImportResult,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await assertNoFlightInProgress(transaction);
    await deleteImportedLogs(transaction, importId);
    for (const { id } of newBirds) {
      if ((await countBirdEntries(transaction, id)) === 0) await deleteBird(transaction, id);
    }
  });
}
