import { useContext, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorScrollContext } from '../../hooks/useErrorScroll';
import type { Form } from '../../hooks/useForm';
import { isTemporaryError } from '../../services/apiError';
import { getErrorMessage } from '../../services/errorMessage';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** The submit button, under the reason why the last attempt failed. */
export function SubmitButton<Values>({
  form,
  label,
}: {
  form: Form<Values>;
  label: string;
}): ReactNode {
  const { t } = useTranslation();
  const { submitError, submitCount, isValid, isSubmitting, submitForm } = form;
  const errorScroll = useContext(ErrorScrollContext);
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) void errorScroll?.scrollToFirstError();
  }, [submitCount, isSubmitting, errorScroll]);

  return (
    <>
      {submitCount > 0 && !isValid && (
        <Notice tone="error" message={t('common.validation.summary')} />
      )}
      {submitError !== undefined && isValid && (
        <Notice
          tone="error"
          message={getErrorMessage(submitError)}
          detail={isTemporaryError(submitError) ? t('common.states.inputKept') : undefined}
        />
      )}
      <Button
        size="large"
        label={isTemporaryError(submitError) ? t('common.retry') : label}
        isBusy={isSubmitting}
        onPress={() => void submitForm()}
      />
    </>
  );
}
