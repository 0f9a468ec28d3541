import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type View } from 'react-native';
import { RADIUS } from '../../constants/dimensions';
import { useFormField } from '../../hooks/useFormField';
import type { Option } from '../../utils/options';
import { Icon } from '../common/Icon';
import { SelectSheet } from '../common/SelectSheet';
import { Text } from '../common/Text';
import { InputFrame } from '../common/TextInput';
import { Touchable } from '../common/Touchable';
import { Field, type FieldProps } from './Field';

/** One choice among many, made in a sheet. The value is an empty string until then. */
export function SelectField({
  name,
  options,
  onChange,
  ...fieldProps
}: FieldProps & { options: Option[]; onChange?(value: string): void }): ReactNode {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<string>(name);
  const frameRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const { label, isOptional } = fieldProps;
  const selected = options.find(option => option.value === value);
  const text = selected?.label ?? t('common.choose');

  function selectValue(newValue: string): void {
    setValue(newValue);
    if (newValue !== value) onChange?.(newValue);
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <Field {...fieldProps} error={error}>
      <InputFrame ref={frameRef} hasError={error !== undefined}>
        <Touchable aria-label={`${label}, ${text}`} style={styles.input} onPress={openSheet}>
          <Text color={selected ? 'onSurface' : 'onSurfaceVariant'} style={styles.value}>
            {text}
          </Text>
          <Icon name="chevron-down" />
        </Touchable>
      </InputFrame>
      {isOpen && (
        <SelectSheet
          title={label}
          anchorRef={frameRef}
          options={isOptional ? [{ value: '', label: t('common.none') }, ...options] : options}
          value={value}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    padding: 12,
    borderRadius: RADIUS.control,
  },
  value: { flex: 1 },
});
