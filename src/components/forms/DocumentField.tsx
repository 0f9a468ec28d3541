import type { ReactNode } from 'react';
import { useFormField } from '../../hooks/useFormField';
import { DocumentInput } from '../media/DocumentInput';
import { Field, type FieldProps } from './Field';

/** Holds the media key of one PDF or photo, or an empty string. */
export function DocumentField({ name, ...fieldProps }: FieldProps): ReactNode {
  const { value, error, setValue } = useFormField<string>(name);
  return (
    <Field {...fieldProps} error={error}>
      <DocumentInput
        value={value ? [value] : []}
        maxCount={1}
        onChange={([key = '']) => setValue(key)}
      />
    </Field>
  );
}

/** Holds the media keys of several PDFs and photos. */
export function DocumentsField({
  name,
  maxCount = 20,
  ...fieldProps
}: FieldProps & { maxCount?: number }): ReactNode {
  const { value: keys, error, setValue: setKeys } = useFormField<string[]>(name);
  return (
    <Field {...fieldProps} error={error}>
      <DocumentInput value={keys} maxCount={maxCount} onChange={setKeys} />
    </Field>
  );
}
