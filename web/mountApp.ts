import './styles.css';
import { i18n } from '../src/i18n';
import type { PlatformServices } from '../src/platform';
import { startApp } from '../src/startApp';

/** Restores the session and fetches the first screen's data while the views are still loading. */
export async function mountApp(platform: PlatformServices): Promise<void> {
  i18n.on('languageChanged', language => document.documentElement.setAttribute('lang', language));
  startApp(platform, async () => window.location.href).catch(platform.reportError);
  const { renderApp } = await import('./renderApp');
  renderApp();
}
