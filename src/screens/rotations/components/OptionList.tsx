import type { ReactNode } from 'react';
import { CardList } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import { OptionRow } from '../../../components/common/OptionRow';
import { Field } from '../../../components/forms/Field';
import type { Option } from '../../../utils/options';

interface OptionListProps<Value extends string> {
  label: string;
  hint?: string;
  error?: string;
  emptyMessage?: string;
  role?: 'radio' | 'checkbox';
  options: Option<Value>[];
  selectedValues: string[];
  onPress(value: Value): void;
  /** Shown between the label and the options. */
  children?: ReactNode;
}

export function OptionList<Value extends string>({
  role = 'checkbox',
  emptyMessage = '',
  options,
  selectedValues,
  onPress,
  children,
  ...fieldProps
}: OptionListProps<Value>): ReactNode {
  return (
    <Field {...fieldProps}>
      {children}
      {options.length === 0 ? (
        <Notice tone="neutral" message={emptyMessage} />
      ) : (
        <CardList>
          {options.map(option => (
            <OptionRow
              key={option.value}
              role={role}
              option={option}
              isSelected={selectedValues.includes(option.value)}
              onPress={() => onPress(option.value)}
            />
          ))}
        </CardList>
      )}
    </Field>
  );
}
