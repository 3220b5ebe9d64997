import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDeleteEntry } from '../../hooks/journal/useDeleteEntry';
import { useFormatter } from '../../hooks/useFormatter';
import type { Bird } from '../../models/bird';
import { type Entry, getEntryTime } from '../../models/journal/entry';
import { spacing } from '../../theme/tokens';
import { summarizeEntry } from '../../utils/entrySummary';
import { joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';

import { ENTRY_SCREEN_TITLES } from './entryKindLabels';

const MAX_SHORT_NAME_LENGTH = 16;

interface EntryScreenProps {
  entry: Entry;
  bird: Bird;
  headerActions?: ReactNode;
  /** The cards between the heading and the entry's note. */
  children: ReactNode;
}

/** The detail screen of any entry: its date, bird and note, with Edit and Delete. */
export function EntryScreen({ entry, bird, headerActions, children }: EntryScreenProps) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const confirmDelete = useDeleteEntry(entry);
  const { title, note } = summarizeEntry(entry, formatter);
  const time = getEntryTime(entry);

  function openEditor() {
    const { id } = entry.record;
    if (entry.kind === 'flight') navigation.navigate('EditFlight', { flightId: id });
    else if (entry.kind === 'weight') navigation.navigate('EditWeight', { weightLogId: id });
    else navigation.navigate('EditHealthNote', { healthNoteId: id });
  }

  const actions = (
    <View style={styles.actions}>
      <Button
        variant="destructive"
        icon="delete-outline"
        label="Delete"
        onPress={() => confirmDelete(joinDetails([bird.name, title, formatter.formatDayAndTime(time)]))}
      />
      <Button icon="pencil-outline" label="Edit" onPress={openEditor} style={styles.edit} />
    </View>
  );

  return (
    <Screen title={ENTRY_SCREEN_TITLES[entry.kind]} headerActions={headerActions} footer={actions}>
      <View>
        <AppText variant="overline" color="accentText">
          {joinDetails([formatter.formatLongDate(time), formatter.formatTime(time)])}
        </AppText>
        <AppText role="heading" variant={bird.name.length > MAX_SHORT_NAME_LENGTH ? 'title' : 'largeTitle'}>
          {bird.name}
        </AppText>
      </View>
      {children}
      {note ? (
        <Card label="Notes">
          <AppText selectable>{note}</AppText>
        </Card>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  edit: { flex: 1 },
});
