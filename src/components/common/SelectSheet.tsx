import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { closeThenRun } from '../../platform/modalDismissal';
import type { Option } from '../../utils/options';
import { joinDetails, matchesSearch } from '../../utils/text';
import { NoMatchState } from '../EmptyState';
import { Menu, type MenuProps } from './Menu';
import { OptionRow } from './OptionRow';
import { SearchBar } from './SearchBar';
import { Sheet } from './Sheet';
import { VirtualList } from './VirtualList';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 10;

export interface SelectionProps<Value extends string> {
  title: string;
  options: Option<Value>[];
  value?: string;
  onSelect(value: Value): void;
}

export function SelectSheet<Value extends string>({
  title,
  options,
  value,
  onSelect,
  anchorRef,
  onClose,
}: SelectionProps<Value> & MenuProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');

  function renderOption(option: Option<Value>): ReactNode {
    return (
      <OptionRow
        key={option.value}
        role="radio"
        option={option}
        isSelected={option.value === value}
        onPress={() => void closeThenRun(onClose, () => onSelect(option.value))}
      />
    );
  }

  if (options.length > 0 && options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <Menu title={title} anchorRef={anchorRef} onClose={onClose}>
        {options.map(renderOption)}
      </Menu>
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
