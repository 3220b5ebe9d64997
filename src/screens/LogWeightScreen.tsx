import { useState } from 'react';

import { NoBirdsState } from '../components/birds/NoBirdsState';
import { WeightLogEditor } from '../components/logWeight/WeightLogEditor';
import { QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { useDashboard } from '../hooks/useDashboard';
import { findNextUnweighedBird } from '../models/weightLogForm';
import type { ScreenProps } from '../navigation/routes';
import type { Dashboard } from '../services/dashboard';

const TITLE = 'Log Weight';

function WeighInRound({ dashboard, firstBirdId }: { dashboard: Dashboard; firstBirdId: string | undefined }) {
  const { birds, weighedTodayBirdIds } = dashboard;
  const [step, setStep] = useState({ index: 0, birdId: firstBirdId });
  const bird =
    birds.find(({ id }) => id === step.birdId) ??
    findNextUnweighedBird(birds, weighedTodayBirdIds, null) ??
    birds[0];

  if (bird === undefined) {
    return (
      <Screen title={TITLE}>
        <NoBirdsState />
      </Screen>
    );
  }
  return (
    <WeightLogEditor
      key={step.index}
      birds={birds}
      initialBird={bird}
      weightLog={null}
      round={{
        weighedBirdIds: weighedTodayBirdIds,
        onNextBird: (birdId) => setStep({ index: step.index + 1, birdId }),
      }}
    />
  );
}

export function LogWeightScreen({ route }: ScreenProps<'LogWeight'>) {
  return (
    <QueryView query={useDashboard()} screenTitle={TITLE}>
      {(dashboard) => <WeighInRound dashboard={dashboard} firstBirdId={route.params?.birdId} />}
    </QueryView>
  );
}
