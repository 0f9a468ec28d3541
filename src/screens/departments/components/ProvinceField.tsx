import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SelectField } from '../../../components/forms/SelectField';
import { buildOptions } from '../../../utils/options';

export const provinceField = z.enum([
  'AB',
  'BC',
  'MB',
  'NB',
  'NL',
  'NS',
  'NT',
  'NU',
  'ON',
  'PE',
  'QC',
  'SK',
  'YT',
]);

export function ProvinceField(): ReactNode {
  const { t } = useTranslation();
  const options = buildOptions(provinceField.options, code => t(`departments.provinces.${code}`));
  options.sort((first, second) => first.label.localeCompare(second.label));
  return <SelectField name="province" label={t('departments.province')} options={options} />;
}
