import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import { SwitchRow } from '../../../components/common/SwitchRow';
import type { Import, ImportSettings } from '../../../services/imports';
import { SelectRow } from './SelectRow';

interface SourceCardProps {
  preview: Import;
  onChange(settings: ImportSettings): void;
}

export function SourceCard({ preview, onChange }: SourceCardProps): ReactNode {
  const { t } = useTranslation();
  const { fileName, rowCount, sheetNames, sheetIndex } = preview;
  return (
    <CardList>
      <DetailRow
        icon="file-table-outline"
        value={fileName}
        label={t('imports.rowCount', { count: rowCount })}
      />
      {sheetNames.length > 1 && (
        <SelectRow
          title={t('imports.mapping.sheet')}
          options={sheetNames.map((label, index) => ({ value: String(index), label }))}
          value={String(sheetIndex)}
          onSelect={value => onChange({ sheetIndex: Number(value) })}
        />
      )}
      <SwitchRow
        label={t('imports.mapping.hasHeader')}
        value={preview.hasHeader}
        onChange={hasHeader => onChange({ hasHeader })}
      />
    </CardList>
  );
}
