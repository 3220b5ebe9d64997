import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ExportRequest, RecordsExport } from '../../hooks/exports/useRecordsExport';
import { getUserMessage } from '../../models/errors';
import { usePalette } from '../../theme/themeContext';
import { spacing } from '../../theme/tokens';
import { Banner } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';

export const EXPORT_ROW_CONTENT = {
  vetReport: { icon: 'stethoscope', title: 'Vet report', subtitle: 'PDF of weights and health' },
  workbook: { icon: 'table-large', title: 'Excel workbook', subtitle: 'Weights, flights and health' },
  csv: { icon: 'file-delimited-outline', title: 'Weights CSV', subtitle: 'Weights, feeds and notes' },
} as const satisfies Record<ExportRequest['format'], ListRowProps>;

interface ExportRowProps {
  recordsExport: RecordsExport;
  request: ExportRequest;
  /** Defaults to the name and description of the format. */
  content?: Pick<ListRowProps, 'icon' | 'leading' | 'title' | 'subtitle'>;
}

/** A row that starts an export, with its progress or error below it. */
export function ExportRow({
  recordsExport,
  request,
  content = EXPORT_ROW_CONTENT[request.format],
}: ExportRowProps) {
  const palette = usePalette();
  const {
    startExport,
    isPending,
    isWriting,
    progress,
    error,
    dismissError,
    request: lastRequest,
  } = recordsExport;
  const isCurrent = lastRequest?.format === request.format && lastRequest.bird?.id === request.bird?.id;
  const isRunning = isCurrent && isWriting;
  return (
    <>
      <ListRow
        {...content}
        trailing={
          isRunning ? (
            <ActivityIndicator aria-label="Exporting" color={palette.accentText} />
          ) : (
            <Icon name="tray-arrow-up" color="textSecondary" />
          )
        }
        disabled={isPending}
        onPress={() => startExport(request)}
      />
      {isRunning && progress > 0 && (
        <View style={styles.status}>
          <ProgressBar label="Writing the file" fraction={progress} />
        </View>
      )}
      {isCurrent && error && (
        <View style={styles.status}>
          <Banner
            tone="error"
            title="Not exported"
            message={getUserMessage(error)}
            onDismiss={dismissError}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingBottom: spacing.sm },
});
