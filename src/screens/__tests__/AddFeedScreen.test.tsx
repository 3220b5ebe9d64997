import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../test/actions';
import { BIRD_ID, buildBird, buildWeightLog } from '../../../test/records';
import { renderApp, TEST_NOW } from '../../../test/renderApp';
import { listLatestWeightLogs } from '../../database/weightLogRepository';
import { RECENT_WEIGH_IN_MS, type WeightLog } from '../../models/weightLog';

async function openAddFeed(weighIn: Partial<WeightLog>) {
  const { database } = await renderApp({ birds: [buildBird()], weightLogs: [buildWeightLog(weighIn)] });
  await pressButton('Open Kestrel A');
  await pressButton('Add feed');
  return () => listLatestWeightLogs(database, BIRD_ID, 10);
}

async function addFeed(amountText: string, foodType = '') {
  await enterText('Feed amount', amountText);
  await enterText('Food type', foodType);
  await pressButton('Add feed');
}

it('adds to the feed of a weigh-in from the last 12 hours', async () => {
  const listLogs = await openAddFeed({ loggedAt: TEST_NOW - RECENT_WEIGH_IN_MS + 60_000, feedG: 10 });
  await addFeed('12,5');
  expect(await listLogs()).toMatchObject([{ feedG: 22.5 }]);
});

it.each([
  ['Quail', 'Mouse, Quail'],
  ['mouse', 'Mouse'],
  ['', 'Mouse'],
])('merges the food type "%s" with "Mouse"', async (foodType, expectedFoodType) => {
  const listLogs = await openAddFeed({ feedG: 10, foodType: 'Mouse' });
  await addFeed('5', foodType);
  expect(await listLogs()).toMatchObject([{ foodType: expectedFoodType }]);
});

it.each([
  ['', 'Enter how much you fed.'],
  ['-5', /Enter a feed between/],
  ['1995', /Enter a feed between/],
])('refuses to add "%s" to 10 g', async (amountText, expectedMessage) => {
  await openAddFeed({ feedG: 10 });
  await addFeed(amountText);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('opens Log Weight when the last weigh-in is older than 12 hours', async () => {
  await openAddFeed({ loggedAt: TEST_NOW - RECENT_WEIGH_IN_MS - 1 });
  expect(screen.getByRole('heading', { name: 'Log Weight' })).toBeOnTheScreen();
});
