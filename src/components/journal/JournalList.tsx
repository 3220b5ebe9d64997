import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EntryCounts } from '../../database/journal/summaryQueries';
import type { JournalEntriesQuery } from '../../hooks/journal/useJournalEntries';
import type { JournalView } from '../../hooks/journal/useJournalView';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { Bird } from '../../models/bird';
import { type Entry, getEntryTime } from '../../models/journal/entry';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { LoadingState } from '../ui/LoadingState';

import { EntryCountTiles } from './EntryCountTiles';
import { JournalEmptyState } from './JournalEmptyState';
import { JournalItem } from './JournalItem';
import { KindChips } from './KindChips';

const PLACEHOLDER_TIMEOUT_MS = 300;

const getEntryKey = ({ kind, record }: Entry) => `${kind}:${record.id}`;
const getEntryKind = ({ kind }: Entry) => kind;

function isOnSameDay(entry: Entry, neighbour: Entry | undefined): boolean {
  return neighbour !== undefined && isSameDay(getEntryTime(entry), getEntryTime(neighbour));
}

interface JournalListProps {
  view: JournalView;
  birds: readonly Bird[];
  counts: EntryCounts;
  query: JournalEntriesQuery;
  /** Called when the list is scrolled back to its newest entry. */
  onLatestReached: () => void;
}

export function JournalList({ view, birds, counts, query, onLatestReached }: JournalListProps) {
  const { filter, selectedDay } = view;
  // The previous results stay briefly, so that a fast query causes no flicker.
  const isSlowQuery =
    useDebouncedValue(query.isPlaceholderData, PLACEHOLDER_TIMEOUT_MS) && query.isPlaceholderData;
  const entries = isSlowQuery ? [] : (query.data ?? []);
  const list = useRef<FlashListRef<Entry>>(null);
  const viewKey = JSON.stringify([filter, selectedDay]);

  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [viewKey]);

  function renderItem({ item: entry, index }: ListRenderItemInfo<Entry>) {
    // A deleted bird's entries remain until the pages have reloaded.
    const bird = birds.find(({ id }) => id === entry.record.birdId);
    if (bird === undefined) return null;
    return (
      <JournalItem
        entry={entry}
        bird={bird}
        searchText={filter.searchText}
        isFirstOfDay={!isOnSameDay(entry, entries[index - 1])}
        isLastOfDay={!isOnSameDay(entry, entries[index + 1])}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      {filter.searchText === '' && selectedDay === null && <EntryCountTiles counts={counts} />}
      <KindChips selectedKind={filter.kind} onChange={view.selectKind} />
      {query.hasPreviousPage && (
        <Button
          variant="text"
          icon="arrow-up"
          label="Show newer entries"
          onPress={() => query.fetchPreviousPage({ cancelRefetch: false })}
        />
      )}
    </View>
  );

  return (
    <View style={styles.container}>
      <FlashList
        // A remount resets the retained scroll position, which matters only where pages are prepended.
        key={selectedDay === null ? 'latest' : viewKey}
        maintainVisibleContentPosition={{ disabled: selectedDay === null || query.isPlaceholderData }}
        ref={list}
        testID="journal-list"
        data={entries}
        renderItem={renderItem}
        keyExtractor={getEntryKey}
        getItemType={getEntryKind}
        onStartReached={selectedDay === null ? onLatestReached : undefined}
        onEndReached={query.hasNextPage && !query.isFetching ? () => query.fetchNextPage() : undefined}
        onEndReachedThreshold={1.5}
        ListHeaderComponent={header}
        ListEmptyComponent={query.isPlaceholderData ? <LoadingState /> : <JournalEmptyState view={view} />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={selectedDay === null ? styles.content : styles.contentAboveButton}
      />
      {selectedDay !== null && entries.length > 0 && (
        <Button
          isCompact
          icon="chevron-double-up"
          label="Back to latest"
          onPress={() => view.selectDay(null)}
          style={styles.latestButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: { gap: spacing.xs, paddingHorizontal: spacing.md },
  content: { paddingBottom: spacing.md },
  contentAboveButton: { paddingBottom: spacing.xxl + spacing.xl },
  latestButton: { position: 'absolute', bottom: spacing.md, alignSelf: 'center', paddingRight: spacing.md },
});
