import type { ReactNode } from 'react';
import { useFormField } from '../../hooks/useFormField';
import { PhotoInput } from '../media/PhotoInput';
import { Field, type FieldProps } from './Field';

/** Holds an array of media keys. */
export function PhotoField({
  name,
  maxCount,
  ...fieldProps
}: FieldProps & { maxCount?: number }): ReactNode {
  const { value, error, setValue } = useFormField<string[]>(name);
  return (
    <Field {...fieldProps} error={error}>
      <PhotoInput value={value} maxCount={maxCount} onChange={setValue} />
    </Field>
  );
}
