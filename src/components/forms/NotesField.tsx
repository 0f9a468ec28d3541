import type { ReactNode } from 'react';
import { useFormField } from '../../hooks/useFormField';
import { NotesInput } from '../media/NotesInput';
import { Field, type FieldProps } from './Field';

/** The field for every note and description: several lines, typed or dictated. */
export function NotesField({
  name,
  placeholder,
  ...fieldProps
}: FieldProps & { placeholder?: string }): ReactNode {
  const { value, error, setValue } = useFormField<string>(name);
  return (
    <Field {...fieldProps} error={error}>
      <NotesInput
        label={fieldProps.label}
        value={value}
        placeholder={placeholder}
        hasError={error !== undefined}
        onChange={setValue}
      />
    </Field>
  );
}
