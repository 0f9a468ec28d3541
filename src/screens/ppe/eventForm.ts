import { z } from 'zod';
import { CLEANING_REASONS, DISPOSAL_METHODS, PPE_CONDITIONS } from '../../constants/ppe';
import type { PpeEventBatch, PpeEventType } from '../../services/ppe';
import { allowEmptyField, dateField, notesField, requireField } from '../../utils/validation';
import { costField } from './itemForm';

const EMPTY_DETAILS = {
  memberId: '',
  stationId: '',
  condition: '',
  cleaningReason: '',
  disposalMethod: '',
  performedBy: '',
  cost: '',
  notes: '',
};

export type EventFormValues = typeof EMPTY_DETAILS & {
  itemIds: string[];
  date: string;
  resolvedDeficiencyIds: string[];
};

const DEFAULT_CHOICES: Partial<Record<PpeEventType, Partial<EventFormValues>>> = {
  issued: { condition: 'good' },
  returned: { condition: 'good' },
  cleaned: { cleaningReason: 'scheduled' },
  disposed: { disposalMethod: 'destroyed' },
};

export function getDefaultEventDetails(type: PpeEventType): typeof EMPTY_DETAILS {
  return { ...EMPTY_DETAILS, ...DEFAULT_CHOICES[type] };
}

export function createEventFormSchema(
  type: PpeEventType,
): z.ZodType<Omit<PpeEventBatch, 'type'>, EventFormValues> {
  return z.object({
    itemIds: z.array(z.string()).min(1),
    date: dateField,
    memberId: type === 'issued' ? requireField(z.string()) : allowEmptyField(z.string()),
    stationId: allowEmptyField(z.string()),
    condition: allowEmptyField(z.enum(PPE_CONDITIONS)),
    cleaningReason: allowEmptyField(z.enum(CLEANING_REASONS)),
    disposalMethod: allowEmptyField(z.enum(DISPOSAL_METHODS)),
    performedBy: z.string().trim().max(120),
    cost: costField,
    notes: notesField,
    resolvedDeficiencyIds: z.array(z.string()),
  });
}
