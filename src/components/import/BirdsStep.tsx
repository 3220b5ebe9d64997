import { useState } from 'react';

import { useAllBirds } from '../../hooks/birds/useBirds';
import { resolveBirdChoices } from '../../hooks/import/resolveBirdChoices';
import { useFormatter } from '../../hooks/useFormatter';
import type { Bird } from '../../models/bird';
import { getNameKey } from '../../models/import/weightRow';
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
  const [editor, setEditor] = useState<{ group: NameGroup; startsWithForm: boolean } | null>(null);
  const { getChoice, setChoice, assignments, newBirds } = resolveBirdChoices(step, flow, storedBirds, birdId);
  const unmatchedGroup = step.groups.find((group) => getChoice(group) === undefined);
  const sheetName = step.sheetName ?? '';
  const birds = [...storedBirds, ...newBirds];
  const findNewBird = (group: NameGroup) => newBirds.find((bird) => bird === getChoice(group));

  /** False for a name that several birds share, and for unnamed rows that could be any listed bird's. */
  function isLikelyNew({ name }: NameGroup): boolean {
    return name === null
      ? birds.length === 0
      : !birds.some((bird) => getNameKey(bird.name) === getNameKey(name));
  }

  function renderButtons() {
    if (unmatchedGroup === undefined)
      return <Button label="Continue" onPress={() => actions.previewImport(step.contents, assignments)} />;
    const openList = () => setEditor({ group: unmatchedGroup, startsWithForm: false });
    if (!isLikelyNew(unmatchedGroup)) return <Button label="Choose a bird" onPress={openList} />;
    return (
      <>
        <Button
          label="Add as a new bird"
          icon="plus"
          onPress={() => setEditor({ group: unmatchedGroup, startsWithForm: true })}
        />
        {birds.length > 0 && <Button variant="text" label="Choose from my birds" onPress={openList} />}
      </>
    );
  }

  function renderGroup(group: NameGroup) {
    const choice = getChoice(group);
    const countText = formatCount(group.rows.length, 'weight');
    const rowProps = {
      title: getGroupTitle(group),
      onPress: () => setEditor({ group, startsWithForm: findNewBird(group) !== undefined }),
    };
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
    <StepScreen flow={flow} buttons={renderButtons()}>
      <StepHeading
        stage="Birds"
        title="Whose weights are they?"
        message={
          unmatchedGroup?.name && isLikelyNew(unmatchedGroup)
            ? `“${getGroupTitle(unmatchedGroup)}” is not in your log yet.`
            : 'Tap a row to choose its bird, or to leave it out.'
        }
      />
      <Card isList>{step.groups.map(renderGroup)}</Card>
      {editor && (
        <BirdChoiceSheet
          title={
            editor.group.name === null ? 'Which bird?' : `Which bird is “${getGroupTitle(editor.group)}”?`
          }
          suggestedName={editor.group.name ?? (DEFAULT_SHEET_NAME_PATTERN.test(sheetName) ? '' : sheetName)}
          birds={birds}
          startsWithForm={editor.startsWithForm}
          choice={getChoice(editor.group)}
          newBird={findNewBird(editor.group)}
          onChoose={(choice) => {
            setChoice(editor.group, choice);
            setEditor(null);
          }}
          onClose={() => setEditor(null)}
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
