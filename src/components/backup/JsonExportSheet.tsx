import { JobButton } from './JobButton';
import { SnapshotOverview } from './SnapshotOverview';
import { useShareJsonExport } from '../../hooks/useBackup';
import { SaveErrorBanner } from '../form/SaveErrorBanner';
import { Sheet } from '../ui/Sheet';

export function JsonExportSheet({ onClose }: { onClose: () => void }) {
  const jsonExport = useShareJsonExport();
  return (
    <Sheet
      title="Export as JSON"
      onClose={jsonExport.isPending ? undefined : onClose}
      footer={
        <JobButton
          label="Export"
          progressLabel="Writing the file"
          job={jsonExport}
          onPress={() => jsonExport.mutate(undefined, { onSuccess: onClose })}
        />
      }
    >
      <SaveErrorBanner error={jsonExport.error} />
      <SnapshotOverview description="Every record and route in one text file that other software can read. Tiercel can restore it, but it has no photos." />
    </Sheet>
  );
}
