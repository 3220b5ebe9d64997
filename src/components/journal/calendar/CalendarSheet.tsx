import { addMonths } from 'date-fns/addMonths';
import { clamp } from 'date-fns/clamp';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TimeRange } from '../../../database/journal/pageQueries';
import { useEntryTimeRange } from '../../../hooks/journal/useJournalCalendar';
import { useFormatter } from '../../../hooks/useFormatter';
import type { JournalFilter } from '../../../models/journal/filter';
import { spacing } from '../../../theme/tokens';
import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { QueryView } from '../../ui/QueryView';
import { Sheet } from '../../ui/Sheet';

import { MonthGrid } from './MonthGrid';
import { MonthPicker } from './MonthPicker';

interface CalendarProps {
  filter: JournalFilter;
  /** Null selects the day of the newest entry. */
  selectedDay: number | null;
  onSelectDay: (day: number) => void;
}

function Calendar({ range, filter, selectedDay, onSelectDay }: CalendarProps & { range: TimeRange }) {
  const { formatMonthYear } = useFormatter();
  const { oldestTime, newestTime } = range;
  const initialDay = clamp(selectedDay ?? newestTime, { start: oldestTime, end: newestTime }).getTime();
  const [month, setMonth] = useState(startOfMonth(initialDay).getTime());
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function showMonth(time: number | Date) {
    setMonth(startOfMonth(time).getTime());
    setIsPickerOpen(false);
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.navigation}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          disabled={isSameMonth(month, oldestTime)}
          onPress={() => showMonth(addMonths(month, -1))}
        />
        <View style={styles.title}>
          <Chip
            label={formatMonthYear(month)}
            accessibilityLabel={`${formatMonthYear(month)}, choose another month`}
            trailingIcon={isPickerOpen ? 'chevron-up' : 'chevron-down'}
            onPress={() => setIsPickerOpen(!isPickerOpen)}
          />
        </View>
        <IconButton
          icon="chevron-right"
          label="Next month"
          disabled={isSameMonth(month, newestTime)}
          onPress={() => showMonth(addMonths(month, 1))}
        />
      </View>
      {isPickerOpen ? (
        <MonthPicker month={month} range={range} onChange={showMonth} />
      ) : (
        <MonthGrid month={month} filter={filter} selectedDay={initialDay} onSelectDay={onSelectDay} />
      )}
    </View>
  );
}

export function CalendarSheet({ onClose, ...props }: CalendarProps & { onClose: () => void }) {
  const query = useEntryTimeRange(props.filter);
  return (
    <Sheet title="Jump to a day" onClose={onClose}>
      <View style={styles.content}>
        {query.data === null ? (
          <EmptyState
            icon="calendar-blank-outline"
            title="No days to show"
            message="A day appears here once the Journal lists an entry on it."
          />
        ) : (
          <QueryView query={query}>{(range) => <Calendar {...props} range={range} />}</QueryView>
        )}
      </View>
    </Sheet>
  );
}

/** Holds the month grid or a picker of twelve years, so that the sheet keeps its size between them. */
const MIN_CONTENT_HEIGHT = 424;

const styles = StyleSheet.create({
  content: { minHeight: MIN_CONTENT_HEIGHT },
  calendar: { gap: spacing.sm },
  navigation: { flexDirection: 'row', justifyContent: 'space-between' },
  title: { flexShrink: 1 },
});
