import { WeightLogEditor } from '../components/logWeight/WeightLogEditor';
import { QueryView } from '../components/ui/QueryView';
import { useSelectableBirds } from '../hooks/birds/useBirds';
import { useWeightLog } from '../hooks/weights/useWeightLog';
import type { WeightLog } from '../models/weightLog';
import type { ScreenProps } from '../navigation/routes';

const TITLE = 'Edit Weight';

function StoredWeightLogEditor({ weightLog }: { weightLog: WeightLog }) {
  return (
    <QueryView query={useSelectableBirds(weightLog.birdId)} screenTitle={TITLE}>
      {(birds) => {
        const bird = birds.find(({ id }) => id === weightLog.birdId);
        return bird && <WeightLogEditor birds={birds} initialBird={bird} weightLog={weightLog} />;
      }}
    </QueryView>
  );
}

export function EditWeightScreen({ route }: ScreenProps<'EditWeight'>) {
  return (
    <QueryView query={useWeightLog(route.params.weightLogId)} screenTitle={TITLE}>
      {(weightLog) => <StoredWeightLogEditor weightLog={weightLog} />}
    </QueryView>
  );
}
