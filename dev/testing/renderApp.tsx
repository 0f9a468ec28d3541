import { act, render, userEvent } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { createApp } from '../../App';
import { queryClient } from '../../src/services/queryClient';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { useSessionStore } from '../../src/store/sessionStore';
import { useConfirmationStore } from '../../src/store/confirmationStore';
import { setPlatform } from '../../src/platform';
import { createFakePlatform } from '../fakes';
import { buildDashboard } from '../fixtures/dashboard';
import { buildMember, DEPARTMENT, RANKS, SKILLS, STATIONS } from '../fixtures/personnel';

/** Lets pending promises, and the timers due within `milliseconds`, run. */
export function advanceTime(milliseconds = 0) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/**
 * A fake device, signed in as a member with `role`. Seed `api` first, then `await renderApp(path)`.
 * `member` and `department` override fields of the fixtures.
 */
export function createTestDevice({
  role = 'firefighter',
  member: memberFields = {},
  department = {},
  isSignedIn = true,
  language = 'fr',
  width = 390,
} = {}) {
  const platform = createFakePlatform();
  const { api } = platform;
  const member = buildMember({ role, language, ...memberFields });
  const account = {
    id: 'account-1',
    email: member.email,
    canCreateDepartment: true,
    memberships: [{ member, department: { ...DEPARTMENT, ...department } }],
  };

  api.handle('post', '/auth/refresh', () => ({ accessToken: 'access', refreshToken: 'refresh' }));
  api.handle('get', '/me', () => ({ ...account }));
  api.handle('get', '/dashboard', () => buildDashboard());
  api.seed('/stations', STATIONS);
  api.seed('/ranks', RANKS);
  api.seed('/skills', SKILLS);
  api.seed('/members', [member]);

  setPlatform(platform);
  Dimensions.set({ window: { ...Dimensions.get('window'), width } });
  useConfirmationStore.setState({ pending: null });
  usePreferencesStore.setState({ ...usePreferencesStore.getInitialState(), language });
  useSessionStore.setState({
    customServerUrl: null,
    account: isSignedIn ? account : null,
    selectedDepartmentId: DEPARTMENT.id,
    isRestored: false,
  });

  /** Starts the whole app on a deep link. Calling it again after `screen.unmount()` is a restart. */
  async function renderApp(path = '/') {
    queryClient.clear();
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`tocsin:/${path}`);
    const App = createApp(platform);
    render(<App />);
    await advanceTime();
  }

  return { platform, api, account, member, renderApp, user: userEvent.setup() };
}
