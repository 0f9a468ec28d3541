import { z } from 'zod';
import { i18n } from '../../i18n';
import type { Building } from '../../services/buildings';
import type { WaterPoint } from '../../services/waterPoints';
import { formatCoordinates, getCoordinates, parseCoordinates } from '../../utils/coordinates';
import { formatNumberInput } from '../../utils/numberFormat';
import { allowEmptyField, createNumberField, dateField, nameField } from '../../utils/validation';

export const contactsField = z.array(
  z.object({ name: nameField, role: z.string().trim().max(120), phone: z.string().trim().max(40) }),
);

export const coordinatesField = z
  .string()
  .trim()
  .min(1)
  .transform((text, context) => {
    const result = parseCoordinates(text);
    if (typeof result !== 'string') return result;
    context.addIssue(i18n.t(`prevention.errors.coordinates_${result}`));
    return z.NEVER;
  });

export const inspectionScheduleFields = {
  stationId: allowEmptyField(z.string()),
  lastInspection: allowEmptyField(dateField),
  inspectionIntervalMonths: allowEmptyField(createNumberField(z.int().min(1).max(120))),
};

export function formatOptionalNumberInput(value: number | null | undefined): string {
  return typeof value === 'number' ? formatNumberInput(value) : '';
}

/** The form values that buildings and water points have in common. */
export function toLocationFormValues(
  record: Partial<Building | WaterPoint>,
): Record<keyof typeof inspectionScheduleFields | 'address' | 'coordinates', string> {
  const coordinates = getCoordinates(record);
  return {
    address: record.address ?? '',
    coordinates: coordinates ? formatCoordinates(coordinates) : '',
    stationId: record.stationId ?? '',
    lastInspection: record.lastInspection ?? '',
    inspectionIntervalMonths: formatOptionalNumberInput(record.inspectionIntervalMonths),
  };
}
