import { useMutation } from '@tanstack/react-query';

import type { FileType } from '../../device/sharing';
import type { Flight } from '../../models/flight';
import { exportGpx } from '../../services/gpx/exportGpx';
import { useAppContext } from '../useAppContext';

const GPX_FILE_TYPE: FileType = { mimeType: 'application/gpx+xml', uti: 'com.topografix.gpx' };

/** Writes a flight's route and opens the share sheet. */
export function useExportGpx() {
  const context = useAppContext();
  return useMutation({
    mutationFn: async (flight: Flight) =>
      context.sharing.shareFile(await exportGpx(context, flight), GPX_FILE_TYPE),
  });
}
