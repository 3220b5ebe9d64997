import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { replayEvents, routeFileSchema } from '../../../../dev/node/replayEvents';

const CASE_DIRECTORY = path.resolve(__dirname, '../../../../test/fixtures/routes');

it.each(readdirSync(CASE_DIRECTORY))('records %s as expected', async (fileName) => {
  const routeCase = JSON.parse(readFileSync(path.join(CASE_DIRECTORY, fileName), 'utf8'));
  const { distanceM, durationSec } = await replayEvents(routeFileSchema.parse(routeCase).events);
  expect(distanceM).toBeGreaterThanOrEqual(routeCase.expected.minDistanceM);
  expect(distanceM).toBeLessThanOrEqual(routeCase.expected.maxDistanceM);
  expect(durationSec).toBe(routeCase.expected.durationSec);
});
