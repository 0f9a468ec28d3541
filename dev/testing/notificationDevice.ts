import { act } from '@testing-library/react-native';
import {
  useNotificationStatusStore,
  useNotificationStore,
} from '../../src/store/notificationStore';
import { usePushStore } from '../../src/store/pushStore';
import { seedUnreadAlerts } from '../fixtures/alerts';
import { advanceTime, createTestDevice } from './renderApp';

/** A test device with the default notification preferences, and the server's end of its socket. */
export function createNotificationDevice({ permission = 'granted', alerts = [] } = {}) {
  const device = createTestDevice();
  const { platform, api } = device;
  useNotificationStore.setState(useNotificationStore.getInitialState());
  usePushStore.setState(usePushStore.getInitialState());
  useNotificationStatusStore.setState({}, true);
  platform.notifications.permission = permission;
  seedUnreadAlerts(api, alerts);

  async function emitSocketEvent(type, message?) {
    await act(async () => platform.sockets.at(-1).emitEvent(type, message));
    await advanceTime(100);
  }

  return {
    ...device,
    notifications: platform.notifications,
    emitSocketEvent,
    connectApp: async (path = '/more') => {
      await device.renderApp(path);
      await emitSocketEvent('open');
    },
    announceChange: topic => emitSocketEvent('message', { type: 'changed', topic }),
    pushAlert: ({ id, title, message, kind, category, refId, path }) =>
      emitSocketEvent('message', {
        type: 'push',
        title,
        body: message,
        data: { alertId: id, kind, category, refId, path },
      }),
  };
}
