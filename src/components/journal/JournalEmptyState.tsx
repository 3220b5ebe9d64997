import type { JournalView } from '../../hooks/journal/useJournalView';
import { useOpenLogScreen } from '../../hooks/useOpenLogScreen';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ENTRY_ICONS } from '../ui/Icon';

const PROMPTS = {
  all: { plural: 'weights, flights or health notes', label: 'Log a weight', screenName: 'LogWeight' },
  flight: { plural: 'flights', label: 'Log a flight', screenName: 'LogFlight' },
  weight: { plural: 'weights', label: 'Log a weight', screenName: 'LogWeight' },
  health: { plural: 'health notes', label: 'Write a note', screenName: 'HealthNote' },
} as const;

export function JournalEmptyState({ view: { filter, selectedDay, ...view } }: { view: JournalView }) {
  const openLogScreen = useOpenLogScreen();

  if (selectedDay !== null) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title="Nothing this early"
        message="No entry matches on or before that day."
      >
        <Button variant="secondary" label="Show latest" onPress={() => view.selectDay(null)} />
      </EmptyState>
    );
  }
  const clearButton = <Button variant="secondary" label="Show everything" onPress={view.clearFilters} />;
  if (filter.searchText !== '') {
    return (
      <EmptyState
        icon="magnify"
        title="No matches"
        message={`No note, food or quarry here has “${filter.searchText}”.`}
      >
        {clearButton}
      </EmptyState>
    );
  }
  const { plural, label, screenName } = PROMPTS[filter.kind ?? 'all'];
  const icon = filter.kind === null ? 'book-open-variant' : ENTRY_ICONS[filter.kind];
  if (filter.birdId !== null) {
    return (
      <EmptyState icon={icon} title="No entries yet" message={`This bird has no ${plural}.`}>
        {clearButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={icon}
      title="No entries yet"
      message={`Any ${plural} that you save appear here, newest first.`}
    >
      <Button label={label} onPress={() => openLogScreen(screenName)} />
    </EmptyState>
  );
}
