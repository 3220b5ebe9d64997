import type { Bird } from '../../models/bird';
import { type BirdChoice, findBirdByName } from '../../models/import/birdChoice';
import type { NameGroup } from '../../services/import/groupRowsByName';
import type { Assignment } from '../../services/import/importWeights';

import type { ImportStep } from './importSteps';
import type { ImportFlow } from './useImportFlow';

/**
 * Matches each name in the file to a bird, unless the user has chosen otherwise. If no row has a name, the rows
 * go to the bird that the sheet is named after, or else to the bird with `birdId`.
 */
export function resolveBirdChoices(
  { groups, sheetName }: ImportStep<'birds'>,
  { birdChoices, setBirdChoices }: ImportFlow,
  storedBirds: readonly Bird[],
  birdId: string | undefined,
) {
  const sheetBird =
    findBirdByName(storedBirds, sheetName ?? '') ?? storedBirds.find(({ id }) => id === birdId);
  // Among named rows, a blank name may mean "as above".
  const defaultBird = groups.length === 1 ? sheetBird : undefined;
  const getChoice = ({ name }: NameGroup): BirdChoice | undefined =>
    birdChoices.get(name) ?? (name === null ? defaultBird : findBirdByName(storedBirds, name));

  const assignments = groups.flatMap((group): Assignment[] => {
    const choice = getChoice(group);
    return typeof choice === 'object' ? [{ bird: choice, rows: group.rows }] : [];
  });
  const newBirdsById = new Map(assignments.map(({ bird }) => [bird.id, bird]));
  for (const { id } of storedBirds) newBirdsById.delete(id);

  function setChoice({ name }: NameGroup, choice: BirdChoice) {
    const choices = new Map(birdChoices).set(name, choice);
    // An edit of a new bird applies to every name that goes to it.
    for (const [otherName, other] of choices) {
      if (choice !== 'skip' && other !== 'skip' && other.id === choice.id) choices.set(otherName, choice);
    }
    setBirdChoices(choices);
  }

  return { getChoice, setChoice, assignments, newBirds: [...newBirdsById.values()] };
}
