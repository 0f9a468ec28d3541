import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../hooks/useFormField';
import { getPlatform } from '../../platform';
import { IconButton } from '../common/IconButton';
import { InputFrame } from '../common/TextInput';
import { Field, type FieldProps } from './Field';

/** Holds `YYYY-MM-DD` or `HH:mm`, chosen with the platform's picker, or an empty string. */
export function DateTimeField({
  name,
  mode,
  ...fieldProps
}: FieldProps & { mode: 'date' | 'time' }): ReactNode {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<string>(name);
  const { DateTimeInput } = getPlatform();
  const { label, isOptional } = fieldProps;
  return (
    <Field {...fieldProps} error={error}>
      <InputFrame hasError={error !== undefined}>
        <DateTimeInput mode={mode} label={label} value={value} onChange={setValue} />
        {isOptional && value !== '' && (
          <IconButton
            icon="close"
            label={t('common.clearField', { label })}
            onPress={() => setValue('')}
          />
        )}
      </InputFrame>
    </Field>
  );
}
