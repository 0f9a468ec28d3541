import { selectMembership, useSessionStore } from '../../store/sessionStore';
import { queryClient } from '../queryClient';

export async function startOfflineSupport(): Promise<void> {
  useSessionStore.subscribe((session, previous) => {
    if (selectMembership(session)?.member.id !== selectMembership(previous)?.member.id)
      queryClient.clear();
  });
}
