import { getRouteViewport, getScaleBar } from '../routeViewport';

it('gives a single point a minimum span', () => {
  expect(getRouteViewport([{ lat: 51, lon: -1 }])).toEqual({
    center: { lat: 51, lon: -1 },
    widthM: 120,
    heightM: 120,
  });
});

it('spans the short way across the antimeridian', () => {
  const viewport = getRouteViewport([
    { lat: 0, lon: 179.99 },
    { lat: 0, lon: -179.99 },
  ]);
  expect(viewport?.widthM).toBeCloseTo(2224, 0);
});

it.each([
  [260, 'km', '200 m'],
  [999, 'km', '500 m'],
  [1400, 'km', '1 km'],
  [100, 'mi', '100 yd'],
  [9000, 'mi', '5 mi'],
] as const)('labels a scale bar of at most %d m in %s as %s', (maxLengthM, distanceUnit, expectedLabel) => {
  expect(getScaleBar(maxLengthM, distanceUnit).label).toBe(expectedLabel);
});
