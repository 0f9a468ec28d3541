import { z } from 'zod';
import { WATER_POINT_KINDS, WATER_POINT_STATUSES } from '../../constants/prevention';
import type { WaterPoint } from '../../services/waterPoints';
import {
  allowEmptyField,
  createNumberField,
  notesField,
  requireField,
} from '../../utils/validation';
import {
  coordinatesField,
  formatOptionalNumberInput,
  inspectionScheduleFields,
  toLocationFormValues,
} from '../prevention/formFields';

export const flowField = createNumberField(z.number().min(0).max(100_000));

export const waterPointFormSchema = z
  .object({
    kind: requireField(z.enum(WATER_POINT_KINDS)),
    number: z.string().trim().max(120),
    status: z.enum(WATER_POINT_STATUSES),
    coordinates: coordinatesField,
    address: z.string().trim().max(200),
    accessNotes: notesField,
    flowLpm: allowEmptyField(flowField),
    volumeLitres: allowEmptyField(createNumberField(z.int().min(0).max(2_000_000_000))),
    ...inspectionScheduleFields,
  })
  .transform(({ coordinates, ...fields }) => ({ ...fields, ...coordinates }));

export function toWaterPointFormValues(
  point: Partial<WaterPoint>,
): z.input<typeof waterPointFormSchema> {
  return {
    ...toLocationFormValues(point),
    kind: point.kind ?? '',
    number: point.number ?? '',
    status: point.status ?? 'usable',
    accessNotes: point.accessNotes ?? '',
    flowLpm: formatOptionalNumberInput(point.flowLpm),
    volumeLitres: formatOptionalNumberInput(point.volumeLitres),
  };
}
