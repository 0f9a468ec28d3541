import type { FeatureCollection } from 'geojson';
import type { Coordinates } from '../../src/geo/coordinates.ts';

/** Metres east and north of the village centre. */
type Offset = [east: number, north: number];

export interface DemoRoad {
  name: string;
  roadClass?: string;
  from: Offset;
  to: Offset;
}

const VILLAGE_CENTER = { lat: 46.33, lng: -74.93 };
const METRES_PER_DEGREE = { lat: 111_200, lng: 76_800 };
const POINTS_PER_ROAD = 80;

export const VILLAGE_ROADS: DemoRoad[] = [
  { name: 'rue Principale', roadClass: 'Artère', from: [-900, 0], to: [900, 0] },
  { name: 'rue de l’Église', roadClass: 'Collectrice', from: [0, -700], to: [0, 700] },
  { name: 'rue des Pins', from: [-600, 220], to: [640, 220] },
  { name: 'rue du Collège', from: [-300, 440], to: [640, 440] },
  { name: 'rue de la Gare', from: [-600, -240], to: [320, -240] },
  { name: 'rue du Moulin', from: [-300, -480], to: [760, -480] },
  { name: 'rue Sainte-Thérèse', from: [-300, -480], to: [-300, 440] },
  { name: 'rue des Mélèzes', from: [-600, -240], to: [-600, 420] },
  { name: 'avenue du Parc', from: [320, -480], to: [320, 640] },
  { name: 'rue des Épinettes', from: [640, 0], to: [640, 620] },
];

export const RURAL_ROADS: DemoRoad[] = [
  { name: 'chemin du Lac-Vert', roadClass: 'Artère', from: [-900, 0], to: [-3600, 700] },
  { name: 'rang des Érables', roadClass: 'Artère', from: [900, 0], to: [3600, -500] },
  { name: 'montée des Cèdres', roadClass: 'Collectrice', from: [0, 700], to: [-700, 3000] },
  { name: 'chemin de la Rivière', roadClass: 'Collectrice', from: [0, -700], to: [800, -2800] },
  { name: 'chemin des Huards', from: [-2250, 350], to: [-2600, -1500] },
  { name: 'rang Saint-Joseph', from: [2250, -250], to: [2500, 1900] },
];

/** One smooth distortion bends every road, and keeps their intersections. */
function toCoordinates([east, north]: Offset): Coordinates {
  const bentEast = east + 70 * Math.sin(north / 420) + 0.15 * north;
  const bentNorth = north + 90 * Math.sin(east / 520) - 0.1 * east;
  return {
    lat: Number((VILLAGE_CENTER.lat + bentNorth / METRES_PER_DEGREE.lat).toFixed(6)),
    lng: Number((VILLAGE_CENTER.lng + bentEast / METRES_PER_DEGREE.lng).toFixed(6)),
  };
}

/** The location at `fraction` of the road's length, `setbackMetres` to its left. */
export function locateOnRoad(
  { name, from, to }: DemoRoad,
  fraction: number,
  setbackMetres = 0,
): Coordinates & { address: string } {
  const [eastSpan, northSpan] = [to[0] - from[0], to[1] - from[1]];
  const length = Math.hypot(eastSpan, northSpan);
  const setbackRatio = setbackMetres / length;
  return {
    ...toCoordinates([
      from[0] + eastSpan * fraction - northSpan * setbackRatio,
      from[1] + northSpan * fraction + eastSpan * setbackRatio,
    ]),
    address: `${Math.ceil((length * fraction) / 6)}, ${name}`,
  };
}

export function buildRoadCollection(): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: [...VILLAGE_ROADS, ...RURAL_ROADS].map(road => ({
      type: 'Feature',
      properties: { name: road.name, class: road.roadClass },
      geometry: {
        type: 'LineString',
        coordinates: Array.from({ length: POINTS_PER_ROAD }, (_, index) => {
          const { lat, lng } = locateOnRoad(road, index / (POINTS_PER_ROAD - 1));
          return [lng, lat];
        }),
      },
    })),
  };
}
