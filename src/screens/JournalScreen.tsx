import { StyleSheet, View } from 'react-native';

import { BirdFilter } from '../components/journal/BirdFilter';
import { JournalList } from '../components/journal/JournalList';
import { JournalToolbar } from '../components/journal/JournalToolbar';
import { ErrorState } from '../components/ui/ErrorState';
import { LoadingState } from '../components/ui/LoadingState';
import { TabHeader } from '../components/ui/TabHeader';
import { TabScrollView } from '../components/ui/TabScrollView';
import { useAllBirds } from '../hooks/birds/useBirds';
import { useEntryCounts, useJournalEntries } from '../hooks/journal/useJournalEntries';
import { useJournalView } from '../hooks/journal/useJournalView';
import { spacing } from '../theme/tokens';

export function JournalScreen() {
  const birdsQuery = useAllBirds();
  const birds = birdsQuery.data ?? [];
  const view = useJournalView(birds);
  const countsQuery = useEntryCounts(view.filter.birdId);
  const { query: entriesQuery, dropOlderPages } = useJournalEntries(view.filter, view.selectedDay);
  const hasBirds = birds.length > 0;

  function renderContent() {
    const failedQueries = [birdsQuery, countsQuery, entriesQuery].filter((query) => query.isError);
    if (failedQueries.length > 0) {
      const retryQueries = () => failedQueries.forEach((query) => query.refetch());
      return (
        <TabScrollView>
          <ErrorState error={failedQueries[0]?.error} onRetry={retryQueries} />
        </TabScrollView>
      );
    }
    if (birdsQuery.isPending || entriesQuery.isPending || !countsQuery.data) return <LoadingState />;
    return (
      <JournalList
        view={view}
        birds={birds}
        counts={countsQuery.data}
        query={entriesQuery}
        onLatestReached={dropOlderPages}
      />
    );
  }

  return (
    <>
      <View style={styles.header}>
        <TabHeader title="Journal">
          {hasBirds && <BirdFilter birds={birds} birdId={view.filter.birdId} onChange={view.selectBird} />}
        </TabHeader>
        {hasBirds && <JournalToolbar view={view} />}
      </View>
      {renderContent()}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
