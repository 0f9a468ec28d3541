import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsset, useUpdateAsset } from '../../hooks/assets';
import { EditRecordScreen } from '../../layout/EditRecordScreen';
import { QueryScreen } from '../../layout/QueryScreen';
import { useRouteParams } from '../../navigation/hooks';
import { assetFormSchema, toAssetFormValues } from './assetForm';
import { AssetFields } from './components/AssetFields';

export default function EditAssetScreen(): ReactNode {
  const { t } = useTranslation();
  const assetQuery = useAsset(useRouteParams<'EditAsset'>().assetId);
  const updateAsset = useUpdateAsset();
  const title = t('assets.editTitle');

  return (
    <QueryScreen title={title} query={assetQuery}>
      {asset => (
        <EditRecordScreen
          title={title}
          subtitle={asset.name}
          record={asset}
          schema={assetFormSchema}
          initialValues={toAssetFormValues(asset)}
          onSave={updateAsset.mutateAsync}
        >
          <AssetFields />
        </EditRecordScreen>
      )}
    </QueryScreen>
  );
}
