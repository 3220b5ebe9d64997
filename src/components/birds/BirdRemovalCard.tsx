import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useDeleteBird } from '../../hooks/birds/useDeleteBird';
import type { Bird } from '../../models/bird';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

import { ArchiveSheet } from './ArchiveSheet';

export function BirdRemovalCard({ bird, onDeleted }: { bird: Bird; onDeleted: () => void }) {
  const navigation = useNavigation();
  const [isArchiveOpen, setIsArchiveOpen] = useState(false);
  const openArchive = () => setIsArchiveOpen(true);
  const confirmDeletion = useDeleteBird(bird, { onDeleted, onArchiveChosen: openArchive });

  function closeForm() {
    setIsArchiveOpen(false);
    navigation.goBack();
  }

  return (
    <Card isList>
      {bird.archivedAt === null && (
        <ListRow
          icon="archive-outline"
          title="Archive bird"
          subtitle="Keeps its history"
          onPress={openArchive}
        />
      )}
      <ListRow
        isDestructive
        icon="delete-outline"
        title="Delete bird"
        subtitle="Removes all its entries"
        onPress={confirmDeletion}
      />
      {isArchiveOpen && (
        <ArchiveSheet bird={bird} onClose={() => setIsArchiveOpen(false)} onArchived={closeForm} />
      )}
    </Card>
  );
}
