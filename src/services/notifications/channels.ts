import { i18n } from '../../i18n';
import type { DeviceNotification } from '../../platform/notifications';
import type { AlertCategory } from '../alerts';

type Channel = DeviceNotification['channel'];
type ChannelId = AlertCategory | 'reminders' | 'backgroundService';

const IMPORTANCES: Partial<Record<ChannelId, Channel['importance']>> = {
  offers: 'high',
  backgroundService: 'low',
};

export function getChannel(id: ChannelId): Channel {
  return { id, name: i18n.t(`alerts.channels.${id}`), importance: IMPORTANCES[id] ?? 'default' };
}
