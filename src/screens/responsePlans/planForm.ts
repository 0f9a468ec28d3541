import { z } from 'zod';
import type { Building } from '../../services/buildings';
import type { ResponsePlan } from '../../services/responsePlans';
import { allowEmptyField, dateField, nameField, notesField } from '../../utils/validation';
import { contactsField } from '../prevention/formFields';

const planBuildingSchema = z.object({ id: z.string(), address: z.string(), name: z.string() });

export type PlanFormBuilding = z.infer<typeof planBuildingSchema>;

export const planFormSchema = z
  .object({
    title: nameField,
    // The first one is the main building.
    buildings: z.array(planBuildingSchema).min(1).max(50),
    hazards: notesField,
    occupants: notesField,
    access: notesField,
    utilities: notesField,
    protection: notesField,
    construction: notesField,
    waterSupply: notesField,
    tactics: notesField,
    contacts: contactsField,
    fileKeys: z.array(z.string()),
    reviewDate: allowEmptyField(dateField),
  })
  .transform(({ buildings, ...fields }) => {
    const [buildingId = '', ...linkedBuildingIds] = buildings.map(({ id }) => id);
    return { ...fields, buildingId, linkedBuildingIds };
  });

export type PlanFormValues = z.input<typeof planFormSchema>;

export function toPlanFormValues({
  building,
  linkedBuildings = [],
  ...plan
}: Partial<ResponsePlan>): PlanFormValues {
  return {
    title: plan.title ?? '',
    buildings: building ? [building, ...linkedBuildings] : [],
    hazards: plan.hazards ?? '',
    occupants: plan.occupants ?? '',
    access: plan.access ?? '',
    utilities: plan.utilities ?? '',
    protection: plan.protection ?? '',
    construction: plan.construction ?? '',
    waterSupply: plan.waterSupply ?? '',
    tactics: plan.tactics ?? '',
    contacts: plan.contacts ?? [],
    fileKeys: plan.fileKeys ?? [],
    reviewDate: plan.reviewDate ?? '',
  };
}

/** The main building proposes the title and the contacts, unless they were entered. */
export function linkBuilding(values: PlanFormValues, building: Building): PlanFormValues {
  const { buildings, title, contacts } = values;
  if (buildings.some(({ id }) => id === building.id)) return values;
  if (buildings.length > 0) return { ...values, buildings: [...buildings, building] };
  return {
    ...values,
    buildings: [building],
    title: title || building.name || building.address,
    contacts: contacts.length > 0 ? contacts : building.contacts,
  };
}
