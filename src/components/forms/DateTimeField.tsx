import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../hooks/useFormField';
import { getPlatform } from '../../platform';
import { IconButton } from '../common/IconButton';
import { InputFrame } from '../common/TextInput';
import { Field, type FieldProps } from './Field';

/** Holds `YYYY-MM-DD`, `HH:mm` or an empty string. Unreadable typed text blocks the submission. */
export function DateTimeField({
  name,
  mode,
  onChange,
  ...fieldProps
}: FieldProps & { mode: 'date' | 'time'; onChange?(value: string): void }): ReactNode {
  const { t } = useTranslation();
  // A ref, because Formik validates a change before the next render.
  const isTextUnreadable = useRef(false);
  const [blurError, setBlurError] = useState<string>();
  const { value, error: submitError, setValue } = useFormField<string>(name, validateText);
  const { DateTimeInput } = getPlatform();
  const { label, isOptional } = fieldProps;
  const error = value === '' && blurError ? blurError : submitError;

  function validateText(currentValue: string): string | undefined {
    const hasError = currentValue === '' && isTextUnreadable.current;
    return hasError ? t(`common.validation.${mode}`) : undefined;
  }

  function changeValue(newValue: string | undefined): void {
    isTextUnreadable.current = newValue === undefined;
    if (newValue !== undefined) setBlurError(undefined);
    setValue(newValue ?? '');
    onChange?.(newValue ?? '');
  }

  return (
    <Field {...fieldProps} error={error}>
      <InputFrame hasError={error !== undefined}>
        <DateTimeInput
          mode={mode}
          label={label}
          value={value}
          onChange={changeValue}
          onBlur={() => setBlurError(validateText(value))}
        />
        {isOptional && value !== '' && (
          <IconButton
            icon="close"
            label={t('common.clearField', { label })}
            onPress={() => changeValue('')}
          />
        )}
      </InputFrame>
    </Field>
  );
}
