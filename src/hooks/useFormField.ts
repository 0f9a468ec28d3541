import { useField, useFormikContext } from 'formik';

interface FormField<Value> {
  value: Value;
  /** Set only after a submit attempt, so that no field is marked while it is first being typed. */
  error: string | undefined;
  setValue(value: Value): void;
}

/** `validate` returns an error that the form's schema cannot detect from the value alone. */
export function useFormField<Value>(
  name: string,
  validate?: (value: Value) => string | undefined,
): FormField<Value> {
  const { submitCount } = useFormikContext();
  const [{ value }, { error }, helpers] = useField<Value>({ name, validate });
  return {
    value,
    error: submitCount > 0 && typeof error === 'string' ? error : undefined,
    setValue: newValue => void helpers.setValue(newValue),
  };
}
