import { backtestFile } from '../forecast/backtest';

import { runCommand } from './runCommand';

runCommand(async ([filePath, ...surplusArguments]) => {
  if (filePath === undefined || surplusArguments.length > 0) throw new Error('Usage: backtest-forecast FILE');
  return backtestFile(filePath);
});
