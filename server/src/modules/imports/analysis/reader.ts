import type { FieldValues, References } from '../entities/definition.ts';
import { QUESTION_PROMPTS } from '../messages.ts';
import type { SourceRow } from '../readers/sheet.ts';
import type { Answers, Question } from '../schemas.ts';

export interface ReaderContext {
  rows: SourceRow[];
  answers: Partial<Answers>;
  references: References;
}

/** Converts the cells of one field, or of the fields that make up a location. */
export interface Reader {
  /** What the file leaves ambiguous, whether or not it has been answered. */
  questions: Question[];
  /** Omits an empty value, and throws a CellError for an invalid one. */
  readValues(row: SourceRow): FieldValues;
}

export function buildQuestion(
  { answers, references }: ReaderContext,
  question: Omit<Question, 'prompt' | 'answer'>,
): Question {
  const prompt = QUESTION_PROMPTS[question.key][references.language];
  const chosen = question.options.find(({ value }) => value === answers[question.key]);
  return { ...question, prompt, answer: chosen?.value ?? null };
}
