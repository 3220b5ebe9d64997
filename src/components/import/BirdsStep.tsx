import { useState } from 'react';

import { useAllBirds } from '../../hooks/birds/useBirds';
import { resolveBirdChoices } from '../../hooks/import/resolveBirdChoices';
import { useFormatter } from '../../hooks/useFormatter';
import type { Bird } from '../../models/bird';
import type { NameGroup } from '../../services/import/groupRowsByName';
import { BirdAvatar } from '../birds/BirdAvatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { QueryView } from '../ui/QueryView';

import { BirdChoiceSheet } from './BirdChoiceSheet';
import { SCREEN_TITLE, StepHeading, type StepProps, StepScreen } from './StepScreen';

type BirdsStepProps = StepProps<'birds'> & { birdId: string | undefined };

const MAX_TITLE_LENGTH = 60;
/** A name that a spreadsheet gives a sheet by itself, such as "Sheet1". */
const DEFAULT_SHEET_NAME_PATTERN = /\d$|^weights?$/i;

const getGroupTitle = ({ name }: NameGroup) => name?.slice(0, MAX_TITLE_LENGTH) ?? 'Rows without a name';

function BirdList({ step, flow, actions, birdId, storedBirds }: BirdsStepProps & { storedBirds: Bird[] }) {
  const { formatCount } = useFormatter();
  const [editedGroup, setEditedGroup] = useState<NameGroup | null>(null);
  const { getChoice, setChoice, assignments, newBirds } = resolveBirdChoices(step, flow, storedBirds, birdId);
  const unmatchedGroup = step.groups.find((group) => getChoice(group) === undefined);
  const sheetName = step.sheetName ?? '';
  const findNewBird = (group: NameGroup) => newBirds.find((bird) => bird === getChoice(group));

  function renderGroup(group: NameGroup) {
    const choice = getChoice(group);
    const countText = formatCount(group.rows.length, 'weight');
    const rowProps = { title: getGroupTitle(group), onPress: () => setEditedGroup(group) };
    if (choice === undefined) {
      return <ListRow key={group.name} {...rowProps} icon="help" subtitle={`${countText} · No bird yet`} />;
    }
    if (choice === 'skip')
      return <ListRow key={group.name} {...rowProps} icon="minus" subtitle={`${countText} · Left out`} />;
    return (
      <ListRow
        key={group.name}
        {...rowProps}
        leading={<BirdAvatar photoUri={choice.photoUri} size={40} />}
        subtitle={`${countText} for ${choice.name}${findNewBird(group) ? ' (new bird)' : ''}`}
      />
    );
  }

  return (
    <StepScreen
      flow={flow}
      buttons={
        unmatchedGroup ? (
          <Button label="Choose a bird" onPress={() => setEditedGroup(unmatchedGroup)} />
        ) : (
          <Button label="Continue" onPress={() => actions.previewImport(step.contents, assignments)} />
        )
      }
    >
      <StepHeading
        stage="Birds"
        title="Whose weights are they?"
        message="Add them to a bird in your log, or to a new bird."
      />
      <Card isList>{step.groups.map(renderGroup)}</Card>
      {editedGroup && (
        <BirdChoiceSheet
          title={editedGroup.name === null ? 'Which bird?' : `Which bird is “${getGroupTitle(editedGroup)}”?`}
          suggestedName={editedGroup.name ?? (DEFAULT_SHEET_NAME_PATTERN.test(sheetName) ? '' : sheetName)}
          birds={[...storedBirds, ...newBirds]}
          choice={getChoice(editedGroup)}
          newBird={findNewBird(editedGroup)}
          onChoose={(choice) => {
            setChoice(editedGroup, choice);
            setEditedGroup(null);
          }}
          onClose={() => setEditedGroup(null)}
        />
      )}
    </StepScreen>
  );
}

export function BirdsStep(props: BirdsStepProps) {
  return (
    <QueryView query={useAllBirds()} screenTitle={SCREEN_TITLE}>
      {(storedBirds) => <BirdList {...props} storedBirds={storedBirds} />}
    </QueryView>
  );
}
