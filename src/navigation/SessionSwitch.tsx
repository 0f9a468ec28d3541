import { lazy, useState, type ReactNode } from 'react';
import { LazyBoundary } from '../components/LazyBoundary';
import { MembershipContext } from '../hooks/useMembership';
import { selectMembership, useSessionStore } from '../store/sessionStore';
import { AppNavigator } from './AppNavigator';
import { useIsAppReady } from './useIsAppReady';

const SignInScreen = lazy(() => import('../screens/auth/SignInScreen'));
const WelcomeScreen = lazy(() => import('../screens/auth/WelcomeScreen'));

/** The navigator mounts only for a member, so a deep link survives the sign-in that precedes it. */
export function SessionSwitch(): ReactNode {
  const isReady = useIsAppReady();
  const email = useSessionStore(state => state.account?.email);
  const membership = useSessionStore(selectMembership);
  const [firstMemberId, setFirstMemberId] = useState<string>();
  if (membership && !firstMemberId) setFirstMemberId(membership.member.id);

  if (!isReady) return null;
  if (!membership) {
    return (
      <LazyBoundary name="SignIn">
        {email ? <WelcomeScreen email={email} /> : <SignInScreen />}
      </LazyBoundary>
    );
  }
  return (
    <MembershipContext value={membership}>
      <AppNavigator
        key={membership.member.id}
        opensInitialUrl={membership.member.id === firstMemberId}
      />
    </MembershipContext>
  );
}
