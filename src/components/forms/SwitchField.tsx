import type { ReactNode } from 'react';
import { useFormField } from '../../hooks/useFormField';
import { CardList } from '../common/Card';
import { SwitchRow } from '../common/SwitchRow';
import type { FieldProps } from './Field';

export function SwitchField({ name, label, hint }: Omit<FieldProps, 'isOptional'>): ReactNode {
  const { value, setValue } = useFormField<boolean>(name);
  return (
    <CardList>
      <SwitchRow label={label} description={hint} value={value} onChange={setValue} />
    </CardList>
  );
}
