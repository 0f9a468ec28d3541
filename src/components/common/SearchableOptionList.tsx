import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../utils/options';
import { joinDetails, matchesSearch } from '../../utils/text';
import { NoMatchState } from '../EmptyState';
import { SearchBar } from './SearchBar';
import { VirtualList } from './VirtualList';

interface SearchableOptionListProps {
  options: Option[];
  renderOption(option: Option): ReactNode;
}

export default function SearchableOptionList({
  options,
  renderOption,
}: SearchableOptionListProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <>
      <SearchBar defaultValue={search} placeholder={t('common.search')} onChange={setSearch} />
      <VirtualList
        items={options.filter(option =>
          matchesSearch(joinDetails(option.label, option.description), search),
        )}
        getKey={option => option.value}
        renderRow={renderOption}
        ListEmptyComponent={NoMatchState}
      />
    </>
  );
}
