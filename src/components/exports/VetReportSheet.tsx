import { View } from 'react-native';

import { ExportRow } from './ExportRow';
import { useRecordsExport } from '../../hooks/exports/useRecordsExport';
import { useAllBirds } from '../../hooks/useBirds';
import type { Bird } from '../../models/bird';
import { joinDetails } from '../../utils/text';
import { BirdAvatar } from '../birds/BirdAvatar';
import { AppText } from '../ui/AppText';
import { QueryView } from '../ui/QueryView';
import { Sheet } from '../ui/Sheet';

function sortArchivedLast(birds: readonly Bird[]): Bird[] {
  return [...birds].sort((a, b) => Number(a.archivedAt !== null) - Number(b.archivedAt !== null));
}

/** Asks which bird the report is for. */
export function VetReportSheet({ onClose }: { onClose: () => void }) {
  const recordsExport = useRecordsExport(onClose);

  function renderBird(bird: Bird) {
    const content = {
      leading: <BirdAvatar photoUri={bird.photoUri} size={40} />,
      title: bird.name,
      subtitle: joinDetails([bird.species, bird.archiveReason]),
    };
    return (
      <ExportRow
        key={bird.id}
        recordsExport={recordsExport}
        request={{ format: 'vetReport', bird }}
        content={content}
      />
    );
  }

  return (
    <Sheet title="Vet report" onClose={recordsExport.isPending ? undefined : onClose}>
      <AppText color="textSecondary">
        A PDF of one bird’s weight chart, recent feeds and medical card. It has no flights or locations.
      </AppText>
      <QueryView query={useAllBirds()}>
        {(birds) =>
          birds.length === 0 ? (
            <AppText variant="bodyStrong">No birds yet. Add one on the Dashboard first.</AppText>
          ) : (
            <View>{sortArchivedLast(birds).map(renderBird)}</View>
          )
        }
      </QueryView>
    </Sheet>
  );
}
