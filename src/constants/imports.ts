export const IMPORT_ENTITY_TYPES = [
  'station',
  'member',
  'asset',
  'ppe',
  'certification',
  'building',
  'water_point',
] as const;

export const IMPORT_ICONS = {
  station: 'fire-station',
  member: 'account-group-outline',
  asset: 'fire-truck',
  ppe: 'account-hard-hat-outline',
  certification: 'certificate-outline',
  building: 'office-building-outline',
  water_point: 'fire-hydrant',
} as const;

export const IMPORT_FILE_EXTENSIONS = [
  '.xlsx',
  '.csv',
  '.tsv',
  '.txt',
  '.geojson',
  '.json',
  '.kml',
  '.kmz',
];
