import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { NotPermittedState } from '../../../components/EmptyState';
import { getUsableData, QueryPlaceholder } from '../../../components/QueryView';
import { useChecklists } from '../../../hooks/checklists';
import { Screen } from '../../../layout/Screen';
import { showErrorToast } from '../../../services/toast';
import { confirmAction } from '../../../store/confirmationStore';
import { formatDayAndMonth } from '../../../utils/dateFormat';
import { INSPECTION_TARGETS } from '../targetRegistry';
import { useStoredDraft } from './draftHooks';
import { deleteDraft } from './draftStorage';
import { InspectionForm, type InspectionFormProps } from './InspectionForm';

type LoaderProps = Omit<InspectionFormProps, 'target' | 'checklists' | 'draft'>;

/** Loads the target, its checklists and its draft. Give it a `key` per target. */
export function InspectionFormLoader({ notices, ...formProps }: LoaderProps): ReactNode {
  const { t } = useTranslation();
  const { targetType, targetId } = formProps.reference;
  const targetQuery = INSPECTION_TARGETS[targetType].useTarget(targetId);
  const checklistsQuery = useChecklists();
  const draftQuery = useStoredDraft(targetId);
  const [isDraftDiscarded, setIsDraftDiscarded] = useState(false);

  async function discardDraft(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('inspections.draft.restartTitle'),
      message: t('inspections.draft.restartMessage'),
      confirmLabel: t('inspections.draft.restart'),
    });
    if (!isConfirmed) return;
    await deleteDraft(targetId);
    setIsDraftDiscarded(true);
  }

  const target = getUsableData(targetQuery);
  const unreadyQuery = [targetQuery, checklistsQuery, draftQuery].find(
    query => getUsableData<unknown>(query) === undefined,
  );
  if (unreadyQuery || !target?.canInspect) {
    return (
      <Screen
        title={t('inspections.title')}
        subtitle={target?.name}
        width="narrow"
        backIcon="close"
      >
        {notices}
        {unreadyQuery ? <QueryPlaceholder query={unreadyQuery} /> : <NotPermittedState />}
      </Screen>
    );
  }

  const draft = isDraftDiscarded ? null : (draftQuery.data ?? null);
  return (
    <InspectionForm
      {...formProps}
      key={draft ? 'draft' : 'blank'}
      target={target}
      checklists={(checklistsQuery.data ?? []).filter(
        checklist => checklist.targetType === targetType,
      )}
      draft={draft}
      notices={
        <>
          {notices}
          {draft && (
            <Notice
              tone="info"
              icon="history"
              message={t('inspections.draft.restored', {
                date: formatDayAndMonth(draft.startedOn),
              })}
              action={{
                label: t('inspections.draft.restart'),
                onPress: () => void discardDraft().catch(showErrorToast),
              }}
            />
          )}
        </>
      }
    />
  );
}
