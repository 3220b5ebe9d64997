import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/actions';
import { buildBird, buildWeightLog } from '../../../../test/records';
import { renderApp, TEST_NOW } from '../../../../test/renderApp';

const PROMPT_TITLE = 'Back up now';

function launchWithEntry(ageDays: number) {
  const updatedAt = TEST_NOW - ageDays * 86_400_000;
  return renderApp({
    birds: [buildBird()],
    weightLogs: [buildWeightLog({ loggedAt: updatedAt, updatedAt })],
  });
}

it('is absent while every entry is recent', async () => {
  await launchWithEntry(29);
  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

it('appears when an entry has gone 30 days without a backup', async () => {
  await launchWithEntry(30);
  expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
});

it('stays dismissed after a restart', async () => {
  const { restart } = await launchWithEntry(30);
  await pressButton('Dismiss');
  await restart();
  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

it('goes away once a backup is confirmed', async () => {
  await launchWithEntry(30);
  await pressButton(/^Back up now/);
  await pressButton('Create backup');
  await pressButton('Yes, it is saved');
  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});
