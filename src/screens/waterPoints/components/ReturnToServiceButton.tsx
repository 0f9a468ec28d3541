import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../components/common/Button';
import { Text } from '../../../components/common/Text';
import { FormSheet } from '../../../components/forms/FormSheet';
import { NotesField } from '../../../components/forms/NotesField';
import { useForm } from '../../../hooks/useForm';
import { useReturnWaterPointToService } from '../../../hooks/waterPoints';
import { showToast } from '../../../services/toast';
import type { WaterPoint } from '../../../services/waterPoints';
import { notesField } from '../../../utils/validation';
import { formatWaterPointName } from '../../../utils/waterPointFormat';
import { ResolvedDeficienciesField } from '../../inspections/components/ResolvedDeficienciesField';

const returnFormSchema = z.object({
  resolvedDeficiencyIds: z.array(z.string()),
  resolution: notesField,
});

function ReturnToServiceSheet({
  waterPoint,
  onClose,
}: {
  waterPoint: WaterPoint;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const returnToService = useReturnWaterPointToService();
  const form = useForm({
    schema: returnFormSchema,
    initialValues: { resolvedDeficiencyIds: [], resolution: '' },
    onSubmit: async values => {
      await returnToService.mutateAsync({ ...values, id: waterPoint.id });
      onClose();
      showToast({ message: t('waterPoints.returnedToService') });
    },
  });

  return (
    <FormSheet
      title={formatWaterPointName(waterPoint)}
      form={form}
      submitLabel={t('waterPoints.returnToService')}
      onClose={onClose}
    >
      <Text>{t('waterPoints.returnConsequence')}</Text>
      <ResolvedDeficienciesField targetType="water_point" targetId={waterPoint.id} />
      <NotesField name="resolution" label={t('inspections.fields.resolution')} isOptional />
    </FormSheet>
  );
}

export function ReturnToServiceButton({ waterPoint }: { waterPoint: WaterPoint }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        variant="outlined"
        icon="check"
        label={t('waterPoints.returnToService')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ReturnToServiceSheet waterPoint={waterPoint} onClose={() => setIsOpen(false)} />}
    </>
  );
}
