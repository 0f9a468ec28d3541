import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { CardList } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import { Notice } from '../../../components/common/Notice';
import { Section } from '../../../components/common/Section';
import { EmptyState } from '../../../components/EmptyState';
import { useFileExport } from '../../../components/media/useFileExport';
import { IMPORT_FILE_EXTENSIONS, IMPORT_ICONS } from '../../../constants/imports';
import { useCreateImport } from '../../../hooks/imports';
import { getLanguage } from '../../../i18n';
import { getPlatform } from '../../../platform';
import { hasErrorStatus } from '../../../services/apiError';
import { getErrorMessage } from '../../../services/errorMessage';
import type { Import, ImportEntityType } from '../../../services/imports';
import { showErrorToast } from '../../../services/toast';
import { StepScreen } from '../components/StepScreen';

const DOWNLOADS = [
  { name: 'template', icon: 'file-table-outline', pathSuffix: '/template', format: 'xlsx' },
  { name: 'xlsx', icon: 'file-excel-outline', pathSuffix: '', format: 'xlsx' },
  { name: 'csv', icon: 'file-delimited-outline', pathSuffix: '', format: 'csv' },
] as const;

interface FileStepProps {
  entityType: ImportEntityType;
  onUpload(preview: Import): void;
}

export function FileStep({ entityType, onUpload }: FileStepProps): ReactNode {
  const { t } = useTranslation();
  const { mutate: createImport, error, isPending } = useCreateImport(entityType);
  const { exportFile, exportDialog } = useFileExport();
  const tableName = t(`imports.entities.${entityType}.title`);
  const hasCoordinates = entityType === 'building' || entityType === 'water_point';

  async function chooseFile(): Promise<void> {
    const body = await getPlatform().pickUploadFile(IMPORT_FILE_EXTENSIONS);
    if (body) createImport(body, { onSuccess: onUpload });
  }

  const footer = (
    <>
      {error && (
        <Notice
          tone="error"
          message={getErrorMessage(error)}
          detail={hasErrorStatus(error, 413) ? t('imports.file.limits') : undefined}
        />
      )}
      <Button
        size="large"
        icon="tray-arrow-up"
        label={t(isPending ? 'imports.file.reading' : 'imports.file.choose')}
        isBusy={isPending}
        onPress={() => void chooseFile().catch(showErrorToast)}
      />
    </>
  );
  return (
    <StepScreen entityType={entityType} step="file" footer={footer}>
      <EmptyState
        icon={IMPORT_ICONS[entityType]}
        title={t(hasCoordinates ? 'imports.file.geographicFormats' : 'imports.file.formats')}
        message={t('imports.file.message')}
      />
      <Section title={t('imports.file.downloads')}>
        <CardList>
          {DOWNLOADS.map(({ name, icon, pathSuffix, format }) => (
            <DetailRow
              key={name}
              icon={icon}
              value={t(`imports.downloads.${name}.title`)}
              label={t(`imports.downloads.${name}.description`)}
              onPress={() =>
                exportFile({
                  url: `/tables/${entityType}${pathSuffix}`,
                  params: { format, language: getLanguage() },
                  fileName: t(`imports.downloads.${name}.fileName`, { tableName }),
                })
              }
            />
          ))}
        </CardList>
      </Section>
      {exportDialog}
    </StepScreen>
  );
}
