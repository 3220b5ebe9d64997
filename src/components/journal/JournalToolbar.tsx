import { useState } from 'react';
import { Keyboard, TextInput, View } from 'react-native';

import type { JournalView } from '../../hooks/journal/useJournalView';
import { MAX_SEARCH_LENGTH } from '../../models/journal/search';
import { createStyleHook, usePalette } from '../../theme/themeContext';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing, textVariants } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

import { CalendarSheet } from './calendar/CalendarSheet';

/** The search box and the button that opens the calendar. */
export function JournalToolbar({ view }: { view: JournalView }) {
  const styles = useStyles();
  const palette = usePalette();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function openCalendar() {
    Keyboard.dismiss();
    setIsCalendarOpen(true);
  }

  function selectDay(day: number) {
    setIsCalendarOpen(false);
    view.selectDay(day);
  }

  return (
    <View style={styles.toolbar}>
      <View style={[styles.frame, styles.searchBox]}>
        <Icon name="magnify" color="textSecondary" />
        <TextInput
          aria-label="Search the journal"
          placeholder="Notes, food, quarry"
          placeholderTextColor={palette.textSecondary}
          cursorColor={palette.accentText}
          value={view.searchInput}
          onChangeText={view.changeSearchInput}
          maxLength={MAX_SEARCH_LENGTH}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
        />
        {view.searchInput !== '' && (
          <IconButton
            icon="close"
            label="Clear search"
            color="textSecondary"
            onPress={() => view.changeSearchInput('')}
          />
        )}
      </View>
      <View style={styles.frame}>
        <IconButton
          icon="calendar-month-outline"
          label="Calendar"
          color="accentText"
          onPress={openCalendar}
        />
      </View>
      {isCalendarOpen && (
        <CalendarSheet
          filter={view.filter}
          selectedDay={view.selectedDay}
          onSelectDay={selectDay}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  toolbar: { flexDirection: 'row', gap: spacing.sm },
  frame: {
    borderRadius: radii.lg,
    borderWidth: 0.5,
    borderColor: palette.border,
    backgroundColor: palette.surfaceCard,
  },
  searchBox: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.ms },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    fontSize: textVariants.body.fontSize,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
