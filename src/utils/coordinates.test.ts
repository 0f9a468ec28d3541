import fc from 'fast-check';
import { formatCoordinates, parseCoordinates } from './coordinates';
import { fitCamera, getVisibleBounds } from './mercator';

const coordinatesArbitrary = fc.record({
  lat: fc.integer({ min: 41_600_000, max: 83_200_000 }).map(value => value / 1e6),
  lng: fc.integer({ min: -141_000_000, max: -52_600_000 }).map(value => value / 1e6),
});

test.each([
  '45.5, -75.7',
  '45,5;-75,7',
  '45,5, -75,7',
  '45,5,-75,7',
  '45,5\t−75,7',
  ' (45.5,-75.7) ',
  '45,5° N, 75,7° O',
])('"%s" is read as latitude 45.5 and longitude -75.7', text => {
  expect(parseCoordinates(text)).toEqual({ lat: 45.5, lng: -75.7 });
});

test.each([
  ['-75.7, 45.5', 'swapped'],
  ['45.5, 75.7', 'unsigned'],
  ['48.85, 2.35', 'outside_canada'],
  ['45,500612', 'malformed'],
  ['45°30′ N 75°42′ O', 'malformed'],
])('"%s" is reported as %s', (text, issue) => {
  expect(parseCoordinates(text)).toBe(issue);
});

test('formatted coordinates are read back unchanged', () => {
  fc.assert(
    fc.property(coordinatesArbitrary, coordinates => {
      expect(parseCoordinates(formatCoordinates(coordinates))).toEqual(coordinates);
    }),
    { seed: 7 },
  );
});

test('a fitted camera shows every point', () => {
  const size = { width: 360, height: 500 };
  fc.assert(
    fc.property(fc.array(coordinatesArbitrary, { minLength: 1 }), points => {
      const { west, south, east, north } = getVisibleBounds(fitCamera(points, size, 16), size);
      expect(
        points.filter(({ lat, lng }) => lat < south || lat > north || lng < west || lng > east),
      ).toEqual([]);
    }),
    { seed: 7 },
  );
});
