import { pressButton, pressTab } from '../../test/actions';
import { buildBird, buildWeightLog } from '../../test/records';
import { renderApp } from '../../test/renderApp';

// Jest calls a factory when its module is first imported.
const mockEvaluatedPackages: string[] = [];
jest.mock('crc-32', () => mockEvaluatedPackages.push('crc-32'));
jest.mock('fflate', () => mockEvaluatedPackages.push('fflate'));
jest.mock('papaparse', () => mockEvaluatedPackages.push('papaparse'));
jest.mock('saxes', () => mockEvaluatedPackages.push('saxes'));

it('evaluates no import or export library until its feature is used', async () => {
  await renderApp({ birds: [buildBird()], weightLogs: [buildWeightLog()] });
  await pressTab('Settings');
  await pressTab('Dashboard');
  await pressButton('Open Kestrel A');
  expect(mockEvaluatedPackages).toEqual([]);
});
