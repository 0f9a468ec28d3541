import { z } from 'zod';
import { BUILDING_USES, RISK_LEVELS } from '../../constants/prevention';
import type { Building } from '../../services/buildings';
import { allowEmptyField, notesField, requireField } from '../../utils/validation';
import {
  contactsField,
  coordinatesField,
  inspectionScheduleFields,
  toLocationFormValues,
} from './formFields';

export const buildingFormSchema = z
  .object({
    address: z.string().trim().min(1).max(200),
    municipality: z.string().trim().max(120),
    coordinates: allowEmptyField(coordinatesField),
    name: z.string().trim().max(120),
    use: allowEmptyField(z.enum(BUILDING_USES)),
    riskLevel: requireField(z.enum(RISK_LEVELS)),
    ownerName: z.string().trim().max(120),
    ownerAddress: z.string().trim().max(200),
    contacts: contactsField,
    notes: notesField,
    ...inspectionScheduleFields,
  })
  .transform(({ coordinates, ...fields }) => ({ ...fields, lat: null, lng: null, ...coordinates }));

export function toBuildingFormValues(
  building: Partial<Building>,
): z.input<typeof buildingFormSchema> {
  return {
    ...toLocationFormValues(building),
    municipality: building.municipality ?? '',
    name: building.name ?? '',
    use: building.use ?? '',
    riskLevel: building.riskLevel ?? '',
    ownerName: building.ownerName ?? '',
    ownerAddress: building.ownerAddress ?? '',
    contacts: building.contacts ?? [],
    notes: building.notes ?? '',
  };
}
