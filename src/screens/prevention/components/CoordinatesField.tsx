import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/forms/TextField';

/** One field for the pair, so that it can be pasted whole. A decimal keypad has no minus sign. */
export function CoordinatesField({ isOptional }: { isOptional?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      name="coordinates"
      label={t('prevention.fields.coordinates')}
      hint={t('prevention.fields.coordinatesHint')}
      isOptional={isOptional}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
    />
  );
}
