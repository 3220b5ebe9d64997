import type { SqlExecutor } from '../database/connection';
import { hasFlightInProgress } from '../database/flightRepository';
import { UserFacingError } from '../models/errors';

/** Receives the completed fraction of a job, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const MAX_BLOCKING_MS = 50;
const PAGE_SIZE = 1000;

/**
 * Returns a function for a job to await after each page. It reports progress and yields to the event loop,
 * at most once per MAX_BLOCKING_MS, so that the screen renders and handles touches.
 */
export function createProgressReporter(onProgress?: ProgressListener): (fraction: number) => Promise<void> {
  let lastYieldAt = performance.now();
  return async (fraction) => {
    if (performance.now() - lastYieldAt < MAX_BLOCKING_MS) return;
    onProgress?.(fraction);
    await new Promise((resolve) => setTimeout(resolve, 0));
    lastYieldAt = performance.now();
  };
}

/** Passes `items` to `handlePage` a page at a time, and lets the screen render between pages. */
export async function forEachPage<Item>(
  items: readonly Item[],
  handlePage: (page: Item[], startIndex: number) => unknown,
  onProgress?: ProgressListener,
): Promise<void> {
  const reportProgress = createProgressReporter(onProgress);
  for (let startIndex = 0; startIndex < items.length; startIndex += PAGE_SIZE) {
    await handlePage(items.slice(startIndex, startIndex + PAGE_SIZE), startIndex);
    await reportProgress(startIndex / items.length);
  }
}

/** A bulk job holds the only connection, which would delay the commit of route points. */
export async function assertNoFlightInProgress(executor: SqlExecutor): Promise<void> {
  if (await hasFlightInProgress(executor)) {
    throw new UserFacingError(
      'Bulk job refused: a flight has state Recording or Paused',
      'A flight is in progress. Save or discard it first.',
    );
  }
}
