import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { runCommand } from './runCommand';
import { replayEvents, routeFileSchema } from '../node/replayEvents';

runCommand(async ([filePath]) => {
  if (filePath === undefined) throw new Error('Usage: npm run -s replay-route -- FILE');
  const { data, error } = routeFileSchema.safeParse(JSON.parse(await readFile(filePath, 'utf8')));
  if (error) throw new Error(`${filePath} is not a route file:\n${z.prettifyError(error)}`);
  return replayEvents(data.events);
});
