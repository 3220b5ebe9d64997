import { getDate } from 'date-fns/getDate';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { View } from 'react-native';

import { useEntryKindsByDay } from '../../../hooks/journal/useJournalCalendar';
import { useFormatter } from '../../../hooks/useFormatter';
import { listGridWeeks } from '../../../models/journal/calendar';
import { ENTRY_KINDS, type EntryKind } from '../../../models/journal/entry';
import type { JournalFilter } from '../../../models/journal/filter';
import { createStyleHook } from '../../../theme/themeContext';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ErrorState } from '../../ui/ErrorState';
import { Touchable } from '../../ui/Touchable';
import { ENTRY_KIND_LABELS } from '../entryKindLabels';

import { EntryMarker, MARKER_SIZE } from './EntryMarker';

interface DayCellProps {
  day: number;
  kinds: readonly EntryKind[];
  isSelected: boolean;
  onPress: () => void;
}

function DayCell({ day, kinds, isSelected, onPress }: DayCellProps) {
  const styles = useStyles();
  const { today, formatLongDate } = useFormatter();
  const hasEntries = kinds.length > 0;
  const summary = kinds.map((kind) => ENTRY_KIND_LABELS[kind]).join(', ') || 'No entries';
  const isToday = isSameDay(day, today);
  return (
    <Touchable
      aria-label={`${formatLongDate(day)}: ${summary}`}
      aria-selected={isSelected}
      disabled={!hasEntries}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.day, hasEntries && styles.dayWithEntries, isSelected && styles.selectedDay]}>
        <AppText variant={hasEntries ? 'label' : 'detail'} color={isToday ? 'accentText' : 'text'} isCompact>
          {getDate(day)}
        </AppText>
        <View style={styles.markers}>
          {kinds.map((kind) => (
            <EntryMarker key={kind} kind={kind} />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

interface MonthGridProps {
  month: number;
  filter: JournalFilter;
  selectedDay: number;
  onSelectDay: (day: number) => void;
}

export function MonthGrid({ month, filter, selectedDay, onSelectDay }: MonthGridProps) {
  const styles = useStyles();
  const { locale, formatWeekdayInitial } = useFormatter();
  const { data: kindsByDay, error, refetch } = useEntryKindsByDay(filter, month);
  const weeks = listGridWeeks(month, locale.weekStartsOn);
  if (error) return <ErrorState error={error} onRetry={refetch} />;

  function renderDay(day: number) {
    if (!isSameMonth(day, month)) return <View key={day} style={styles.cell} />;
    return (
      <DayCell
        key={day}
        day={day}
        kinds={kindsByDay?.[getDate(day) - 1] ?? []}
        isSelected={isSameDay(day, selectedDay)}
        onPress={() => onSelectDay(day)}
      />
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((day) => (
          <AppText
            key={day}
            variant="captionStrong"
            color="textSecondary"
            isCentered
            isCompact
            style={styles.weekday}
          >
            {formatWeekdayInitial(day)}
          </AppText>
        ))}
      </View>
      {weeks.map((days) => (
        <View key={days[0]} style={styles.week}>
          {days.map(renderDay)}
        </View>
      ))}
      <View aria-hidden style={styles.legend}>
        {ENTRY_KINDS.map((kind) => (
          <View key={kind} style={styles.legendItem}>
            <EntryMarker kind={kind} />
            <AppText variant="caption" color="textSecondary" isCompact>
              {ENTRY_KIND_LABELS[kind]}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: spacing.xs },
  cell: { flex: 1, height: MIN_TOUCH_SIZE + spacing.xs, padding: 2 },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: radii.md },
  dayWithEntries: { backgroundColor: palette.surfaceRaised },
  selectedDay: { borderWidth: 2, borderColor: palette.accentText },
  markers: { height: MARKER_SIZE, flexDirection: 'row', gap: 3 },
  legend: { flexDirection: 'row', justifyContent: 'center', gap: spacing.md, paddingTop: spacing.sm },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
