import type { Labels } from './entities/definition.ts';
import type { Answers, EntityType } from './schemas.ts';

export const TABLE_NAMES: Record<EntityType, Labels> = {
  station: { fr: 'Casernes', en: 'Stations' },
  member: { fr: 'Personnel', en: 'Personnel' },
  asset: { fr: 'Véhicules et équipements', en: 'Vehicles and equipment' },
  ppe: { fr: 'EPI', en: 'PPE' },
  certification: { fr: 'Certifications', en: 'Certifications' },
  building: { fr: 'Bâtiments', en: 'Buildings' },
  water_point: { fr: 'Points d’eau', en: 'Water points' },
};

/** The sheet of a template that describes its columns. An import skips it. */
export const GUIDE_SHEET_NAME = 'Guide Tocsin';

export const QUESTION_PROMPTS: Record<keyof Answers, Labels> = {
  dateOrder: {
    fr: 'Dans quel ordre les dates sont-elles écrites?',
    en: 'In which order are the dates written?',
  },
  decimalSeparator: {
    fr: 'Quel signe sépare les décimales?',
    en: 'Which mark separates the decimals?',
  },
  flowUnit: { fr: 'Quelle est l’unité du débit?', en: 'What is the unit of flow?' },
  volumeUnit: { fr: 'Quelle est l’unité du volume?', en: 'What is the unit of volume?' },
  projection: {
    fr: 'Dans quel fuseau sont les coordonnées?',
    en: 'In which zone are the coordinates?',
  },
};

export const FORMAT_LABELS: Record<Answers['dateOrder' | 'decimalSeparator'], Labels> = {
  dmy: { fr: 'Jour, mois, année', en: 'Day, month, year' },
  mdy: { fr: 'Mois, jour, année', en: 'Month, day, year' },
  ymd: { fr: 'Année, mois, jour', en: 'Year, month, day' },
  comma: { fr: 'La virgule', en: 'The comma' },
  point: { fr: 'Le point', en: 'The point' },
};

export const ERROR_REPORT_NAMES: Labels = { fr: 'Lignes rejetées', en: 'Rejected rows' };

export const ERROR_REPORT_HEADERS: Record<string, Labels> = {
  row: { fr: 'Ligne', en: 'Row' },
  column: { fr: 'Colonne', en: 'Column' },
  value: { fr: 'Valeur', en: 'Value' },
  message: { fr: 'Cause', en: 'Cause' },
};
