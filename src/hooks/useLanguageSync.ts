import { useEffect } from 'react';
import { reportUnexpectedError } from '../services/crashReporting';
import { updateOwnProfile } from '../services/members';
import { usePreferencesStore } from '../store/preferencesStore';
import { useIsOnline } from './useIsOnline';
import { useMembership } from './useMembership';

/** Saves a newly chosen language to the profile, which sets the language of alerts and emails. */
export function useLanguageSync(): void {
  const isOnline = useIsOnline();
  const memberId = useMembership().member.id;
  const change = usePreferencesStore(state => state.pendingLanguageChange);

  useEffect(() => {
    if (!isOnline || change?.memberId !== memberId) return;
    updateOwnProfile({ language: change.language }).then(() => {
      const isLatestChange = usePreferencesStore.getState().pendingLanguageChange === change;
      if (isLatestChange) usePreferencesStore.setState({ pendingLanguageChange: null });
    }, reportUnexpectedError);
  }, [isOnline, memberId, change]);
}
