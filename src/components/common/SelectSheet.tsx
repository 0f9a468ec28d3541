import { lazy, type ReactNode } from 'react';
import { closeThenRun } from '../../platform/modalDismissal';
import type { Option } from '../../utils/options';
import { LazyBoundary } from '../LazyBoundary';
import { Menu, type MenuProps } from './Menu';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

/** Keeps the list library out of the browser's first load. */
const SearchableOptionList = lazy(() => import('./SearchableOptionList'));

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
      <LazyBoundary name="SearchableOptionList">
        <SearchableOptionList options={options} renderOption={renderOption} />
      </LazyBoundary>
    </Sheet>
  );
}
