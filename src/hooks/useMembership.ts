import { createContext, useContext } from 'react';
import type { Membership } from '../store/sessionStore';

export const MembershipContext = createContext<Membership | undefined>(undefined);

/** The signed-in member and their selected department. */
export function useMembership(): Membership {
  const membership = useContext(MembershipContext);
  if (!membership) throw new Error('useMembership was called outside MembershipContext');
  return membership;
}
