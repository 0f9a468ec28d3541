import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/forms/TextField';
import { formatOdometer } from '../assetText';

export function OdometerField({
  name,
  lastReading,
}: {
  name: string;
  lastReading: number | null;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      name={name}
      label={t('assets.fields.odometer')}
      hint={
        lastReading === null
          ? undefined
          : t('assets.fields.lastReading', { reading: formatOdometer(lastReading) })
      }
      isOptional
      inputMode="numeric"
    />
  );
}
