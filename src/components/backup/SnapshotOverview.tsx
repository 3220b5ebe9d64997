import { RecordTotals } from './RecordTotals';
import { useRowCounts } from '../../hooks/useBackup';
import { AppText } from '../ui/AppText';

/** Says what a backup or a JSON export will hold. */
export function SnapshotOverview({ description }: { description: string }) {
  const { data: rowCounts } = useRowCounts();
  return (
    <>
      <AppText color="textSecondary">{description}</AppText>
      {rowCounts && <RecordTotals counts={rowCounts} />}
    </>
  );
}
