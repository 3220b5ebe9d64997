import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { backtestFile, measureAccuracy } from '../backtest';
import { readWeighInFile } from '../readWeighInFile';
import { BIRD_PROFILES, LIMIT_PROFILES, simulateBirds } from '../simulateBird';

const FIXTURE_DIRECTORY = path.resolve(__dirname, '../../../test/fixtures/forecast');

describe('error relative to "same as the last weight"', () => {
  it.each(['simulated-hawk.csv', 'simulated-kestrel.csv'])('is at most half on %s', async (fileName) => {
    const weighIns = await readWeighInFile(path.join(FIXTURE_DIRECTORY, fileName));
    expect(measureAccuracy([{ weighIns, kills: [] }]).errorRatio).toBeLessThanOrEqual(0.5);
  });

  it.each(Object.entries(BIRD_PROFILES))('is at most half for: %s', (_, profile) => {
    expect(measureAccuracy(simulateBirds(profile)).errorRatio).toBeLessThanOrEqual(0.5);
  });

  it.each(Object.entries(LIMIT_PROFILES))('is still lower for: %s', (_, profile) => {
    expect(measureAccuracy(simulateBirds(profile)).errorRatio).toBeLessThan(1);
  });
});

describe('backtestFile', () => {
  const STEADY_LINES = [1, 2, 3, 4, 5].map((day) => `2025-04-0${day},14:00,950,72`);
  let directory: string;

  beforeAll(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'backtest-'));
  });
  afterAll(() => rmSync(directory, { recursive: true }));

  function backtestLines(lines: string[]) {
    const filePath = path.join(directory, 'log.csv');
    writeFileSync(filePath, ['Date,Time,Weight (g),Feed (g)', ...lines].join('\n'));
    return backtestFile(filePath);
  }

  it('predicts from the fifth data row, at rowIndex 4', async () => {
    expect(await backtestLines(STEADY_LINES)).toEqual([{ rowIndex: 4, predictedWeightG: 950 }]);
  });

  it('counts a row without a weight in rowIndex', async () => {
    expect(await backtestLines(['2025-03-31,14:00,,', ...STEADY_LINES])).toMatchObject([{ rowIndex: 5 }]);
  });

  it('predicts forwards in time in a newest-first file', async () => {
    expect(await backtestLines([...STEADY_LINES].reverse())).toMatchObject([{ rowIndex: 0 }]);
  });

  it('names the line of an invalid row', async () => {
    await expect(backtestLines([...STEADY_LINES, '2025-04-06,14:00,-5,72'])).rejects.toThrow('log.csv:7:');
  });
});
