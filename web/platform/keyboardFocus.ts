import type { KeyboardFocus } from '../../src/platform/core';

/** Focus is left alone for a mouse or a finger, where it could open the on-screen keyboard. */
let isKeyboardInUse = false;
document.addEventListener('keydown', () => (isKeyboardInUse = true), { capture: true });
document.addEventListener('pointerdown', () => (isKeyboardInUse = false), { capture: true });

/** Runs after the current commit, once a closing modal has released its focus trap. */
function scheduleFocusChange(changeFocus: () => void): void {
  if (isKeyboardInUse) setTimeout(changeFocus);
}

function saveFocus(): () => void {
  const element = document.activeElement;
  return () =>
    scheduleFocusChange(() => {
      if (element instanceof HTMLElement) element.focus();
    });
}

function focusScreen(): void {
  scheduleFocusChange(() => {
    const main = [...document.querySelectorAll('main')].find(element => element.offsetParent);
    if (!main || main.contains(document.activeElement)) return;
    main.tabIndex = -1;
    main.focus();
  });
}

export const keyboardFocus: KeyboardFocus = { saveFocus, focusScreen };
