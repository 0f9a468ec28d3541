import { CellError } from '../cellError.ts';
import { parseDate } from '../values/dates.ts';
import type { MappedField } from './mapping.ts';
import { parseColumn, type Notation } from './notation.ts';
import type { Reader, ReaderContext } from './reader.ts';

const DATE_NOTATION: Notation<'dateOrder', string> = {
  key: 'dateOrder',
  formats: ['dmy', 'mdy', 'ymd'],
  invalidCode: 'invalid_date',
  parseCell: parseDate,
  describeValue: (date, language) =>
    new Date(date).toLocaleDateString(`${language}-CA`, { dateStyle: 'long', timeZone: 'UTC' }),
};

export function createDateReader(field: MappedField, context: ReaderContext): Reader {
  const column = parseColumn(field, DATE_NOTATION, context);
  return {
    questions: column.questions,
    readValues: row => {
      const date = column.getValue(row);
      if (date === undefined) return {};
      if (field.type === 'pastDate' && date > context.references.today) {
        throw new CellError(field.key, 'date_in_future');
      }
      return { [field.key]: date };
    },
  };
}
