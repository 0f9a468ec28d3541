import { getPlatform } from '../../platform';
import type { Account } from '../../store/sessionStore';

export type TabMessage =
  { type: 'queueChanged' } | { type: 'sessionChanged'; account: Account | null };

export function postTabMessage(message: TabMessage): void {
  getPlatform().tabs.postMessage(JSON.stringify(message));
}
