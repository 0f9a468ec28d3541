import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { RESULT_APPEARANCES } from '../../../constants/inspections';
import type { Form } from '../../../hooks/useForm';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { useHasLargeText, useIsShortWindow } from '../../../hooks/useLayoutSize';
import type { InspectionTarget } from '../targetDefinition';
import { isUnanswered, resolveResult } from './answers';
import { describeConsequence } from './consequence';
import type { InspectionFormValues } from './formValues';
import type { VoiceEntry } from './useVoiceEntry';
import { VoicePanel } from './VoicePanel';

interface FormFooterProps {
  form: Form<InspectionFormValues>;
  target: InspectionTarget;
  voiceEntry: VoiceEntry;
  submitLabel: string;
  onShowNextItem(): void;
}

/** It does not scroll, so it says less when there is little room. */
export function FormFooter({
  form,
  target,
  voiceEntry,
  submitLabel,
  onShowNextItem,
}: FormFooterProps): ReactNode {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortWindow = useIsShortWindow();
  const hasLargeText = useHasLargeText();
  const { answers, details } = form.values;
  if (target.skipsChecklist?.(details)) return <SubmitButton form={form} label={submitLabel} />;

  const result = resolveResult(form.values);
  const remaining = answers.filter(isUnanswered);
  const [nextAnswer] = remaining;
  if (nextAnswer && voiceEntry.isListening)
    return <VoicePanel answer={nextAnswer} voiceEntry={voiceEntry} />;

  // A failure can be saved unfinished, and the submit button shows why such an attempt was refused.
  const hasTriedToSaveFailure = result === 'fail' && form.submitCount > 0;
  if (nextAnswer && !hasTriedToSaveFailure) {
    const label = t('inspections.form.nextItem', { count: remaining.length });
    return <Button size="large" label={label} onPress={onShowNextItem} />;
  }
  return (
    <>
      {!isKeyboardVisible && !isShortWindow && (
        <Notice
          tone={RESULT_APPEARANCES[result].tone}
          message={t('inspections.form.resultSummary', {
            result: t(`inspections.results.${result}`),
          })}
          detail={
            result === 'pass' || hasLargeText
              ? undefined
              : describeConsequence(target, result, details)
          }
        />
      )}
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
}
