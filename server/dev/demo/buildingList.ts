import type { NewBuilding } from '../../src/modules/buildings/schemas.ts';
import { pickItem, type DemoDepartment } from './demoDepartment.ts';
import { locateOnRoad, RURAL_ROADS, VILLAGE_ROADS } from './roads.ts';

const BUILDING_COUNT = 80;
const ROADS = [...VILLAGE_ROADS, ...RURAL_ROADS];
const FIRST_NAMES = [
  'Denise',
  'Réjean',
  'Manon',
  'Gaétan',
  'Sylvie',
  'Omar',
  'Lucie',
  'André',
  'Mireille',
];
const LAST_NAMES = [
  'Ménard',
  'Labelle',
  'Charbonneau',
  'Émond',
  'Prévost',
  'Haddad',
  'Sauvé',
  'Raymond',
  'Brisebois',
  'Léonard',
  'Piché',
];

/** The site at each index stands on the road at the same index of ROADS. */
const SITES: Pick<NewBuilding, 'name' | 'use' | 'riskLevel'>[] = [
  { name: 'Résidence des Aînés du Val', use: 'care', riskLevel: 'very_high' },
  { name: 'Église Sainte-Thérèse', use: 'assembly', riskLevel: 'very_high' },
  { name: 'CPE Les Petits Sapins', use: 'care', riskLevel: 'very_high' },
  { name: 'École des Quatre-Vents', use: 'assembly', riskLevel: 'very_high' },
  { name: 'Quincaillerie Ménard', use: 'commercial', riskLevel: 'high' },
  { name: 'Scierie Val-des-Pins', use: 'industrial', riskLevel: 'very_high' },
  { name: 'Boulangerie du Village', use: 'commercial', riskLevel: 'medium' },
  { name: 'Garage Prévost', use: 'commercial', riskLevel: 'high' },
  { name: 'Aréna municipal', use: 'assembly', riskLevel: 'high' },
  { name: 'Habitations des Épinettes', use: 'residential', riskLevel: 'high' },
  { name: 'Auberge du Lac-Vert', use: 'commercial', riskLevel: 'high' },
  { name: 'Ferme laitière Sauvé', use: 'agricultural', riskLevel: 'high' },
  { name: 'Érablière des Cèdres', use: 'agricultural', riskLevel: 'medium' },
  { name: 'Entrepôt de la scierie', use: 'industrial', riskLevel: 'high' },
];

export function listDemoBuildings({ stations }: DemoDepartment): NewBuilding[] {
  return Array.from({ length: BUILDING_COUNT }, (_, index) => {
    const road = pickItem(ROADS, index);
    const fraction = (0.44 + 0.19 * Math.floor(index / ROADS.length)) % 0.96;
    const station = VILLAGE_ROADS.includes(road) ? stations[0] : pickItem(stations.slice(1), index);
    const ownerName = `${pickItem(FIRST_NAMES, index)} ${pickItem(LAST_NAMES, index)}`;
    return {
      use: 'residential',
      riskLevel: index % 6 === 0 ? 'medium' : 'low',
      ...SITES[index],
      ...locateOnRoad(road, fraction, index % 2 === 0 ? 35 : -35),
      municipality: 'Val-des-Pins',
      stationId: station.id,
      ownerName,
      contacts: [{ name: ownerName, role: 'Propriétaire', phone: `873 555-01${10 + index}` }],
    };
  });
}
