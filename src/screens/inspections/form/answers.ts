import type { Checklist } from '../../../services/checklists';
import type { Deficiency, Severity } from '../../../services/deficiencies';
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

export function updateAnswer(answers: Answer[], index: number, changes: Partial<Answer>): Answer[] {
  return answers.map((answer, otherIndex) =>
    otherIndex === index ? { ...answer, ...changes } : answer,
  );
}

export function listItemDeficiencies(answer: Answer, deficiencies: Deficiency[]): Deficiency[] {
  return deficiencies.filter(
    ({ item, section }) => item === answer.item && (section === null || section === answer.section),
  );
}

/** An item that has an open deficiency takes an answer of its own. */
export function canPassInBulk(answer: Answer, openDeficiencies: Deficiency[]): boolean {
  return isUnanswered(answer) && listItemDeficiencies(answer, openDeficiencies).length === 0;
}

export function passRemainingItems(
  answers: Answer[],
  section: string,
  openDeficiencies: Deficiency[],
): Answer[] {
  return answers.map(answer =>
    answer.section === section && canPassInBulk(answer, openDeficiencies)
      ? { ...answer, status: 'pass' }
      : answer,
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
