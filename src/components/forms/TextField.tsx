import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useFormField } from '../../hooks/useFormField';
import { TextInput, type TextInputProps } from '../common/TextInput';
import { Field, type FieldProps } from './Field';

export const EMAIL_INPUT_PROPS: TextInputProps = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};

/** The decimal keypad has no minus sign. */
export const SIGNED_NUMBER_INPUT_PROPS: TextInputProps = {
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' }),
  autoCorrect: false,
};

export function TextField({
  name,
  label,
  hint,
  isOptional,
  ...inputProps
}: FieldProps & TextInputProps): ReactNode {
  const { value, error, setValue } = useFormField<string>(name);
  const { isSubmitting, submitForm } = useFormikContext();
  const submitsOnEnter = Platform.OS === 'web' && !isSubmitting;
  return (
    <Field label={label} hint={hint} isOptional={isOptional} error={error}>
      <TextInput
        aria-label={label}
        value={value}
        hasError={error !== undefined}
        onChangeText={setValue}
        onSubmitEditing={submitsOnEnter ? () => void submitForm() : undefined}
        {...inputProps}
      />
    </Field>
  );
}
