import { LIST_ID_PREFIX, LIST_ROW_ID_PREFIX } from '../src/constants/elementIds';

const CONTROL_SELECTOR = ':is(button, input, textarea, [tabindex]):not(:disabled, [tabindex="-1"])';

function getRowTop(control: Element): number | undefined {
  return control.closest(`[id^=${LIST_ROW_ID_PREFIX}]`)?.getBoundingClientRect().top;
}

/** Controls outside the rows, in the list's header and footer, keep their index. */
function sortByRowPosition(controls: HTMLElement[]): HTMLElement[] {
  const rowControls = controls.filter(control => getRowTop(control) !== undefined);
  const startIndex = controls.findIndex(control => control === rowControls[0]);
  rowControls.sort((first, second) => Number(getRowTop(first)) - Number(getRowTop(second)));
  const sorted = [...controls];
  sorted.splice(startIndex, rowControls.length, ...rowControls);
  return sorted;
}

/** Makes Tab follow a list's rows as shown. Recycled rows are out of order in the document. */
export function moveFocusInList(event: KeyboardEvent): void {
  const { key, shiftKey, target } = event;
  if (key !== 'Tab' || !(target instanceof HTMLElement)) return;
  const list = target.closest<HTMLElement>(`[id^=${LIST_ID_PREFIX}]`);
  if (!list) return;

  const controls = [list, ...list.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)];
  const sorted = sortByRowPosition(controls);
  const nextControl = sorted[sorted.indexOf(target) + (shiftKey ? -1 : 1)];
  if (nextControl) {
    event.preventDefault();
    nextControl.focus();
  } else if (!shiftKey) {
    // The browser's own handling then continues after the list.
    controls.at(-1)?.focus({ preventScroll: true });
  }
}
