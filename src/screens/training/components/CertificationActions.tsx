import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../../components/common/ActionMenu';
import { useDeleteCertification } from '../../../hooks/certifications';
import { useDeleteTrainingRecord } from '../../../hooks/trainingRecords';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Certification } from '../../../services/certifications';
import { confirmAction } from '../../../store/confirmationStore';

export function CertificationActions({
  certification,
}: {
  certification: Certification;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deleteCertification = useDeleteCertification();
  const deleteRecord = useDeleteTrainingRecord();
  const { id, name, trainingRecordId } = certification;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('training.certifications.deleteTitle'),
      message: t(
        trainingRecordId
          ? 'training.certifications.deleteWithRecord'
          : 'training.certifications.deleteMessage',
      ),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    const options = { onSuccess: () => navigation.goBack() };
    if (trainingRecordId) deleteRecord.mutate(trainingRecordId, options);
    else deleteCertification.mutate(id, options);
  }

  return (
    <ActionMenu
      title={name}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () => navigation.navigate('EditCertification', { certificationId: id }),
        },
        {
          icon: 'delete-outline',
          label: t('common.delete'),
          isDestructive: true,
          onPress: () => void confirmDeletion(),
        },
      ]}
    />
  );
}
