import { View } from 'react-native';

import { useAllBirds } from '../../hooks/birds/useBirds';
import { useRecordsExport } from '../../hooks/exports/useRecordsExport';
import type { Bird } from '../../models/bird';
import { joinDetails } from '../../utils/text';
import { BirdAvatar } from '../birds/BirdAvatar';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';
import { Sheet } from '../ui/Sheet';

import { ExportRow } from './ExportRow';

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

  function renderBirds(birds: Bird[]) {
    if (birds.length === 0) {
      return (
        <EmptyState icon="stethoscope" title="No birds yet" message="Add a bird on the Dashboard first." />
      );
    }
    return (
      <>
        <AppText color="textSecondary">
          A PDF of one bird’s weight chart, recent feeds and medical card. It has no flights or locations.
        </AppText>
        <View>{sortArchivedLast(birds).map(renderBird)}</View>
      </>
    );
  }

  return (
    <Sheet title="Vet report" onClose={recordsExport.isWriting ? undefined : onClose}>
      <QueryView query={useAllBirds()}>{renderBirds}</QueryView>
    </Sheet>
  );
}
