import type { JournalView } from '../../hooks/journal/useJournalView';
import { useOpenLogScreen } from '../../hooks/useOpenLogScreen';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ENTRY_ICONS } from '../ui/Icon';

const PROMPTS = {
  flight: { message: 'Flights that you save appear here.', label: 'Log a flight', screenName: 'LogFlight' },
  weight: { message: 'Weights that you log appear here.', label: 'Log a weight', screenName: 'LogWeight' },
  health: {
    message: 'Health notes that you write appear here.',
    label: 'Write a note',
    screenName: 'HealthNote',
  },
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
  if (filter.searchText !== '' || filter.birdId !== null) {
    const isSearch = filter.searchText !== '';
    return (
      <EmptyState
        icon={isSearch ? 'magnify' : 'book-open-variant'}
        title={isSearch ? 'No matches' : 'No entries yet'}
        message={
          isSearch
            ? `No note, food or quarry here has “${filter.searchText}”.`
            : 'Nothing like this is logged for this bird.'
        }
      >
        <Button variant="secondary" label="Show everything" onPress={view.clearFilters} />
      </EmptyState>
    );
  }
  const { message, label, screenName } = PROMPTS[filter.kind ?? 'weight'];
  return (
    <EmptyState
      icon={filter.kind === null ? 'book-open-variant' : ENTRY_ICONS[filter.kind]}
      title="No entries yet"
      message={
        filter.kind === null ? 'Weights, flights and health notes appear here, newest first.' : message
      }
    >
      <Button label={label} onPress={() => openLogScreen(screenName)} />
    </EmptyState>
  );
}
