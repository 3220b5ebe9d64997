import { createProgressReporter, type ProgressListener } from '../bulkJob';

const PAGE_SIZE = 1000;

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
