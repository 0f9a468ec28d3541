import type { NewAsset } from '../../src/modules/assets/schemas.ts';

type Category = NewAsset['category'];

export interface DemoAsset {
  stationIndex: number;
  fields: Omit<NewAsset, 'stationId'> & { modelYear: number };
  schedules: DemoSchedule[];
}

export interface DemoSchedule {
  name: string;
  intervalDays: number;
  performedBy: string;
  cost: number;
}

const PREVENTIVE = {
  name: 'Entretien préventif',
  intervalDays: 180,
  performedBy: 'Garage Lacasse',
  cost: 640,
};
const PUMP_TEST = {
  name: 'Essai de pompe',
  intervalDays: 365,
  performedBy: 'Pompes Boréal',
  cost: 525,
};
const LADDER_TEST = {
  name: 'Essai d’échelle',
  intervalDays: 365,
  performedBy: 'Échelles du Nord',
  cost: 110,
};

const SCHEDULES_BY_CATEGORY: Record<NonNullable<Category>, DemoSchedule[]> = {
  pumper: [PREVENTIVE, PUMP_TEST],
  tanker: [PREVENTIVE, PUMP_TEST],
  aerial: [PREVENTIVE, { ...LADDER_TEST, cost: 1850 }],
  rescue: [PREVENTIVE],
  scba: [{ name: 'Essai de débit', intervalDays: 365, performedBy: 'Air Pur Outaouais', cost: 85 }],
  cylinder: [
    { name: 'Essai hydrostatique', intervalDays: 1825, performedBy: 'Air Pur Outaouais', cost: 45 },
  ],
  hose: [{ name: 'Essai de pression', intervalDays: 365, performedBy: 'Pompes Boréal', cost: 120 }],
  ladder: [LADDER_TEST],
  power_tool: [{ ...PREVENTIVE, intervalDays: 365, cost: 140 }],
};

const VEHICLES: [name: string, category: Category, model: string, modelYear: number][] = [
  ['Autopompe 201', 'pumper', 'Spartan Metro Star', 2019],
  ['Autopompe 202', 'pumper', 'Freightliner M2', 2014],
  ['Autopompe 203', 'pumper', 'International 7400', 2010],
  ['Citerne 6201', 'tanker', 'Kenworth T370', 2017],
  ['Citerne 6202', 'tanker', 'Freightliner M2', 2012],
  ['Citerne 6203', 'tanker', 'International HV', 2021],
  ['Échelle 401', 'aerial', 'E-One HP 75', 2011],
  ['Unité d’urgence 502', 'rescue', 'Ford F-550', 2018],
  ['Unité d’urgence 503', 'rescue', 'Ram 5500', 2020],
  ['Camionnette 901', null, 'Ford F-150', 2023],
  ['Camionnette 902', null, 'GMC Sierra', 2020],
  ['Côte-à-côte 1303', null, 'Can-Am Defender', 2022],
];

/** Every station has one of each. */
const STATION_EQUIPMENT: [name: string, category: Category, model: string][] = [
  ['APRIA', 'scba', 'MSA G1'],
  ['APRIA', 'scba', 'MSA G1'],
  ['APRIA', 'scba', 'MSA G1'],
  ['Cylindre', 'cylinder', 'Luxfer 4500 psi'],
  ['Tuyaux, lot', 'hose', 'Mercedes 65 mm'],
  ['Échelle à coulisse', 'ladder', 'Duo-Safety 900-A'],
  ['Pompe portative', 'power_tool', 'Tohatsu VE1500'],
  ['Scie à chaîne', 'power_tool', 'Stihl MS 462 R'],
  ['Caméra thermique', null, 'FLIR K55'],
  ['Détecteur de gaz', null, 'Altair 4XR'],
];

const STATION_INDEXES = [0, 1, 2];

export const DEMO_ASSETS: DemoAsset[] = [
  ...VEHICLES.map(([name, category, model, modelYear], index): DemoAsset => ({
    stationIndex: index % STATION_INDEXES.length,
    fields: {
      kind: 'vehicle',
      name,
      category,
      model,
      modelYear,
      serial: `2VP7AT2D9KC0${48211 + index * 1373}`,
    },
    schedules: category ? SCHEDULES_BY_CATEGORY[category] : [PREVENTIVE],
  })),
  ...STATION_INDEXES.flatMap(stationIndex =>
    STATION_EQUIPMENT.map(([name, category, model], index): DemoAsset => {
      const number = (stationIndex + 1) * 100 + index + 1;
      return {
        stationIndex,
        fields: {
          kind: 'equipment',
          name: `${name} ${number}`,
          category,
          model,
          modelYear: 2018 + (index % 6),
          serial: `EQ-${70_000 + number * 37}`,
        },
        schedules: category ? SCHEDULES_BY_CATEGORY[category] : [],
      };
    }),
  ),
];
