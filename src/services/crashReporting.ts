import { getPlatform } from '../platform';
import { useSessionStore } from '../store/sessionStore';

export function startCrashReporting(): void {
  useSessionStore.subscribe(({ account }) => getPlatform().setCrashReportUser(account?.id));
}
