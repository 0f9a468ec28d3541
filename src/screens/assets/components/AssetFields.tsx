import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { FormSection } from '../../../components/forms/FormSection';
import { NotesField } from '../../../components/forms/NotesField';
import { PhotoField } from '../../../components/forms/PhotoField';
import { TextField } from '../../../components/forms/TextField';
import { ASSET_KINDS, CATEGORIES_BY_KIND } from '../../../constants/assets';
import { buildOptions } from '../../../utils/options';
import type { AssetFormValues } from '../assetForm';

/** `children` are the sections that only a new asset has. */
export function AssetFields({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<AssetFormValues>();
  const categoryOptions = [
    ...buildOptions(CATEGORIES_BY_KIND[values.kind], category =>
      t(`assets.categories.${category}`),
    ),
    { value: '', label: t(`assets.otherCategories.${values.kind}`) },
  ];

  function changeKind(kind: AssetFormValues['kind']): void {
    if (kind !== values.kind) void setValues({ ...values, kind, category: '' });
  }

  return (
    <>
      <FormSection title={t('assets.sections.identity')}>
        <SegmentedControl
          isFullWidth
          label={t('assets.fields.kind')}
          options={buildOptions(ASSET_KINDS, kind => t(`assets.kinds.${kind}`))}
          value={values.kind}
          onChange={changeKind}
        />
        <TextField
          name="name"
          label={t('assets.fields.name')}
          hint={t(`assets.nameHints.${values.kind}`)}
        />
        <ChoiceField
          name="category"
          label={t('assets.fields.category')}
          hint={t('assets.fields.categoryHint')}
          options={categoryOptions}
        />
        <TextField
          name="serial"
          label={t('assets.fields.serial')}
          hint={t('assets.fields.serialHint')}
          isOptional
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FormSection>
      {children}
      <FormSection title={t('assets.sections.details')}>
        <TextField name="model" label={t('assets.fields.model')} isOptional />
        <TextField
          name="modelYear"
          label={t('assets.fields.modelYear')}
          isOptional
          inputMode="numeric"
        />
        <PhotoField name="photoKey" label={t('assets.fields.photo')} maxCount={1} isOptional />
        <NotesField name="notes" label={t('assets.fields.notes')} isOptional />
      </FormSection>
    </>
  );
}
