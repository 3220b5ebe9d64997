import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { replayEvents, routeFileSchema } from '../node/replayEvents';

import { runCommand } from './runCommand';

runCommand(async ([filePath]) => {
  if (filePath === undefined) throw new Error('Usage: npm run -s replay-route -- FILE');
  const { data, error } = routeFileSchema.safeParse(JSON.parse(await readFile(filePath, 'utf8')));
  if (error) throw new Error(`${filePath} is not a route file:\n${z.prettifyError(error)}`);
  return replayEvents(data.events);
});
