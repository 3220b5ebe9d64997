import { useSetBirdArchive } from '../../hooks/birds/useSetBirdArchive';
import { useFormatter } from '../../hooks/useFormatter';
import type { Bird } from '../../models/bird';
import { SaveErrorBanner } from '../form/SaveErrorBanner';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

export function ArchivedBanner({ bird }: { bird: Bird }) {
  const { formatDate } = useFormatter();
  const archive = useSetBirdArchive(bird);
  if (bird.archivedAt === null) return null;
  return (
    <>
      <SaveErrorBanner error={archive.error} />
      <Banner
        icon="archive-outline"
        title="Archived"
        message={`${bird.archiveReason} · ${formatDate(bird.archivedAt)}`}
      />
      <Button
        variant="secondary"
        label="Bring back"
        onPress={() => archive.mutate({ archiveReason: null, archivedAt: null })}
      />
    </>
  );
}
