import type { PpeType } from '../../db/schema.generated.ts';
import type { DefaultChecklist } from '../inspections/targetDefinition.ts';
import { ppeTypeSchema } from './schemas.ts';
import { PPE_TYPE_NAMES } from './typeNames.ts';

type Items = DefaultChecklist['sections'][number]['items'];

const GARMENT_ITEMS = {
  routine: [
    { fr: 'Coutures et fermetures', en: 'Seams and closures' },
    { fr: 'Bandes réfléchissantes', en: 'Reflective trim' },
  ],
  advanced: [
    { fr: 'Barrière contre l’humidité', en: 'Moisture barrier' },
    { fr: 'Doublure thermique et ses attaches', en: 'Thermal liner and its fasteners' },
  ],
};

const ITEMS_BY_TYPE: Record<PpeType, { routine: Items; advanced: Items }> = {
  coat: {
    routine: [...GARMENT_ITEMS.routine, { fr: 'Sangle de sauvetage', en: 'Drag rescue device' }],
    advanced: [...GARMENT_ITEMS.advanced, { fr: 'Poignets et col', en: 'Wristlets and collar' }],
  },
  pants: {
    routine: [...GARMENT_ITEMS.routine, { fr: 'Bretelles', en: 'Suspenders' }],
    advanced: [...GARMENT_ITEMS.advanced, { fr: 'Genoux et ourlets', en: 'Knees and cuffs' }],
  },
  helmet: {
    routine: [
      { fr: 'Visière ou lunettes', en: 'Faceshield or goggles' },
      { fr: 'Suspension et jugulaire', en: 'Suspension and chin strap' },
    ],
    advanced: [
      { fr: 'Calotte antichoc', en: 'Impact cap' },
      { fr: 'Protège-nuque', en: 'Ear and neck cover' },
    ],
  },
  gloves: {
    routine: [{ fr: 'Souplesse, sans rétrécissement', en: 'Flexible, with no shrinkage' }],
    advanced: [{ fr: 'Doublure en place et étanche', en: 'Liner in place and watertight' }],
  },
  boots: {
    routine: [{ fr: 'Semelles et embouts', en: 'Soles and toe caps' }],
    advanced: [{ fr: 'Doublure et étanchéité', en: 'Lining and water resistance' }],
  },
  hood: {
    routine: [{ fr: 'Élasticité de l’ouverture faciale', en: 'Elasticity of the face opening' }],
    advanced: [{ fr: 'Barrière contre les particules', en: 'Particulate barrier' }],
  },
};

/** A routine checklist, whose category is `type`, and an advanced one that extends it. */
function buildChecklists(type: PpeType): DefaultChecklist[] {
  const { fr, en } = PPE_TYPE_NAMES[type];
  const routineSection = {
    title: { fr: 'État général', en: 'General condition' },
    items: [
      { fr: 'Propre, sans contaminant', en: 'Clean, with no contaminant' },
      { fr: 'Sans déchirure, fissure ni perforation', en: 'No tear, crack or puncture' },
      { fr: 'Sans dommage causé par la chaleur', en: 'No heat damage' },
      ...ITEMS_BY_TYPE[type].routine,
    ],
  };
  const advancedSection = {
    title: { fr: 'Examen approfondi', en: 'Detailed examination' },
    items: [
      ...ITEMS_BY_TYPE[type].advanced,
      { fr: 'Étiquette lisible', en: 'Legible label' },
      { fr: 'Ajustement avec les autres pièces', en: 'Fit with the other pieces' },
    ],
  };
  return [
    {
      category: type,
      name: { fr: `${fr} : inspection de routine`, en: `${en}: routine inspection` },
      sections: [routineSection],
    },
    {
      category: `${type}_advanced`,
      name: { fr: `${fr} : inspection avancée`, en: `${en}: advanced inspection` },
      sections: [routineSection, advancedSection],
    },
  ];
}

export const PPE_CHECKLISTS = ppeTypeSchema.options.flatMap(buildChecklists);
