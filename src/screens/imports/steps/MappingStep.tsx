import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/common/Section';
import { Text } from '../../../components/common/Text';
import { useUpdateImport } from '../../../hooks/imports';
import { confirmDiscard, useDiscardGuard } from '../../../hooks/useDiscardGuard';
import type { Import, ImportMappingChange, ImportSettings } from '../../../services/imports';
import { FieldSection } from '../components/FieldSection';
import { QuestionSection } from '../components/QuestionSection';
import { SourceCard } from '../components/SourceCard';
import { StepButtons } from '../components/StepButtons';
import { StepScreen } from '../components/StepScreen';
import { UnknownTextsNotice } from '../components/UnknownTextsNotice';
import { hasSource, isMissing } from '../fieldStatus';

interface MappingStepProps {
  preview: Import;
  onChange(preview: Import): void;
  onBack(): void;
  onContinue(): void;
}

export function MappingStep({
  preview,
  onChange,
  onBack,
  onContinue,
}: MappingStepProps): ReactNode {
  const { t } = useTranslation();
  const { id, entityType, fields, columns, questions } = preview;
  const { mutate: updateImport, isPending } = useUpdateImport(id);
  const changeSettings = (settings: ImportSettings): void =>
    updateImport(settings, { onSuccess: onChange });
  const changeMapping = (change: ImportMappingChange): void =>
    changeSettings({ mapping: [change] });

  useDiscardGuard(true);

  const isIncomplete = fields.some(isMissing) || questions.some(({ answer }) => answer === null);
  const ignoredColumns = columns.filter(
    ({ samples }, index) =>
      samples.length > 0 && !fields.some(field => field.columnIndexes.includes(index)),
  );

  async function requestBack(): Promise<void> {
    if (await confirmDiscard()) onBack();
  }

  return (
    <StepScreen
      entityType={entityType}
      step="mapping"
      footer={
        <StepButtons
          label={t('imports.mapping.continue')}
          disabled={isIncomplete}
          isBusy={isPending}
          onPress={onContinue}
          onBack={() => void requestBack()}
        />
      }
    >
      <SourceCard preview={preview} onChange={changeSettings} />
      <FieldSection
        title={t('imports.mapping.missingFields')}
        fields={fields.filter(isMissing)}
        columns={columns}
        onChange={changeMapping}
      />
      {questions.map(question => (
        <QuestionSection
          key={question.key}
          question={question}
          onAnswer={answer => changeSettings({ answers: { [question.key]: answer } })}
        />
      ))}
      {fields.map(field => (
        <UnknownTextsNotice
          key={field.key}
          field={field}
          isBusy={isPending}
          onChange={changeMapping}
        />
      ))}
      <FieldSection
        title={t('imports.mapping.usedFields')}
        fields={fields.filter(hasSource)}
        columns={columns}
        onChange={changeMapping}
      />
      <FieldSection
        title={t('imports.mapping.otherFields')}
        fields={fields.filter(field => !field.isRequired && !hasSource(field))}
        columns={columns}
        onChange={changeMapping}
      />
      {ignoredColumns.length > 0 && (
        <Section title={t('imports.mapping.ignoredColumns')}>
          <Text variant="secondary">{ignoredColumns.map(({ name }) => name).join(', ')}</Text>
        </Section>
      )}
    </StepScreen>
  );
}
