import type { MemberContext } from '../../src/context.ts';
import type { Building } from '../../src/modules/buildings/schemas.ts';
import { storeUpload } from '../../src/modules/media/uploadService.ts';
import { createResponsePlan } from '../../src/modules/responsePlans/service.ts';
import { addDays } from '../../src/time/calendarDate.ts';
import { getToday } from '../../src/time/today.ts';
import { pickItem } from './demoDepartment.ts';
import { drawFloorPlanPdf } from './floorPlan.ts';

const PLANS = [
  {
    buildingIndex: 0,
    daysUntilReview: 210,
    hazards: 'Oxygène médical aux chambres 104, 211 et 215.',
    occupants: '42 résidents, dont 9 à mobilité réduite (aile sud). Deux employés la nuit.',
    access: 'Boîte à clés à droite de l’entrée principale. Voie d’accès sur les côtés 1 et 2.',
    utilities: 'Gaz et électricité : salle mécanique, coin 2-3. Génératrice au diesel à l’arrière.',
    protection: 'Giclé en entier, sauf l’entretoit. Raccord-pompier côté 1. Panneau dans l’entrée.',
    construction: 'Deux étages, ossature de bois, fermes de toit légères (2009).',
    waterSupply: 'Réseau municipal de la rue Principale.',
    tactics: 'Évacuation horizontale vers l’aile nord. Point de rassemblement à l’église.',
  },
  {
    buildingIndex: 3,
    daysUntilReview: 240,
    occupants: '210 élèves et 28 employés, de 7 h à 18 h en semaine.',
    access: 'Boîte à clés à l’entrée du secrétariat. Cour fermée par une barrière cadenassée.',
    utilities: 'Entrée électrique et chaudière dans la salle mécanique.',
    protection: 'Alarme reliée à une centrale. Aucun gicleur.',
    construction: 'Un étage, maçonnerie et toit plat (1964).',
    tactics: 'Obtenir le décompte des élèves auprès de la direction, au terrain de soccer.',
  },
  {
    buildingIndex: 5,
    linkedIndexes: [13],
    daysUntilReview: -18,
    hazards: 'Propane : 7 500 L, côté 3. Poussière de bois explosive dans le dépoussiéreur.',
    occupants: '35 employés de jour, un gardien la nuit.',
    access: 'Barrière de la rue du Moulin : clé dans l’autopompe.',
    utilities: 'Poste de 600 V côté 4, à faire couper par le distributeur.',
    protection: 'Gicleurs sous air dans l’usine seulement.',
    construction: 'Charpente d’acier non protégée, 2 400 m².',
    waterSupply: 'Réseau insuffisant pour la cour à bois : établir une navette de citernes.',
    tactics: 'Ne pas ouvrir le dépoussiéreur. Refroidir le réservoir de propane à distance.',
  },
  {
    buildingIndex: 8,
    daysUntilReview: 95,
    hazards: 'Ammoniac : 320 kg dans la salle des compresseurs.',
    occupants: 'Jusqu’à 600 personnes les soirs de match.',
    access: 'Porte de la surfaceuse côté 3.',
    protection: 'Détecteur d’ammoniac et arrêt d’urgence à l’extérieur de la salle mécanique.',
    tactics: 'Approcher dos au vent. Périmètre initial de 150 m en cas de fuite.',
  },
];

export async function seedResponsePlans(
  context: MemberContext,
  buildings: Building[],
): Promise<void> {
  for (const { buildingIndex, linkedIndexes = [], daysUntilReview, ...sections } of PLANS) {
    const { id, name, contacts } = pickItem(buildings, buildingIndex);
    const { key } = await storeUpload(context, {
      fileName: 'Plan du rez-de-chaussée.pdf',
      content: drawFloorPlanPdf(name),
    });
    await createResponsePlan(context, {
      ...sections,
      title: name,
      buildingId: id,
      linkedBuildingIds: linkedIndexes.map(index => pickItem(buildings, index).id),
      contacts,
      fileKeys: [key],
      reviewDate: addDays(getToday(context), daysUntilReview),
    });
  }
}
