import { useExportGpx } from '../../hooks/exports/useExportGpx';
import type { Flight } from '../../models/flight';
import { Button } from '../ui/Button';

export function ExportGpxButton({ flight }: { flight: Flight }) {
  const { mutate, isPending } = useExportGpx();
  return (
    <Button
      isCompact
      variant="secondary"
      icon="tray-arrow-up"
      label="Export route as GPX"
      disabled={isPending}
      onPress={() => mutate(flight)}
    />
  );
}
