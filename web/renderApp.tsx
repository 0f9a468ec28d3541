import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { addIconTooltip } from './iconTooltips';
import { activateFocusedControl } from './keyboardActivation';
import { moveFocusInList } from './listTabOrder';

export function renderApp(): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('The page has no element with id "root"');

  document.addEventListener('keydown', activateFocusedControl, { capture: true });
  document.addEventListener('keydown', moveFocusInList, { capture: true });
  document.addEventListener('mouseover', addIconTooltip);
  createRoot(container).render(<App />);
}
