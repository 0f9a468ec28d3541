import { z } from 'zod';
import { INSPECTION_RESULTS, SEVERITIES } from '../../../constants/inspections';
import { i18n } from '../../../i18n';
import type {
  ChecklistAnswer,
  InspectionInput,
  TargetReference,
} from '../../../services/inspections';
import type { CalendarDate } from '../../../utils/calendarDate';
import {
  allowEmptyField,
  createNumberField,
  dateField,
  notesField,
} from '../../../utils/validation';
import type { DetailValues, InspectionTarget } from '../targetDefinition';
import { isUnanswered, resolveResult, type Answer } from './answers';
import type { InspectionFormValues } from './formValues';

export type InspectionContent = Omit<InspectionInput, keyof TargetReference>;

const answerSchema = z.object({
  section: z.string(),
  item: z.string(),
  unit: z.string(),
  status: z.custom<Answer['status']>(),
  value: allowEmptyField(createNumberField(z.number().min(-1e9).max(1e9))),
  severity: z.enum(SEVERITIES),
  note: notesField,
  photoKeys: z.array(z.string()),
  codeReference: z.string().trim().max(120),
  deadline: allowEmptyField(dateField),
});

/** The form hides these inputs, so an error in one could not be corrected. */
function clearHiddenInputs(answer: Answer): Answer {
  return {
    ...answer,
    value: answer.status === 'not_applicable' ? '' : answer.value,
    codeReference: answer.status === 'defect' ? answer.codeReference : '',
    deadline: answer.status === 'defect' ? answer.deadline : '',
  };
}

function toChecklistAnswer(answer: z.output<typeof answerSchema>): ChecklistAnswer {
  const { section, item, unit, status, value, severity, note, photoKeys, codeReference } = answer;
  return {
    section,
    item,
    ok: status === 'not_applicable' ? null : status === 'pass',
    note,
    photoKeys,
    ...(value !== null && { value, unit }),
    ...(status === 'defect' && { severity, codeReference, deadline: answer.deadline ?? undefined }),
  };
}

export function createFormSchema(
  { detailsSchema, unfinishedDetails }: InspectionTarget,
  today: CalendarDate,
): z.ZodType<InspectionContent, InspectionFormValues> {
  return z
    .object({
      id: z.string(),
      startedOn: z.string(),
      date: dateField.refine(
        date => date <= today,
        i18n.t('inspections.errors.inspection_date_in_future'),
      ),
      details: z
        .custom<DetailValues>()
        .transform((details): unknown => details)
        .pipe(detailsSchema),
      checklistName: z.string(),
      answers: z.array(z.custom<Answer>().transform(clearHiddenInputs).pipe(answerSchema)),
      chosenResult: z.enum(INSPECTION_RESULTS),
      notes: notesField,
      photoKeys: z.array(z.string()),
      resolvedDeficiencyIds: z.array(z.string()),
    })
    .transform(values => ({
      date: values.date,
      details: { ...values.details, ...(values.answers.some(isUnanswered) && unfinishedDetails) },
      checklistName: values.checklistName,
      checklist: values.answers.filter(answer => !isUnanswered(answer)).map(toChecklistAnswer),
      result: resolveResult(values),
      notes: values.notes,
      photoKeys: values.photoKeys,
      resolvedDeficiencyIds: values.resolvedDeficiencyIds,
    }));
}
