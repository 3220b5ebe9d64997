import { memo } from 'react';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import type { Bird } from '../../models/bird';
import { type Entry, getEntryTime } from '../../models/journal/entry';
import { createStyleHook } from '../../theme/themeContext';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

import { EntryRow } from './EntryRow';

interface JournalItemProps {
  entry: Entry;
  bird: Bird;
  searchText: string;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** One row of a day's card. The first row of a day carries the heading. */
export const JournalItem = memo(function JournalItem({
  isFirstOfDay,
  isLastOfDay,
  ...rowProps
}: JournalItemProps) {
  const styles = useStyles();
  const { formatDayHeading } = useFormatter();
  return (
    <View style={styles.item}>
      {isFirstOfDay && (
        <AppText role="heading" variant="overline" color="textSecondary" style={styles.heading}>
          {formatDayHeading(getEntryTime(rowProps.entry))}
        </AppText>
      )}
      <View style={[styles.cardSlice, isFirstOfDay && styles.cardTop, isLastOfDay && styles.cardBottom]}>
        <EntryRow {...rowProps} />
      </View>
    </View>
  );
});

const BORDER_WIDTH = 0.5;

const useStyles = createStyleHook((palette) => ({
  item: { paddingHorizontal: spacing.md },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  cardSlice: {
    paddingHorizontal: spacing.md,
    backgroundColor: palette.surfaceCard,
    borderColor: palette.border,
    borderLeftWidth: BORDER_WIDTH,
    borderRightWidth: BORDER_WIDTH,
  },
  cardTop: {
    paddingTop: spacing.sm,
    borderTopWidth: BORDER_WIDTH,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  cardBottom: {
    paddingBottom: spacing.sm,
    borderBottomWidth: BORDER_WIDTH,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
}));
