import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../utils/options';
import { Button } from './common/Button';
import { ChipGroup } from './common/Chip';
import { IconButton } from './common/IconButton';
import { Row } from './common/Row';
import { Section } from './common/Section';
import { Sheet } from './common/Sheet';

interface FilterButtonProps<Filters> {
  groups: { name: keyof Filters & string; label: string; options: Option[] }[];
  filters: Partial<Filters>;
  onChange(filters: Partial<Filters>): void;
}

/** Shows how many filters are on, and opens a sheet with one choice per group. */
export function FilterButton<Filters extends Partial<Record<keyof Filters, string>>>({
  groups,
  filters,
  onChange,
}: FilterButtonProps<Filters>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const activeCount = groups.filter(({ name }) => filters[name] !== undefined).length;
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <IconButton
        isOutlined
        icon="filter-variant"
        label={t('common.filters')}
        count={activeCount}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('common.filters')}
          onClose={closeSheet}
          footer={
            <Row>
              <Button
                variant="outlined"
                label={t('common.resetFilters')}
                onPress={() => onChange({})}
              />
              <Button label={t('common.done')} onPress={closeSheet} />
            </Row>
          }
        >
          {groups.map(({ name, label, options }) => (
            <Section key={name} title={label}>
              <ChipGroup
                label={label}
                options={options}
                selectedValues={[filters[name]]}
                onPress={value =>
                  onChange({ ...filters, [name]: filters[name] === value ? undefined : value })
                }
              />
            </Section>
          ))}
        </Sheet>
      )}
    </>
  );
}
