import { HealthNoteDetails } from '../components/health/HealthNoteDetails';
import { EntryScreen } from '../components/journal/EntryScreen';
import { WeightLogDetails } from '../components/journal/WeightLogDetails';
import { ENTRY_SCREEN_TITLES } from '../components/journal/entryKindLabels';
import { QueryView } from '../components/ui/QueryView';
import { useEntryDetail } from '../hooks/journal/useEntryDetail';
import type { ScreenProps } from '../navigation/routes';

export function EntryDetailScreen({ route }: ScreenProps<'EntryDetail'>) {
  const { kind, entryId } = route.params;
  return (
    <QueryView query={useEntryDetail(kind, entryId)} screenTitle={ENTRY_SCREEN_TITLES[kind]}>
      {(detail) => (
        <EntryScreen entry={detail} bird={detail.bird}>
          {detail.kind === 'weight' ? (
            <WeightLogDetails weightLog={detail.record} previousLog={detail.previousLog} bird={detail.bird} />
          ) : (
            <HealthNoteDetails healthNote={detail.record} />
          )}
        </EntryScreen>
      )}
    </QueryView>
  );
}
