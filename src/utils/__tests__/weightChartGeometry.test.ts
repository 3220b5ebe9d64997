import * as fc from 'fast-check';

import { buildFormatter } from '../../../test/formatter';
import { buildPreviousDays, buildWeighIn, WEIGH_IN_AT } from '../../../test/weighIns';
import { buildWeightChartGeometry, findNearestPoint, type WeightChartOptions } from '../weightChartGeometry';

const NO_TARGETS = { targetMinG: null, targetMaxG: null };

beforeEach(() => jest.useFakeTimers({ now: WEIGH_IN_AT }));

function buildGeometry(overrides: Partial<WeightChartOptions> = {}) {
  return buildWeightChartGeometry({
    points: [buildWeighIn(-96, 985), buildWeighIn(-72, 930), buildWeighIn(0, 946)],
    targets: { targetMinG: 935, targetMaxG: 960 },
    width: 326,
    height: 160,
    fontSize: 12,
    formatter: buildFormatter(),
    ...overrides,
  });
}

function listLabelTexts(overrides: Partial<WeightChartOptions> = {}): string[] {
  return buildGeometry(overrides).labels.map(({ text }) => text);
}

it('spaces points by elapsed time', () => {
  const { points, plot } = buildGeometry();
  expect(points[1]?.x).toBeCloseTo(plot.left + (plot.right - plot.left) / 4);
});

it('gives each point its band status', () => {
  expect(buildGeometry().points.map(({ status }) => status)).toEqual(['over', 'under', 'in']);
});

it('draws the band from targetMaxG down to targetMinG', () => {
  const { bandRect, points } = buildGeometry({ points: [buildWeighIn(-24, 960), buildWeighIn(0, 935)] });
  const [top = NaN, bottom = NaN] = points.map(({ y }) => y);
  expect(bandRect).toMatchObject({ y: top, height: bottom - top });
});

it('draws one target as a line without a band', () => {
  const { bandRect, gridLines } = buildGeometry({ targets: { ...NO_TARGETS, targetMinG: 935 } });
  expect([bandRect, gridLines.filter(({ isTarget }) => isTarget).length]).toEqual([null, 1]);
});

it('centres a single weight that has no targets', () => {
  const { points, plot } = buildGeometry({ points: [buildWeighIn(0, 946)], targets: NO_TARGETS });
  expect(points[0]).toMatchObject({
    x: expect.closeTo((plot.left + plot.right) / 2),
    y: expect.closeTo((plot.top + plot.bottom) / 2),
  });
});

it.each([
  ['g', ['935', '960']],
  ['oz', ['32.98', '33.86']],
  ['lboz', ['2 lb 0.98', '2 lb 1.86']],
] as const)('labels the targets in %s', (weightUnit, expected) => {
  expect(listLabelTexts({ formatter: buildFormatter({ weightUnit }) }).slice(0, 2)).toEqual(expected);
});

it('labels the first, last and middle days', () => {
  expect(listLabelTexts().slice(-3)).toEqual(['10 Jan', 'Today', '12 Jan']);
});

it('omits the middle date at a font size that leaves it no room', () => {
  const points = [buildWeighIn(-120 * 24, 950), buildWeighIn(0, 940)];
  expect(listLabelTexts({ points })).toContain('15 Nov 2025');
  expect(listLabelTexts({ points, fontSize: 15.6 })).not.toContain('15 Nov 2025');
});

it('labels the times and the day when all weights are on one day', () => {
  const points = [buildWeighIn(-5, 950), buildWeighIn(0, 940)];
  expect(listLabelTexts({ points }).slice(-3)).toEqual(['07:00', '12:00', 'Today']);
});

it.each([
  [30, 30],
  [120, 1],
])('for %d weights draws %d markers', (dayCount, expectedCount) => {
  expect(buildGeometry({ points: buildPreviousDays(dayCount, 950, null) }).markers).toHaveLength(
    expectedCount,
  );
});

it('finds the point nearest to a touch', () => {
  const { points, plot } = buildGeometry();
  expect(findNearestPoint(points, (plot.left + plot.right) / 2).weightG).toBe(930);
});

it('keeps every point inside the plot', () => {
  const weightsArbitrary = fc.array(fc.double({ min: 1, max: 10_000, noNaN: true }), { minLength: 1 });
  fc.assert(
    fc.property(weightsArbitrary, fc.constantFrom('g', 'oz', 'lboz'), (weightsG, weightUnit) => {
      const { points, plot } = buildGeometry({
        points: weightsG.map((weightG, index) => buildWeighIn(index, weightG)),
        targets: NO_TARGETS,
        formatter: buildFormatter({ weightUnit }),
      });
      const isInside = ({ x, y }: { x: number; y: number }) =>
        x >= plot.left && x <= plot.right && y >= plot.top && y <= plot.bottom;
      expect(points.filter(isInside)).toEqual(points);
    }),
  );
});
