import type { Field } from './definition.ts';

/** Matches `x`, `coord_x`, `MTM8_X` or `X (UTM 18N)`. */
function buildAxisPattern(axisNames: string): RegExp {
  const qualifier = String.raw`(coord[a-z]*|point|pos|gps|geo|[mu]tm(zone|fuseau)?\d*n?)?`;
  return new RegExp(`^${qualifier}(${axisNames})${qualifier}$`);
}

export function defineLocationFields({ isRequired }: { isRequired: boolean }): Field[] {
  return [
    {
      key: 'lat',
      type: 'coordinate',
      labels: { fr: 'Latitude', en: 'Latitude' },
      headerPattern: buildAxisPattern('y|northing|lat|latitude'),
      hints: { fr: 'En degrés, ou Y en MTM ou UTM', en: 'In degrees, or an MTM or UTM northing' },
      isRequired,
    },
    {
      key: 'lng',
      type: 'coordinate',
      labels: { fr: 'Longitude', en: 'Longitude' },
      aliases: 'lon, long',
      headerPattern: buildAxisPattern('x|easting|lng|long?|longitude'),
      hints: { fr: 'En degrés, ou X en MTM ou UTM', en: 'In degrees, or an MTM or UTM easting' },
      isRequired,
    },
    {
      key: 'point',
      type: 'point',
      labels: { fr: 'Coordonnées', en: 'Coordinates' },
      aliases: `geometry, géométrie, geo point 2d, geom, the geom, wkt, shape, lat lng, lat lon,
        lat long, latitude longitude, coordonnées gps, gps, position, localisation, location`,
      hints: {
        fr: 'Latitude et longitude dans une seule colonne',
        en: 'Latitude and longitude in a single column',
      },
    },
  ];
}

export const INSPECTION_FIELDS: Field[] = [
  {
    key: 'lastInspection',
    type: 'pastDate',
    labels: { fr: 'Dernière inspection', en: 'Last inspection' },
    aliases: `date de la dernière inspection, date d’inspection, dernière visite, inspection,
      last inspection date, inspection date, last inspected`,
  },
  {
    key: 'inspectionIntervalMonths',
    type: 'number',
    labels: { fr: 'Intervalle d’inspection (mois)', en: 'Inspection interval (months)' },
    aliases: 'intervalle mois, fréquence mois, interval months',
  },
];
