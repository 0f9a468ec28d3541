import type { DefaultChecklist } from '../inspections/targetDefinition.ts';

type Section = DefaultChecklist['sections'][number];

const CHASSIS_SECTIONS: Section[] = [
  {
    title: { fr: 'Extérieur', en: 'Exterior' },
    items: [
      { fr: 'Pneus et roues', en: 'Tires and wheels' },
      { fr: 'Absence de fuite sous le véhicule', en: 'No leak under the vehicle' },
      { fr: 'Huile et liquide de refroidissement', en: 'Oil and coolant' },
      { fr: 'Phares, feux et clignotants', en: 'Headlights, lamps and turn signals' },
      { fr: 'Portes et compartiments', en: 'Doors and compartments' },
    ],
  },
  {
    title: { fr: 'Cabine', en: 'Cab' },
    items: [
      { fr: 'Niveau de carburant', en: 'Fuel level' },
      { fr: 'Freins et direction', en: 'Brakes and steering' },
      { fr: 'Ceintures, rétroviseurs et essuie-glaces', en: 'Seat belts, mirrors and wipers' },
      { fr: 'Gyrophares et sirène', en: 'Emergency lights and siren' },
      { fr: 'Radio', en: 'Radio' },
    ],
  },
];

const PUMP_SECTION: Section = {
  title: { fr: 'Pompe et réservoir', en: 'Pump and tank' },
  items: [
    { fr: 'Niveau du réservoir d’eau', en: 'Water tank level' },
    { fr: 'Vannes de refoulement', en: 'Discharge valves' },
    { fr: 'Amorceur', en: 'Primer' },
    { fr: 'Engagement de la pompe', en: 'Pump engagement' },
    { fr: 'Pression de la pompe', en: 'Pump pressure', unit: 'kPa' },
  ],
};

const AERIAL_SECTION: Section = {
  title: { fr: 'Appareil d’élévation', en: 'Aerial device' },
  items: [
    { fr: 'Stabilisateurs', en: 'Outriggers' },
    { fr: 'Circuit hydraulique', en: 'Hydraulic system' },
    { fr: 'Élévation, rotation et extension', en: 'Elevation, rotation and extension' },
    { fr: 'Câbles et échelons', en: 'Cables and rungs' },
    { fr: 'Arrêt d’urgence', en: 'Emergency stop' },
  ],
};

const ONBOARD_SECTION: Section = {
  title: { fr: 'Matériel à bord', en: 'Equipment on board' },
  items: [
    { fr: 'APRIA et cylindres de rechange', en: 'SCBA and spare cylinders' },
    { fr: 'Tuyaux et lances', en: 'Hoses and nozzles' },
    { fr: 'Échelles et outils arrimés', en: 'Ladders and tools secured' },
    { fr: 'Extincteurs', en: 'Extinguishers' },
    { fr: 'Trousse de premiers soins', en: 'First aid kit' },
  ],
};

export const VEHICLE_CHECKLISTS: DefaultChecklist[] = [
  { category: 'vehicle', name: { fr: 'Véhicule', en: 'Vehicle' }, sections: CHASSIS_SECTIONS },
  {
    category: 'pumper',
    name: { fr: 'Autopompe', en: 'Pumper' },
    sections: [...CHASSIS_SECTIONS, PUMP_SECTION, ONBOARD_SECTION],
  },
  {
    category: 'tanker',
    name: { fr: 'Camion-citerne', en: 'Tanker' },
    sections: [...CHASSIS_SECTIONS, PUMP_SECTION],
  },
  {
    category: 'aerial',
    name: { fr: 'Véhicule d’élévation', en: 'Aerial' },
    sections: [...CHASSIS_SECTIONS, AERIAL_SECTION, ONBOARD_SECTION],
  },
];
