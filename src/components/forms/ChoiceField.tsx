import type { ReactNode } from 'react';
import { useFormField } from '../../hooks/useFormField';
import { toggleValue, type Option } from '../../utils/options';
import { ChipGroup } from '../common/Chip';
import { Field, type FieldProps } from './Field';

type ChoiceFieldProps = FieldProps & { options: Option[] };

/** One choice among a few, shown as chips. */
export function ChoiceField({ name, options, ...fieldProps }: ChoiceFieldProps): ReactNode {
  const { value, error, setValue } = useFormField<string>(name);
  return (
    <Field {...fieldProps} error={error}>
      <ChipGroup
        label={fieldProps.label}
        options={options}
        selectedValues={[value]}
        onPress={setValue}
      />
    </Field>
  );
}

export function MultipleChoiceField({ name, options, ...fieldProps }: ChoiceFieldProps): ReactNode {
  const { value: values, error, setValue } = useFormField<string[]>(name);
  return (
    <Field {...fieldProps} error={error}>
      <ChipGroup
        label={fieldProps.label}
        options={options}
        selectedValues={values}
        onPress={value => setValue(toggleValue(values, value))}
      />
    </Field>
  );
}
