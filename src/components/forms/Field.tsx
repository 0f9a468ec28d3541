import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorScrollContext } from '../../hooks/useErrorScroll';
import { Text } from '../common/Text';

export interface FieldProps {
  /** The value's path in the form, such as `slots.0.count`. */
  name: string;
  label: string;
  hint?: string;
  isOptional?: boolean;
}

/** The label, hint and error around an input. */
export function Field({
  label,
  hint,
  isOptional,
  error,
  children,
}: Omit<FieldProps, 'name'> & { error?: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const viewRef = useRef<View>(null);
  const invalidFields = useContext(ErrorScrollContext)?.invalidFields;
  useEffect(() => {
    const view = viewRef.current;
    if (!error || !view) return undefined;
    invalidFields?.add(view);
    return () => void invalidFields?.delete(view);
  }, [error, invalidFields]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      <Text variant="secondaryStrong">
        {isOptional ? t('common.optionalLabel', { label }) : label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="secondaryMedium" color="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
