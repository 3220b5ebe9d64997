import { useRowCounts } from '../../hooks/backup/useBackup';
import { SaveErrorBanner } from '../form/SaveErrorBanner';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Sheet } from '../ui/Sheet';

import { JobButton } from './JobButton';
import { RecordTotals } from './RecordTotals';

interface SnapshotSheetProps {
  title: string;
  description: string;
  buttonLabel: string;
  job: { isPending: boolean; fraction: number; error: Error | null };
  onStart: () => void;
  onClose: () => void;
}

/** Says what a backup or a JSON export will hold, and stays open while the file is written and shared. */
export function SnapshotSheet({
  title,
  description,
  buttonLabel,
  job,
  onStart,
  onClose,
}: SnapshotSheetProps) {
  const { data: rowCounts } = useRowCounts();
  const isEmpty = rowCounts?.birds === 0;
  return (
    <Sheet
      title={title}
      onClose={job.isPending ? undefined : onClose}
      footer={
        <JobButton
          label={buttonLabel}
          progressLabel="Writing the file"
          job={job}
          disabled={isEmpty}
          onPress={onStart}
        />
      }
    >
      <SaveErrorBanner error={job.error} />
      <AppText color="textSecondary">{description}</AppText>
      {isEmpty ? (
        <Banner title="There is nothing to save yet" message="Add a bird first." />
      ) : (
        rowCounts && <RecordTotals counts={rowCounts} />
      )}
    </Sheet>
  );
}
