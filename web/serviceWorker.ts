import { registerSW } from 'virtual:pwa-register';
import { i18n } from '../src/i18n';
import { showToast } from '../src/services/toast';

/** Leaves the network to the first screen before the worker downloads every other one. */
const REGISTRATION_DELAY_MS = 1500;
const UPDATE_CHECK_INTERVAL_MS = 60 * 60_000;

function reloadPage(): void {
  window.location.reload();
}

function offerUpdate(onPress: () => void): void {
  const action = { label: i18n.t('sync.update.action'), onPress };
  showToast({ message: i18n.t('sync.update.message'), tone: 'info', action });
}

function registerServiceWorker(): void {
  const activateWaitingWorker = registerSW({
    onNeedRefresh: () => offerUpdate(installUpdate),
    // By default every tab reloads, and loses its unsaved input, when one installs the update.
    onNeedReload: () => {
      offerUpdate(reloadPage);
      window.addEventListener('vite:preloadError', reloadPage);
    },
    // A station's computer can keep one tab open for weeks.
    onRegisteredSW: (_url, registration) =>
      setInterval(() => {
        if (registration?.waiting) offerUpdate(installUpdate);
        else void Promise.allSettled([registration?.update()]);
      }, UPDATE_CHECK_INTERVAL_MS),
  });

  function installUpdate(): void {
    navigator.serviceWorker.addEventListener('controllerchange', reloadPage);
    void activateWaitingWorker();
  }
}

export function scheduleServiceWorkerRegistration(): void {
  setTimeout(registerServiceWorker, REGISTRATION_DELAY_MS);
}
