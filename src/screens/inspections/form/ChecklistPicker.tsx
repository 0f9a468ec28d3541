import { useFormikContext } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/IconButton';
import { SelectSheet } from '../../../components/common/SelectSheet';
import type { Checklist } from '../../../services/checklists';
import { applyChecklist, type InspectionFormValues } from './formValues';

export function ChecklistPicker({ checklists }: { checklists: Checklist[] }): ReactNode {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<InspectionFormValues>();
  const [isOpen, setIsOpen] = useState(false);
  if (checklists.every(({ name }) => name === values.checklistName)) return null;

  function chooseChecklist(name: string): void {
    const checklist = checklists.find(other => other.name === name);
    void setValues(applyChecklist(values, checklist));
  }

  return (
    <>
      <IconButton
        icon="format-list-checks"
        label={t('inspections.form.changeChecklist')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={t('inspections.fields.checklist')}
          options={checklists.map(({ name }) => ({ value: name, label: name }))}
          value={values.checklistName}
          onSelect={chooseChecklist}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
