import { BirdAvatar } from '../components/birds/BirdAvatar';
import { Card } from '../components/ui/Card';
import { EmptyState } from '../components/ui/EmptyState';
import { ListRow } from '../components/ui/ListRow';
import { QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { useAllBirds } from '../hooks/birds/useBirds';
import { useFormatter } from '../hooks/useFormatter';
import type { Bird } from '../models/bird';
import type { ScreenProps } from '../navigation/routes';

export function ArchivedBirdsScreen({ navigation }: ScreenProps<'ArchivedBirds'>) {
  const { formatDate } = useFormatter();

  function renderArchivedBirds(birds: Bird[]) {
    const rows = birds.flatMap(({ id, name, species, photoUri, archiveReason, archivedAt }) =>
      archivedAt === null ? (
        []
      ) : (
        <ListRow
          key={id}
          leading={<BirdAvatar photoUri={photoUri} size={48} />}
          title={name}
          subtitle={`${species}\n${archiveReason} · ${formatDate(archivedAt)}`}
          onPress={() => navigation.navigate('BirdDetail', { birdId: id })}
        />
      ),
    );
    if (rows.length > 0) return <Card isList>{rows}</Card>;
    return (
      <EmptyState
        icon="archive-outline"
        title="No archived birds"
        message="Every bird is on the Dashboard."
      />
    );
  }

  return (
    <Screen title="Archived Birds">
      <QueryView query={useAllBirds()}>{renderArchivedBirds}</QueryView>
    </Screen>
  );
}
