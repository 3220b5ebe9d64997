import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import type { Bird } from '../../models/bird';
import { type Entry, getEntryTime } from '../../models/journal/entry';
import { getSearchExcerpt } from '../../models/journal/search';
import { BUTTON_HEIGHT, spacing } from '../../theme/tokens';
import { summarizeEntry } from '../../utils/entrySummary';
import { preventUnitBreaks } from '../../utils/nonBreakingUnits';
import { joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { ENTRY_ICONS } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Touchable } from '../ui/Touchable';
import { BandBadge } from '../weight/BandBadge';

interface EntryRowProps {
  entry: Entry;
  bird: Bird;
  /** Shows the date instead of the bird's name, for a list of one bird's entries. */
  showsDate?: boolean;
  /** The note's excerpt starts near this text. */
  searchText?: string;
}

/** A row for a `<Card isList>` that opens the entry's detail screen. */
export function EntryRow({ entry, bird, showsDate, searchText = '' }: EntryRowProps) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { title, detail, note } = summarizeEntry(entry, formatter);
  const time = getEntryTime(entry);

  function openEntry() {
    if (entry.kind === 'flight') navigation.navigate('FlightDetail', { flightId: entry.record.id });
    else navigation.navigate('EntryDetail', { kind: entry.kind, entryId: entry.record.id });
  }

  return (
    <Touchable testID="entry-row" onPress={openEntry} style={styles.row}>
      <IconTile name={ENTRY_ICONS[entry.kind]} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <View style={styles.title}>
            <AppText variant="bodyStrong">{preventUnitBreaks(title)}</AppText>
            {entry.kind === 'weight' && <BandBadge isShort weightG={entry.record.weightG} targets={bird} />}
          </View>
          <AppText variant="caption" color="textSecondary" isCompact style={styles.time}>
            {formatter.formatTime(time)}
          </AppText>
        </View>
        <AppText variant="detail" color="textSecondary" numberOfLines={2}>
          {preventUnitBreaks(joinDetails([showsDate ? formatter.formatDay(time) : bird.name, detail]))}
        </AppText>
        {note ? (
          <AppText variant="detail" numberOfLines={1} style={styles.note}>
            {getSearchExcerpt(note, searchText)}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: BUTTON_HEIGHT, flexDirection: 'row', gap: spacing.ms, paddingVertical: spacing.sm },
  text: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  time: { flexShrink: 0 },
  note: { fontStyle: 'italic' },
});
