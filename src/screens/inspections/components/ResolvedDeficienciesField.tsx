import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { OptionRow } from '../../../components/common/OptionRow';
import { Section } from '../../../components/common/Section';
import { useOpenDeficiencies } from '../../../hooks/deficiencies';
import { useFormField } from '../../../hooks/useFormField';
import type { TargetReference } from '../../../services/inspections';
import { toggleValue } from '../../../utils/options';
import { joinDetails } from '../../../utils/text';
import { getDeficiencyTitle } from '../inspectionText';

/** The target's open deficiencies, as checkboxes for the form's `resolvedDeficiencyIds`. */
export function ResolvedDeficienciesField({
  isReadOnly,
  ...reference
}: TargetReference & { isReadOnly?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { value: resolvedIds, setValue } = useFormField<string[]>('resolvedDeficiencyIds');
  const options = useOpenDeficiencies(reference).map(deficiency => ({
    value: deficiency.id,
    label: getDeficiencyTitle(deficiency),
    description: joinDetails(
      t(`inspections.severities.${deficiency.severity}`),
      deficiency.description,
    ),
  }));
  if (options.length === 0) return null;

  return (
    <Section
      title={t(
        isReadOnly ? 'inspections.deficiencies.known' : 'inspections.deficiencies.tickResolved',
      )}
    >
      <CardList>
        {options.map(option =>
          isReadOnly ? (
            <ListRow key={option.value} title={option.label} subtitle={option.description} />
          ) : (
            <OptionRow
              key={option.value}
              role="checkbox"
              option={option}
              isSelected={resolvedIds.includes(option.value)}
              onPress={() => setValue(toggleValue(resolvedIds, option.value))}
            />
          ),
        )}
      </CardList>
    </Section>
  );
}
