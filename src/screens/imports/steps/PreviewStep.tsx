import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MeterBar } from '../../../components/common/MeterBar';
import { Notice } from '../../../components/common/Notice';
import { Text } from '../../../components/common/Text';
import { useCommitImport, useImportProgress } from '../../../hooks/imports';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { getErrorMessage } from '../../../services/errorMessage';
import type { Import, ImportResult } from '../../../services/imports';
import { formatPercentage } from '../../../utils/numberFormat';
import { RowCounts } from '../components/RowCounts';
import { RowErrorSection } from '../components/RowErrorSection';
import { SampleRecordSection } from '../components/SampleRecordSection';
import { StepButtons } from '../components/StepButtons';
import { StepScreen } from '../components/StepScreen';

interface PreviewStepProps {
  preview: Import;
  onBack(): void;
  onCommit(result: ImportResult): void;
}

function CommitProgress({ importId }: { importId: string }): ReactNode {
  const { t } = useTranslation();
  const progress = useImportProgress(importId);
  return (
    <>
      <Text role="status" aria-live="polite" variant="bodyStrong">
        {t('imports.preview.progress', { percentage: formatPercentage(progress) })}
      </Text>
      <MeterBar segments={[{ value: progress, color: 'primary' }]} total={1} />
    </>
  );
}

export function PreviewStep({ preview, onBack, onCommit }: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { mutate: commitImport, error, isPending } = useCommitImport();
  const { id, entityType, validRowCount } = preview;
  // A commit continues on the server, so leaving during one discards nothing.
  useDiscardGuard(!isPending);
  const actions = (
    <>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <StepButtons
        label={t('imports.preview.commit', { count: validRowCount })}
        disabled={validRowCount === 0}
        onPress={() => commitImport(id, { onSuccess: onCommit })}
        onBack={onBack}
      />
    </>
  );
  return (
    <StepScreen
      entityType={entityType}
      step="preview"
      footer={isPending ? <CommitProgress importId={id} /> : actions}
    >
      <RowCounts {...preview} />
      <RowErrorSection preview={preview} />
      <SampleRecordSection records={preview.sampleRecords} />
    </StepScreen>
  );
}
