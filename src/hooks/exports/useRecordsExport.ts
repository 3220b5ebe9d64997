import type { ExportedFile } from '../../device/files';
import type { FileType } from '../../device/sharing';
import type { Bird } from '../../models/bird';
import type { ProgressListener } from '../../services/bulkJob';
import { useAppContext } from '../useAppContext';
import { useFormatter } from '../useFormatter';
import { useProgressMutation } from '../useProgressMutation';

/** Without `bird`, the export covers every bird. */
export type ExportRequest = { format: 'workbook' | 'csv'; bird?: Bird } | { format: 'vetReport'; bird: Bird };

const FILE_TYPES: Record<ExportRequest['format'], FileType> = {
  vetReport: { mimeType: 'application/pdf', uti: 'com.adobe.pdf' },
  workbook: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    uti: 'org.openxmlformats.spreadsheetml.sheet',
  },
  csv: { mimeType: 'text/csv', uti: 'public.comma-separated-values-text' },
};

/** Writes an export and opens the share sheet. `onShared` is called when the share sheet has closed. */
export function useRecordsExport(onShared?: () => void) {
  const context = useAppContext();
  const formatter = useFormatter();

  // The exporters are imported on demand, so that their libraries are not evaluated at launch.
  async function writeFile(request: ExportRequest, onProgress: ProgressListener): Promise<ExportedFile> {
    const options = { units: formatter, bird: request.bird, onProgress };
    switch (request.format) {
      case 'workbook': {
        const { exportWorkbook } = await import('../../services/exports/exportWorkbook');
        return exportWorkbook(context, options);
      }
      case 'csv': {
        const { exportWeightsCsv } = await import('../../services/exports/exportWeightsCsv');
        return exportWeightsCsv(context, options);
      }
      case 'vetReport': {
        const { exportVetReport } = await import('../../services/exports/vetReport/exportVetReport');
        return exportVetReport(context, request.bird, formatter);
      }
    }
  }

  const mutation = useProgressMutation(async (request: ExportRequest, onProgress) => {
    const file = await writeFile(request, onProgress);
    onProgress(1);
    await context.sharing.shareFile(file, FILE_TYPES[request.format]);
  });

  return {
    startExport: (request: ExportRequest) => mutation.mutate(request, { onSuccess: onShared }),
    /** True until the share sheet closes. */
    isPending: mutation.isPending,
    isWriting: mutation.isPending && mutation.fraction < 1,
    /** The running export, or the last one. */
    request: mutation.variables,
    progress: mutation.fraction,
    error: mutation.error,
    dismissError: mutation.reset,
  };
}

export type RecordsExport = ReturnType<typeof useRecordsExport>;
