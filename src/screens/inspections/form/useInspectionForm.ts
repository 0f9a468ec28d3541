import { useEffect, useRef, useState } from 'react';
import { useToday } from '../../../hooks/useDepartmentTime';
import { useForm, type Form } from '../../../hooks/useForm';
import type { Checklist } from '../../../services/checklists';
import { queueInspection, type TargetReference } from '../../../services/inspections';
import { summarizeInspection } from '../inspectionText';
import type { DetailValues, InspectionTarget } from '../targetDefinition';
import { selectChecklist } from './answers';
import { deleteDraft } from './draftStorage';
import { createFormSchema } from './formSchema';
import {
  applyChecklist,
  createFormValues,
  resumeDraft,
  type InspectionFormValues,
} from './formValues';

const SKIPPED_CHECKLIST = {
  result: null,
  checklistName: '',
  checklist: [],
  resolvedDeficiencyIds: [],
};

export interface InspectionFormOptions {
  reference: TargetReference;
  target: InspectionTarget;
  /** Those of the target's type. */
  checklists: Checklist[];
  draft: InspectionFormValues | null;
  /** What was entered for the previous target of the same pass. */
  previousDetails?: DetailValues;
  onSaved(details: DetailValues): void;
}

export function useInspectionForm(options: InspectionFormOptions): Form<InspectionFormValues> {
  const { reference, target, checklists, draft, previousDetails, onSaved } = options;
  const today = useToday();
  const proposeChecklist = (details: DetailValues): Checklist | undefined =>
    selectChecklist(checklists, target.getChecklistCategories(details));

  const [initialValues] = useState(() => {
    const details = { ...target.initialDetails, ...previousDetails };
    return draft
      ? resumeDraft(draft, today)
      : createFormValues(proposeChecklist(details), details, today);
  });
  const form: Form<InspectionFormValues> = useForm({
    schema: createFormSchema(target, today),
    initialValues,
    onSubmit: async content => {
      const { id, details } = form.values;
      const input = {
        ...reference,
        ...content,
        ...(target.skipsChecklist?.(details) && SKIPPED_CHECKLIST),
      };
      await queueInspection(id, input, summarizeInspection(input, target.name));
      await deleteDraft(reference.targetId);
      onSaved(details);
    },
  });

  // A detail field, such as the level of a PPE inspection, can call for another checklist.
  const { setValues } = form;
  const proposedChecklist = proposeChecklist(form.values.details);
  const lastProposedId = useRef(proposedChecklist?.id);
  useEffect(() => {
    if (proposedChecklist?.id === lastProposedId.current) return;
    lastProposedId.current = proposedChecklist?.id;
    void setValues(values => applyChecklist(values, proposedChecklist));
  }, [proposedChecklist, setValues]);

  return form;
}
