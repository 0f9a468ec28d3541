import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card, CardList } from '../../../components/common/Card';
import { OptionRow } from '../../../components/common/OptionRow';
import { Section } from '../../../components/common/Section';
import { INSPECTION_RESULTS } from '../../../constants/inspections';
import type { InspectionTarget } from '../targetDefinition';
import { isUnanswered, proposeResult, resolveResult } from './answers';
import { describeConsequence } from './consequence';
import type { InspectionFormValues } from './formValues';

export function ResultFields({ target }: { target: InspectionTarget }): ReactNode {
  const { t } = useTranslation();
  const { values, setFieldValue, isSubmitting, submitForm } =
    useFormikContext<InspectionFormValues>();
  const proposedResult = proposeResult(values.answers);
  const result = resolveResult(values);
  const isChosenFailure = result === 'fail' && proposedResult !== 'fail';
  const isUnfinished = values.answers.some(isUnanswered);
  const choices = INSPECTION_RESULTS.slice(INSPECTION_RESULTS.indexOf(proposedResult));
  if (choices.length === 1 && !isUnfinished) return null;

  return (
    <Section title={t('inspections.fields.result')}>
      <CardList>
        {choices.map(choice => (
          <OptionRow
            key={choice}
            role="radio"
            option={{
              value: choice,
              label: t(`inspections.results.${choice}`),
              description: describeConsequence(target, choice, values.details),
            }}
            isSelected={choice === result}
            // Choosing the proposal withdraws the override, so that the result follows the answers.
            onPress={() =>
              void setFieldValue('chosenResult', choice === proposedResult ? 'pass' : choice)
            }
          />
        ))}
      </CardList>
      {isChosenFailure && target.failureFields ? <Card>{target.failureFields}</Card> : null}
      {result === 'fail' && isUnfinished && (
        <Button
          variant="destructive"
          size="large"
          label={t('inspections.form.saveIncomplete')}
          isBusy={isSubmitting}
          onPress={() => void submitForm()}
        />
      )}
    </Section>
  );
}
