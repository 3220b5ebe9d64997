import { measureAccuracy } from '../forecast/backtest';
import { readWeighInFile } from '../forecast/readWeighInFile';
import { BIRD_PROFILES, LIMIT_PROFILES, simulateBirds } from '../forecast/simulateBird';

import { runCommand } from './runCommand';

/** Prints the forecast's accuracy on each given log, and on each simulated profile. */
runCommand(async (filePaths) => {
  const results = [];
  for (const name of filePaths) {
    results.push({ name, ...measureAccuracy([{ weighIns: await readWeighInFile(name), kills: [] }]) });
  }
  for (const [name, profile] of Object.entries({ ...BIRD_PROFILES, ...LIMIT_PROFILES })) {
    results.push({ name, ...measureAccuracy(simulateBirds(profile)) });
  }
  return results;
});
