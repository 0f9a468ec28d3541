import { screen } from '@testing-library/react-native';
import { ASSET, PUMPER_CHECKLIST } from '../fixtures/assets';
import { createTestDevice } from './renderApp';

/** An officer's device, in a department that has one pumper and its checklist. */
export function createAssetDevice(options = {}) {
  const device = createTestDevice({ role: 'officer', ...options });
  device.api.seed('/assets', [ASSET]);
  device.api.seed('/checklists', [PUMPER_CHECKLIST]);
  return {
    ...device,
    pressControl: async (name, role = 'button') =>
      device.user.press(await screen.findByRole(role, { name })),
    fillField: async (label, text) => device.user.paste(await screen.findByLabelText(label), text),
    listBodies: (method, path) => device.api.listRequests(method, path).map(({ body }) => body),
  };
}
