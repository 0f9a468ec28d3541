import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsset, useUpdateAsset } from '../../hooks/assets';
import { useForm } from '../../hooks/useForm';
import { FormScreen } from '../../layout/FormScreen';
import { QueryScreen } from '../../layout/QueryScreen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { Asset } from '../../services/assets';
import { showToast } from '../../services/toast';
import { assetFormSchema, toAssetFormValues } from './assetForm';
import { AssetFields } from './components/AssetFields';

function EditAssetForm({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateAsset = useUpdateAsset();
  const [version] = useState(asset.version);
  const form = useForm({
    schema: assetFormSchema,
    initialValues: toAssetFormValues(asset),
    onSubmit: async values => {
      await updateAsset.mutateAsync({ ...values, id: asset.id, version });
      showToast({ message: t('common.saved') });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('assets.editTitle')}
      subtitle={asset.name}
      form={form}
      submitLabel={t('common.save')}
    >
      <AssetFields />
    </FormScreen>
  );
}

export default function EditAssetScreen(): ReactNode {
  const { t } = useTranslation();
  const assetQuery = useAsset(useRouteParams<'EditAsset'>().assetId);
  return (
    <QueryScreen title={t('assets.editTitle')} query={assetQuery}>
      {asset => <EditAssetForm asset={asset} />}
    </QueryScreen>
  );
}
