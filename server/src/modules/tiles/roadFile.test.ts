import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeSegments } from './mergeSegments.ts';
import { readRoadFile } from './roadFile.ts';

const START = [-75.7, 45.5];
const END = [-75.6, 45.5];

function buildFeature(coordinates = [START, END], type = 'LineString', properties = {}) {
  return { type: 'Feature', properties, geometry: { type, coordinates } };
}

function buildFile(...features) {
  return Buffer.from(JSON.stringify({ type: 'FeatureCollection', name: 'Réseau', features }));
}

test.each([
  [{ name: 'Rue Émard', highway: 'residential' }, 'Rue Émard', 'local'],
  [{ NomRte: 'Route 117', ClsRte: 'Nationale' }, 'Route 117', 'arterial'],
  [{ NOM_RUE: ' rue\u0000Blais ', class: 'Collectrice principale' }, 'rue Blais', 'collector'],
  [null, '', 'local'],
])('properties %j give name "%s" and class %s', (properties, name, roadClass) => {
  const file = buildFile(buildFeature([START, END], 'LineString', properties));
  expect(readRoadFile(file)).toMatchObject([{ name, roadClass }]);
});

test.each([
  ['a byte order mark', Buffer.from(`\ufeff${buildFile(buildFeature())}`)],
  [
    'elevations',
    buildFile(
      buildFeature([
        [...START, 80],
        [...END, 82],
      ]),
    ),
  ],
  ['a MultiLineString', buildFile(buildFeature([[START, END]], 'MultiLineString'))],
  ['other geometries', buildFile(buildFeature(START, 'Point'), { geometry: null }, buildFeature())],
])('a file with %s is read', (_, file) => {
  expect(readRoadFile(file)).toMatchObject([{ coordinates: [{ lng: -75.7 }, { lng: -75.6 }] }]);
});

test.each([
  ['road_file_invalid', buildFile(buildFeature()).subarray(0, 80)],
  ['road_file_encoding', Buffer.from(buildFile(buildFeature()).toString(), 'latin1')],
  ['road_file_empty', buildFile(buildFeature(START, 'Point'))],
  ['road_file_geometry', buildFile(buildFeature(START))],
  ['road_file_projected', buildFile(buildFeature([[364_000, 5_040_000], END]))],
  ['road_file_swapped', buildFile(buildFeature([START.toReversed(), END.toReversed()]))],
  ['road_file_outside_canada', buildFile(buildFeature([START, [2.35, 48.85]]))],
])('a faulty file is refused as %s', (code, file) => {
  expect(() => readRoadFile(file)).toThrow(expect.objectContaining({ status: 400, code }));
});

test("a street's segments merge into one line, whatever their order and direction", () => {
  const orderArbitrary = fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 });
  const reversalsArbitrary = fc.array(fc.boolean(), { minLength: 5 });
  fc.assert(
    fc.property(orderArbitrary, reversalsArbitrary, (order, reversals) => {
      const segments = order.map(index => {
        const longitudes = reversals[index] ? [index + 1, index] : [index, index + 1];
        return {
          name: 'A',
          roadClass: 'local',
          coordinates: longitudes.map(lng => ({ lat: 0, lng })),
        };
      });
      const lines = mergeSegments(segments).map(road =>
        road.coordinates.map(({ lng }) => lng).join(''),
      );
      expect(lines).toEqual([expect.stringMatching(/^(012345|543210)$/)]);
    }),
    { seed: 7 },
  );
});
