import { useShareJsonExport } from '../../hooks/backup/useBackup';

import { SnapshotSheet } from './SnapshotSheet';

export function JsonExportSheet({ onClose }: { onClose: () => void }) {
  const jsonExport = useShareJsonExport();
  return (
    <SnapshotSheet
      title="Export as JSON"
      description="Every record and route in one text file that other software can read. Tiercel can restore it, but it has no photos."
      buttonLabel="Export"
      job={jsonExport}
      onStart={() => jsonExport.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
