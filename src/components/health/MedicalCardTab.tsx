import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMedicalCard } from '../../hooks/health/useHealthNotes';
import { useFormatter } from '../../hooks/useFormatter';
import type { Bird } from '../../models/bird';
import { type HealthNote, MOLT_DESCRIPTIONS } from '../../models/healthNote';
import { spacing } from '../../theme/tokens';
import { formatPlumage } from '../../utils/entrySummary';
import { joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ENTRY_ICONS } from '../ui/Icon';
import { QueryView } from '../ui/QueryView';
import { Touchable } from '../ui/Touchable';

import { WellnessBadge } from './WellnessBadge';

const PAGE_SIZE = 10;

function HealthNoteCard({ healthNote }: { healthNote: HealthNote }) {
  const navigation = useNavigation();
  const { formatDay } = useFormatter();
  const { id, notedAt, plumage, moltStage, wellness, notes } = healthNote;
  return (
    <Touchable
      testID="health-note"
      onPress={() => navigation.navigate('EntryDetail', { kind: 'health', entryId: id })}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <AppText variant="overline" color="accentText">
            {formatDay(notedAt)}
          </AppText>
          <WellnessBadge wellness={wellness} />
        </View>
        <AppText variant="bodyStrong">
          {joinDetails([formatPlumage(plumage), MOLT_DESCRIPTIONS[moltStage]])}
        </AppText>
        {notes ? (
          <AppText variant="detail" color="textSecondary" numberOfLines={3}>
            {notes}
          </AppText>
        ) : null}
      </Card>
    </Touchable>
  );
}

export function MedicalCardTab({ bird }: { bird: Bird }) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  return (
    <QueryView query={useMedicalCard(bird.id, limit)}>
      {({ healthNotes, hasOlderNotes }) => (
        <>
          {healthNotes.length === 0 && (
            <EmptyState
              icon={ENTRY_ICONS.health}
              title="No health notes yet"
              message={
                bird.archivedAt === null
                  ? 'Tap Health below to note plumage, molt and wellness.'
                  : 'None were written for this bird.'
              }
            />
          )}
          {healthNotes.map((healthNote) => (
            <HealthNoteCard key={healthNote.id} healthNote={healthNote} />
          ))}
          {hasOlderNotes && (
            <Button variant="text" label="Show older notes" onPress={() => setLimit(limit + PAGE_SIZE)} />
          )}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
