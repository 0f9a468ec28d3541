import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundState, NotPermittedState } from '../../components/EmptyState';
import { IMPORT_ENTITY_TYPES } from '../../constants/imports';
import { useMembership } from '../../hooks/useMembership';
import { Screen } from '../../layout/Screen';
import { useRouteParams } from '../../navigation/hooks';
import type { Import, ImportEntityType, ImportResult } from '../../services/imports';
import { canImport } from '../../utils/importPermissions';
import { FileStep } from './steps/FileStep';
import { MappingStep } from './steps/MappingStep';
import { PreviewStep } from './steps/PreviewStep';
import { ResultStep } from './steps/ResultStep';

type FlowState =
  | { step: 'file' }
  | { step: 'mapping' | 'preview'; preview: Import }
  | { step: 'result'; preview: Import; result: ImportResult };

function ImportFlow({ entityType }: { entityType: ImportEntityType }): ReactNode {
  const [state, setState] = useState<FlowState>({ step: 'file' });
  const restartFlow = (): void => setState({ step: 'file' });
  const showMapping = (preview: Import): void => setState({ step: 'mapping', preview });

  if (state.step === 'file') return <FileStep entityType={entityType} onUpload={showMapping} />;
  const { preview } = state;
  if (state.step === 'result') {
    return <ResultStep preview={preview} result={state.result} onRestart={restartFlow} />;
  }
  return state.step === 'mapping' ? (
    <MappingStep
      preview={preview}
      onChange={showMapping}
      onBack={restartFlow}
      onContinue={() => setState({ step: 'preview', preview })}
    />
  ) : (
    <PreviewStep
      preview={preview}
      onBack={() => showMapping(preview)}
      onCommit={result => setState({ step: 'result', preview, result })}
    />
  );
}

export default function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { member } = useMembership();
  const params = useRouteParams<'Import'>();
  const entityType = IMPORT_ENTITY_TYPES.find(type => type === params.entityType);
  if (entityType && canImport(member, entityType)) {
    return <ImportFlow key={entityType} entityType={entityType} />;
  }
  return (
    <Screen title={t('administration.imports.title')} width="narrow">
      {entityType ? <NotPermittedState /> : <NotFoundState />}
    </Screen>
  );
}
