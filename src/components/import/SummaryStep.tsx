import { useFormatter } from '../../hooks/useFormatter';
import type { Bird } from '../../models/bird';
import type { AssignedRow } from '../../services/import/importWeights';
import { joinDetails } from '../../utils/text';
import { BirdAvatar } from '../birds/BirdAvatar';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { StatRow } from '../ui/StatRow';

import { type StepProps, StepScreen } from './StepScreen';

function countRowsByBird(rows: readonly AssignedRow[]): [Bird, number][] {
  const counts = new Map<Bird, number>();
  for (const { bird } of rows) counts.set(bird, (counts.get(bird) ?? 0) + 1);
  return [...counts];
}

export function SummaryStep({ step, flow, actions }: StepProps<'summary'>) {
  const { formatCount, formatInteger } = useFormatter();
  const { newRows, newBirds, duplicateRows } = step.result;
  const { rowErrors, skippedRows } = step.contents;
  const omissions = [
    { label: 'Already logged', value: formatInteger(duplicateRows.length) },
    { label: 'No weight', value: formatInteger(skippedRows.length) },
    { label: 'Problems', value: formatInteger(rowErrors.length) },
  ];

  return (
    <StepScreen
      flow={flow}
      errorTitle="The import was not undone"
      buttons={
        <>
          <Button label="Done" onPress={flow.close} />
          <ButtonRow>
            <Button variant="destructive" label="Undo import" onPress={() => actions.confirmUndo(step)} />
            {flow.hasSheetStep && (
              <Button variant="text" label="Another sheet" onPress={() => flow.restartAt('sheet')} />
            )}
          </ButtonRow>
        </>
      }
    >
      <EmptyState
        icon="check"
        title={`${formatCount(newRows.length, 'weight')} imported`}
        message="Your Journal is up to date."
      />
      <Card isList>
        {countRowsByBird(newRows).map(([bird, rowCount]) => (
          <ListRow
            key={bird.id}
            leading={<BirdAvatar photoUri={bird.photoUri} size={40} />}
            title={bird.name}
            subtitle={joinDetails([formatCount(rowCount, 'weight'), newBirds.includes(bird) && 'New bird'])}
          />
        ))}
      </Card>
      {duplicateRows.length + skippedRows.length + rowErrors.length > 0 && (
        <Card label="Not imported">
          <StatRow stats={omissions} />
        </Card>
      )}
    </StepScreen>
  );
}
