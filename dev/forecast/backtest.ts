import type { WeighInHistory } from '../../src/models/forecast/history';
import { backtestWeighIn } from '../../src/models/forecast/prediction';
import { roundToDecimals } from '../../src/models/units';

import { readWeighInFile } from './readWeighInFile';

/** Omits the rows for which the app would have had no prediction. */
export async function backtestFile(filePath: string) {
  const weighIns = await readWeighInFile(filePath);
  return weighIns.flatMap(({ rowIndex }, index) => {
    const predictedG = backtestWeighIn({ weighIns, kills: [] }, index);
    return predictedG === null ? [] : [{ rowIndex, predictedWeightG: roundToDecimals(predictedG, 2) }];
  });
}

/** Compares the forecast with the baseline "same as the last weight", on the weigh-ins that have a prediction. */
export function measureAccuracy(histories: readonly WeighInHistory[]) {
  let [weighInCount, predictionCount, errorSumG, baselineErrorSumG] = [0, 0, 0, 0];
  for (const history of histories) {
    weighInCount += history.weighIns.length;
    for (const [index, { weightG }] of history.weighIns.entries()) {
      const previous = history.weighIns[index - 1];
      const predictedG = backtestWeighIn(history, index);
      if (previous === undefined || predictedG === null) continue;
      predictionCount += 1;
      errorSumG += Math.abs(predictedG - weightG);
      baselineErrorSumG += Math.abs(previous.weightG - weightG);
    }
  }
  return {
    predictedFraction: predictionCount / weighInCount,
    errorG: errorSumG / predictionCount,
    baselineErrorG: baselineErrorSumG / predictionCount,
    errorRatio: errorSumG / baselineErrorSumG,
  };
}
