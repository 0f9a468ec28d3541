import type { Language, PpeType } from '../../db/schema.generated.ts';

export const PPE_TYPE_NAMES: Record<PpeType, Record<Language, string>> = {
  coat: { fr: 'Manteau', en: 'Coat' },
  pants: { fr: 'Pantalon', en: 'Pants' },
  helmet: { fr: 'Casque', en: 'Helmet' },
  gloves: { fr: 'Gants', en: 'Gloves' },
  boots: { fr: 'Bottes', en: 'Boots' },
  hood: { fr: 'Cagoule', en: 'Hood' },
};
