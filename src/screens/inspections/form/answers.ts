import type { Checklist } from '../../../services/checklists';
import type { Severity } from '../../../services/deficiencies';
import type { InspectionResult } from '../../../services/inspections';

export type AnswerStatus = 'pass' | 'defect' | 'not_applicable';

/** One checklist item in the form: its wording, and what was entered for it. */
export interface Answer {
  section: string;
  item: string;
  /** Empty unless the item takes a numeric reading. */
  unit: string;
  status: AnswerStatus | 'unanswered';
  value: string;
  severity: Severity;
  note: string;
  photoKeys: string[];
  codeReference: string;
  deadline: string;
}

export function isUnanswered({ status }: Pick<Answer, 'status'>): boolean {
  return status === 'unanswered';
}

export function selectChecklist(
  checklists: Checklist[],
  categories: string[],
): Checklist | undefined {
  const matches = [...categories, null].flatMap(category =>
    checklists.filter(checklist => checklist.category === category),
  );
  return matches[0];
}

function isSameItem(first: Answer, second: Answer): boolean {
  return first.section === second.section && first.item === second.item;
}

/** Keeps the previous answers to the same items, and every defect already reported. */
export function buildAnswers(
  checklist: Checklist | undefined,
  previousAnswers: Answer[] = [],
): Answer[] {
  const blankAnswers = (checklist?.sections ?? []).flatMap(({ title, items }) =>
    items.map((item): Answer => ({
      section: title,
      item: item.label,
      unit: item.unit ?? '',
      status: 'unanswered',
      value: '',
      severity: 'minor',
      note: '',
      photoKeys: [],
      codeReference: item.codeReference ?? '',
      deadline: '',
    })),
  );
  const otherDefects = previousAnswers.filter(
    previous =>
      previous.status === 'defect' && !blankAnswers.some(blank => isSameItem(blank, previous)),
  );
  return [
    ...blankAnswers.map(
      blank => previousAnswers.find(previous => isSameItem(blank, previous)) ?? blank,
    ),
    ...otherDefects,
  ];
}

export function passRemainingItems(answers: Answer[], section: string): Answer[] {
  return answers.map(answer =>
    answer.section === section && isUnanswered(answer) ? { ...answer, status: 'pass' } : answer,
  );
}

export function proposeResult(answers: Pick<Answer, 'status' | 'severity'>[]): InspectionResult {
  const defects = answers.filter(({ status }) => status === 'defect');
  if (defects.some(({ severity }) => severity === 'major')) return 'fail';
  return defects.length > 0 ? 'deficiency' : 'pass';
}

/** The inspector's choice counts only when it is more severe than the proposal. */
export function resolveResult(values: {
  answers: Pick<Answer, 'status' | 'severity'>[];
  chosenResult: InspectionResult;
}): InspectionResult {
  const proposedResult = proposeResult(values.answers);
  return proposedResult === 'fail' || values.chosenResult === 'pass'
    ? proposedResult
    : values.chosenResult;
}
