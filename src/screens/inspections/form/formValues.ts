import { v4 as createUuid } from 'uuid';
import type { Checklist } from '../../../services/checklists';
import type { Deficiency } from '../../../services/deficiencies';
import type { InspectionResult } from '../../../services/inspections';
import type { CalendarDate } from '../../../utils/calendarDate';
import type { DetailValues } from '../targetDefinition';
import { buildAnswers, listItemDeficiencies, type Answer } from './answers';

export interface InspectionFormValues {
  /** Stored with the draft, so that saving it twice gives one inspection. */
  id: string;
  startedOn: CalendarDate;
  date: CalendarDate;
  details: DetailValues;
  checklistName: string;
  answers: Answer[];
  chosenResult: InspectionResult;
  notes: string;
  photoKeys: string[];
  resolvedDeficiencyIds: string[];
}

export function createFormValues(
  checklist: Checklist | undefined,
  details: DetailValues,
  today: CalendarDate,
): InspectionFormValues {
  return {
    id: createUuid(),
    startedOn: today,
    date: today,
    details,
    checklistName: checklist?.name ?? '',
    answers: buildAnswers(checklist),
    chosenResult: 'pass',
    notes: '',
    photoKeys: [],
    resolvedDeficiencyIds: [],
  };
}

/** A draft finished on a later day takes that day's date, unless its date was set by hand. */
export function resumeDraft(
  draft: InspectionFormValues,
  today: CalendarDate,
): InspectionFormValues {
  return draft.date === draft.startedOn ? { ...draft, startedOn: today, date: today } : draft;
}

export function applyChecklist(
  values: InspectionFormValues,
  checklist: Checklist | undefined,
): InspectionFormValues {
  return {
    ...values,
    checklistName: checklist?.name ?? '',
    answers: buildAnswers(checklist, values.answers),
  };
}

/** Passing an item ticks its `deficiencies` as corrected, and withdrawing the pass unticks them. */
export function applyAnswers(
  values: InspectionFormValues,
  answers: Answer[],
  deficiencies: Deficiency[],
): InspectionFormValues {
  const resolvedIds = new Set(values.resolvedDeficiencyIds);
  for (const [index, answer] of answers.entries()) {
    const isPassed = answer.status === 'pass';
    const wasPassed = values.answers[index]?.status === 'pass';
    for (const { id } of listItemDeficiencies(answer, deficiencies)) {
      if (isPassed && !wasPassed) resolvedIds.add(id);
      if (wasPassed && !isPassed) resolvedIds.delete(id);
    }
  }
  return { ...values, answers, resolvedDeficiencyIds: [...resolvedIds] };
}
