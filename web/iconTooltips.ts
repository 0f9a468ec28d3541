const ICON_BUTTON_SELECTOR = 'button[aria-label]:has(> [aria-hidden]:only-child)';

/** Shows the label of a button that has only an icon. react-native-web does not forward `title`. */
export function addIconTooltip({ target }: MouseEvent): void {
  const button = target instanceof Element && target.closest(ICON_BUTTON_SELECTOR);
  if (button) button.setAttribute('title', button.getAttribute('aria-label') ?? '');
}
