import { z } from 'zod';
import { PPE_TYPES } from '../../constants/ppe';
import { i18n } from '../../i18n';
import type { NewPpeItem, PpeItem } from '../../services/ppe';
import { addMonths, type CalendarDate } from '../../utils/calendarDate';
import { formatDate } from '../../utils/dateFormat';
import { formatNumberInput } from '../../utils/numberFormat';
import { allowEmptyField, createNumberField, dateField, notesField } from '../../utils/validation';

const SERVICE_LIFE_MONTH_COUNT = 120;

export const costField = allowEmptyField(createNumberField(z.number().min(0).max(1_000_000)));

const fieldsSchema = z.object({
  type: z.enum(PPE_TYPES),
  serial: z.string().trim().min(1).max(80),
  manufacturer: z.string().trim().max(80),
  model: z.string().trim().max(80),
  size: z.string().trim().max(40),
  manufactureDate: dateField,
  retirementDate: allowEmptyField(dateField),
  initialAdvancedInspection: allowEmptyField(dateField),
  replacementCost: costField,
  memberId: allowEmptyField(z.string()),
  stationId: allowEmptyField(z.string()),
  notes: notesField,
});

export type ItemFormValues = z.input<typeof fieldsSchema>;

export function createItemFormSchema(today: CalendarDate): z.ZodType<NewPpeItem, ItemFormValues> {
  return fieldsSchema.superRefine(({ manufactureDate, retirementDate }, context) => {
    const latestDate = addMonths(manufactureDate, SERVICE_LIFE_MONTH_COUNT);
    if (manufactureDate > today) {
      const message = i18n.t('ppe.errors.ppe_manufactured_in_future');
      context.addIssue({ code: 'custom', path: ['manufactureDate'], message });
    }
    if (retirementDate !== null && retirementDate > latestDate) {
      const message = i18n.t('ppe.errors.ppe_retirement_too_late', {
        latestDate: formatDate(latestDate),
      });
      context.addIssue({ code: 'custom', path: ['retirementDate'], message });
    }
  });
}

/** A retirement date of ten years is left empty, so that it follows the manufacture date. */
export function toItemFormValues(item: Partial<PpeItem>): ItemFormValues {
  const { manufactureDate = '', retirementDate = '', replacementCost = null } = item;
  const isDefaultRetirement =
    retirementDate === addMonths(manufactureDate, SERVICE_LIFE_MONTH_COUNT);
  return {
    type: item.type ?? 'coat',
    serial: item.serial ?? '',
    manufacturer: item.manufacturer ?? '',
    model: item.model ?? '',
    size: item.size ?? '',
    manufactureDate,
    retirementDate: isDefaultRetirement ? '' : retirementDate,
    initialAdvancedInspection: item.initialAdvancedInspection ?? '',
    replacementCost: replacementCost === null ? '' : formatNumberInput(replacementCost),
    memberId: item.memberId ?? '',
    stationId: item.stationId ?? '',
    notes: item.notes ?? '',
  };
}
