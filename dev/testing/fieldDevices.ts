import { screen } from '@testing-library/react-native';
import { ASSET, PUMPER_CHECKLIST } from '../fixtures/assets';
import { PPE_SET } from '../fixtures/ppe';
import { BUILDING, PLAN_FILE, RESPONSE_PLAN, WATER_POINT } from '../fixtures/prevention';
import { setIsOnline } from './connection';
import { advanceTime, createTestDevice } from './renderApp';

function createFieldDevice(options) {
  const device = createTestDevice(options);
  const { api, user, renderApp } = device;
  return {
    ...device,
    fillField: async (label, text) => user.paste(await screen.findByLabelText(label), text),
    listBodies: (method, path) => api.listRequests(method, path).map(({ body }) => body),
    /** Lets the app store its working set, then restarts it on `path` without a connection. */
    restartOffline: async path => {
      await renderApp('/more');
      await advanceTime(10_000);
      screen.unmount();
      await setIsOnline(device, false);
      await renderApp(path);
    },
  };
}

/** An officer's device, in a department that has one pumper and its checklist. */
export function createAssetDevice(options = {}) {
  const device = createFieldDevice({ role: 'officer', ...options });
  device.api.seed('/assets', [ASSET]);
  device.api.seed('/checklists', [PUMPER_CHECKLIST]);
  return device;
}

/** An officer's device, in a department whose only PPE is that member's own set. */
export function createPpeDevice({ items = PPE_SET.items, sets = [PPE_SET], ...options } = {}) {
  const device = createFieldDevice({ role: 'officer', ...options });
  device.api.seed('/ppe', items);
  device.api.seed('/ppe-sets', sets);
  device.api.handle('get', '/ppe-summary', () => ({
    itemCount: items.length,
    inspectionDueCount: 1,
    cleaningDueCount: 0,
    repairCount: 0,
  }));
  return device;
}

/** A prevention officer's device, in a department that has one building, water point and plan. */
export function createPreventionDevice(options = {}) {
  const device = createFieldDevice({ role: 'prevention', ...options });
  device.api.seed('/buildings', [BUILDING]);
  device.api.seed('/water-points', [WATER_POINT]);
  device.api.seed('/plans', [RESPONSE_PLAN]);
  device.api.handle('get', '/media/{key}/metadata', () => PLAN_FILE);
  device.api.handle('get', '/media/{key}', () => '%PDF');
  device.api.handle('get', '/street-maps/{id}/tiles/{z}/{x}/{y}', () => Uint8Array.of(1, 2, 3));
  return device;
}
