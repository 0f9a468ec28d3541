import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { StatusBadge } from '../../../components/common/StatusBadge';
import type { Import, ImportField, ImportMappingChange } from '../../../services/imports';
import { joinDetails } from '../../../utils/text';
import { getValueLabel, isMissing } from '../fieldStatus';
import { FieldSheet } from './FieldSheet';

const SAMPLE_COUNT = 2;

interface FieldSectionProps {
  title: string;
  fields: ImportField[];
  columns: Import['columns'];
  onChange(change: ImportMappingChange): void;
}

export function FieldSection({ title, fields, columns, onChange }: FieldSectionProps): ReactNode {
  const { t } = useTranslation();
  const [editedField, setEditedField] = useState<ImportField>();
  if (fields.length === 0) return null;

  function renderSource(field: ImportField): ReactNode {
    const names = field.columnIndexes.map(index => columns[index]?.name);
    if (isMissing(field)) {
      return (
        <StatusBadge tone="warning" icon="alert-outline" label={t('imports.mapping.required')} />
      );
    }
    if (names.length > 0) {
      const label =
        names.length > 2
          ? t('imports.mapping.columnCount', { count: names.length })
          : names.join(' + ');
      return <StatusBadge tone="neutral" icon="table-column" label={label} />;
    }
    return (
      field.fixedValue !== '' && (
        <StatusBadge tone="info" icon="equal" label={t('imports.mapping.allRows')} />
      )
    );
  }

  return (
    <Section title={title}>
      <CardList>
        {fields.map(field => (
          <ListRow
            key={field.key}
            title={field.label}
            subtitle={
              joinDetails(...field.samples.slice(0, SAMPLE_COUNT)) ||
              getValueLabel(field, field.fixedValue) ||
              (isMissing(field) ? t('imports.mapping.missingHint') : field.hint)
            }
            trailing={renderSource(field)}
            onPress={() => setEditedField(field)}
          />
        ))}
      </CardList>
      {editedField && (
        <FieldSheet
          field={editedField}
          columns={columns}
          onSave={onChange}
          onClose={() => setEditedField(undefined)}
        />
      )}
    </Section>
  );
}
