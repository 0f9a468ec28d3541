import './styles.css';
import { createRoot } from 'react-dom/client';
import { createApp } from '../App';
import { i18n } from '../src/i18n';
import type { PlatformServices } from '../src/platform';
import { addIconTooltip } from './iconTooltips';
import { activateFocusedControl } from './keyboardActivation';
import { moveFocusInList } from './listTabOrder';

export function mountApp(platform: PlatformServices): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('The page has no element with id "root"');

  i18n.on('languageChanged', language => document.documentElement.setAttribute('lang', language));
  document.addEventListener('keydown', activateFocusedControl, { capture: true });
  document.addEventListener('keydown', moveFocusInList, { capture: true });
  document.addEventListener('mouseover', addIconTooltip);
  const App = createApp(platform);
  createRoot(container).render(<App />);
}
