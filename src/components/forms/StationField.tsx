import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useManagedStationOptions } from '../../hooks/stations';
import { useFormField } from '../../hooks/useFormField';
import { SelectField } from './SelectField';

/** Holds `stationId`. Hidden when it already holds the only station that the member manages. */
export function StationField({ onChange }: { onChange?(stationId: string): void }): ReactNode {
  const { t } = useTranslation();
  const options = useManagedStationOptions();
  const { value } = useFormField<string>('stationId');
  if (options.length === 1 && options[0]?.value === value) return null;

  return (
    <SelectField
      name="stationId"
      label={t('common.station')}
      options={options}
      onChange={onChange}
    />
  );
}
