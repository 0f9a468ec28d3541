import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../utils/options';
import { joinDetails, matchesSearch } from '../../utils/text';
import { NoMatchState } from '../EmptyState';
import { CardList } from './Card';
import { OptionRow } from './OptionRow';
import { SearchBar } from './SearchBar';
import { Sheet } from './Sheet';
import { VirtualList } from './VirtualList';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 10;

interface SelectSheetProps<Value extends string> {
  title: string;
  options: Option<Value>[];
  value?: string;
  onSelect(value: Value): void;
  onClose(): void;
}

export function SelectSheet<Value extends string>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: SelectSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');

  function renderOption(option: Option<Value>): ReactNode {
    const selectOption = (): void => {
      onClose();
      onSelect(option.value);
    };
    return (
      <OptionRow
        key={option.value}
        role="radio"
        option={option}
        isSelected={option.value === value}
        onPress={selectOption}
      />
    );
  }

  if (options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose}>
        {options.length === 0 ? <NoMatchState /> : <CardList>{options.map(renderOption)}</CardList>}
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose} containsList>
      <SearchBar value={search} placeholder={t('common.search')} onChange={setSearch} />
      <VirtualList
        items={options.filter(option =>
          matchesSearch(joinDetails(option.label, option.description), search),
        )}
        getKey={option => option.value}
        renderRow={renderOption}
        ListEmptyComponent={NoMatchState}
      />
    </Sheet>
  );
}
