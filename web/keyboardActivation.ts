/** The keys that react-native-web ignores on each role, although ARIA requires them. */
const SELECTORS_BY_KEY: Record<string, string> = {
  ' ': 'div:is([role=checkbox], [role=radio], [role=tab])',
  Enter: ':is(div, span)[role=link]',
};

export function activateFocusedControl(event: KeyboardEvent): void {
  const selector = SELECTORS_BY_KEY[event.key];
  if (selector && event.target instanceof HTMLElement && event.target.matches(selector)) {
    event.preventDefault();
    if (!event.repeat) event.target.click();
  }
}
