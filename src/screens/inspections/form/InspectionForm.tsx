import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormSection } from '../../../components/forms/FormSection';
import { NotesField } from '../../../components/forms/NotesField';
import { PhotoField } from '../../../components/forms/PhotoField';
import { useOpenDeficiencies } from '../../../hooks/deficiencies';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { Screen } from '../../../layout/Screen';
import { ResolvedDeficienciesField } from '../components/ResolvedDeficienciesField';
import { AnswerField } from './AnswerField';
import { isUnanswered, updateAnswer, type Answer } from './answers';
import { ChecklistPicker } from './ChecklistPicker';
import { ChecklistSections } from './ChecklistSections';
import { useDraftAutosave } from './draftHooks';
import { FormFooter } from './FormFooter';
import { FormProgress } from './FormProgress';
import { applyAnswers } from './formValues';
import { ResultFields } from './ResultFields';
import { useInspectionForm, type InspectionFormOptions } from './useInspectionForm';
import { useItemScroll } from './useItemScroll';
import { useVoiceEntry } from './useVoiceEntry';

export interface InspectionFormProps extends InspectionFormOptions {
  /** Shown above the fields. */
  notices: ReactNode;
  submitLabel: string;
}

export function InspectionForm({
  notices,
  submitLabel,
  ...options
}: InspectionFormProps): ReactNode {
  const { t } = useTranslation();
  const { reference, target, checklists } = options;
  const form = useInspectionForm(options);
  const hasChecklist = !target.skipsChecklist?.(form.values.details);
  const answers = hasChecklist ? form.values.answers : [];
  const draftStatus = useDraftAutosave(reference.targetId, form.values);
  const { scrollRef, contentRef, registerItem, scrollToItem } = useItemScroll();
  const knownDeficiencies = useOpenDeficiencies(reference);
  const openDeficiencies = knownDeficiencies.filter(
    ({ id }) => !form.values.resolvedDeficiencyIds.includes(id),
  );
  const voiceEntry = useVoiceEntry(answers, openDeficiencies, answerAndAdvance);
  useDiscardGuard(draftStatus === 'failed' && !form.isSubmitting);

  function setAnswers(updatedAnswers: Answer[]): void {
    const resolvable = target.canResolveDeficiencies ? knownDeficiencies : [];
    void form.setValues(applyAnswers(form.values, updatedAnswers, resolvable));
  }

  function answerAndAdvance(updatedAnswers: Answer[]): void {
    setAnswers(updatedAnswers);
    scrollToItem(updatedAnswers.findIndex(isUnanswered));
  }

  const canStartVoiceEntry =
    voiceEntry.isAvailable && !voiceEntry.isListening && answers.some(isUnanswered);
  return (
    <FormikProvider value={form}>
      <Screen
        title={t('inspections.title')}
        subtitle={target.name}
        width="narrow"
        backIcon="close"
        canRefresh={false}
        scrollRef={scrollRef}
        headerActions={
          <>
            {canStartVoiceEntry && (
              <IconButton
                icon="account-voice"
                label={t('inspections.voice.start')}
                onPress={voiceEntry.start}
              />
            )}
            {hasChecklist && <ChecklistPicker checklists={checklists} />}
          </>
        }
        toolbar={<FormProgress answers={answers} draftStatus={draftStatus} />}
        footer={
          <FormFooter
            form={form}
            target={target}
            voiceEntry={voiceEntry}
            submitLabel={submitLabel}
            onShowNextItem={() => scrollToItem(answers.findIndex(isUnanswered))}
          />
        }
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {notices}
          {target.detailFields ? <Card>{target.detailFields}</Card> : null}
          {hasChecklist && (
            <ResolvedDeficienciesField {...reference} isReadOnly={!target.canResolveDeficiencies} />
          )}
          <ChecklistSections
            answers={answers}
            openDeficiencies={openDeficiencies}
            onChange={answerAndAdvance}
            renderItem={index => (
              <AnswerField
                key={index}
                ref={view => registerItem(index, view)}
                name={`answers.${index}`}
                target={target}
                knownDeficiencies={knownDeficiencies}
                onChange={changes => setAnswers(updateAnswer(answers, index, changes))}
              />
            )}
          />
          <FormSection title={t('inspections.form.conclusion')}>
            <NotesField name="notes" label={t('inspections.fields.notes')} isOptional />
            <PhotoField name="photoKeys" label={t('inspections.fields.photos')} isOptional />
            <DateTimeField name="date" mode="date" label={t('inspections.fields.date')} />
          </FormSection>
          {hasChecklist && <ResultFields target={target} />}
        </View>
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16 },
});
