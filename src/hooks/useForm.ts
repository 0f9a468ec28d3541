import { getIn, setIn, useFormik, type FormikErrors, type FormikProps } from 'formik';
import { useState } from 'react';
import type { z } from 'zod';
import { translateIssue } from '../utils/validation';

interface FormOptions<Values, Output> {
  /** Validates the typed values, and converts them to what `onSubmit` takes. */
  schema: z.ZodType<Output, Values>;
  initialValues: NoInfer<Values>;
  onSubmit(output: Output): Promise<unknown>;
}

export type Form<Values> = FormikProps<Values> & {
  /** What the last `onSubmit` threw. The values are kept. */
  submitError: unknown;
};

function validateValues<Values>(
  schema: z.ZodType<unknown, Values>,
  values: Values,
): FormikErrors<Values> {
  let errors: FormikErrors<Values> = {};
  for (const issue of schema.safeParse(values, { error: translateIssue }).error?.issues ?? []) {
    const path = issue.path.join('.');
    if (!getIn(errors, path)) errors = setIn(errors, path, issue.message);
  }
  return errors;
}

export function useForm<Values extends object, Output>({
  schema,
  initialValues,
  onSubmit,
}: FormOptions<Values, Output>): Form<Values> {
  const [submitError, setSubmitError] = useState<unknown>();
  const formik = useFormik<Values>({
    initialValues,
    validate: values => validateValues(schema, values),
    onSubmit: values => {
      setSubmitError(undefined);
      return onSubmit(schema.parse(values)).catch(setSubmitError);
    },
  });
  return { ...formik, submitError };
}
