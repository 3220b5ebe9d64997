import { useExportGpx } from '../../hooks/exports/useExportGpx';
import type { Flight } from '../../models/flight';
import { Button } from '../ui/Button';

/** Renders nothing for a flight that was entered by hand. */
export function ExportGpxButton({ flight }: { flight: Flight }) {
  const { mutate, isPending } = useExportGpx();
  if (flight.source !== 'GPS') return null;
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
