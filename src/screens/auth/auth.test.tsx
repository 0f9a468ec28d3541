import { fireEvent, screen } from '@testing-library/react-native';
import { createRefusal } from '../../../dev/fakes/recordStore';
import { buildDashboard } from '../../../dev/fixtures/dashboard';
import { pressButtons } from '../../../dev/testing/pressButtons';
import { advanceTime, createTestDevice } from '../../../dev/testing/renderApp';

async function openCodeStep() {
  const device = createTestDevice({ isSignedIn: false });
  device.api.handle('post', '/auth/verify', ({ body }) => {
    if (body.code !== '123456') throw createRefusal(401, 'invalid_code');
    return { accessToken: 'access', refreshToken: 'refresh' };
  });
  await device.renderApp('/members');
  await device.user.type(await screen.findByLabelText('Courriel'), 'lea@tocsin.test');
  await device.user.press(screen.getByRole('button', { name: 'Recevoir un code' }));
  return { ...device, codeInput: await screen.findByLabelText('Code à six chiffres') };
}

async function openWelcomeScreen({ canCreateDepartment = true } = {}) {
  const device = createTestDevice({ role: 'admin', member: { displayName: 'Hélène Bergeron' } });
  device.account.canCreateDepartment = canCreateDepartment;
  const memberships = device.account.memberships.splice(0);
  await device.renderApp();
  await screen.findByText('En attente d’une invitation');
  return {
    ...device,
    grantMembership: () =>
      device.api.handle('get', '/me', () => ({ ...device.account, memberships })),
  };
}

test('signing in opens the screen that the deep link named', async () => {
  const { codeInput } = await openCodeStep();
  fireEvent.changeText(codeInput, '123 456');
  expect(await screen.findByRole('heading', { name: 'Personnel' })).toBeOnTheScreen();
});

test('an incorrect code is explained', async () => {
  const { user, codeInput } = await openCodeStep();
  await user.paste(codeInput, '000000');
  expect(await screen.findByText('Ce code est incorrect ou expiré')).toBeOnTheScreen();
});

test('going back from the code keeps the address for correction', async () => {
  const { user } = await openCodeStep();
  await user.press(screen.getByRole('button', { name: 'Changer de courriel' }));
  expect(screen.getByLabelText('Courriel')).toHaveDisplayValue('lea@tocsin.test');
});

test('an unreachable server keeps the address and offers a retry', async () => {
  const { api, user, renderApp } = createTestDevice({ isSignedIn: false });
  api.isReachable = false;
  await renderApp();
  await user.paste(await screen.findByLabelText('Courriel'), 'lea@tocsin.test');
  await user.press(screen.getByRole('button', { name: 'Recevoir un code' }));
  expect(await screen.findByRole('button', { name: 'Réessayer' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Courriel')).toHaveDisplayValue('lea@tocsin.test');
});

test('the sign-in screen switches to English', async () => {
  const { user, renderApp } = createTestDevice({ isSignedIn: false });
  await renderApp();
  await user.press(await screen.findByRole('button', { name: 'English' }));
  expect(screen.getByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
});

test('a refused refresh returns to the sign-in screen', async () => {
  const { api, renderApp } = createTestDevice();
  const refuseSession = () => Promise.reject(createRefusal(401, 'unauthenticated'));
  api.handle('get', '/me', refuseSession);
  api.handle('post', '/auth/refresh', refuseSession);
  await renderApp();
  expect(await screen.findByRole('heading', { name: 'Connexion' })).toBeOnTheScreen();
});

test('a waiting account enters its department once invited', async () => {
  const { grantMembership } = await openWelcomeScreen();
  grantMembership();
  await advanceTime(5000);
  expect(await screen.findByRole('link', { name: 'Accueil' })).toBeOnTheScreen();
});

test('creating a department is not offered when the server has closed it', async () => {
  await openWelcomeScreen({ canCreateDepartment: false });
  expect(screen.queryByRole('button', { name: 'Créer un service' })).toBeNull();
});

async function createDepartment() {
  const { api, user, grantMembership } = await openWelcomeScreen();
  const data = { upcomingShifts: { totalCount: 0, items: [] } };
  api.handle('get', '/dashboard', () => buildDashboard({ data }));
  await user.press(screen.getByRole('button', { name: 'Créer un service' }));
  await user.paste(screen.getByLabelText('Nom du service'), 'SSI du Lac');
  await user.paste(screen.getByLabelText('Nom de la première caserne'), 'Caserne 1');
  await user.paste(screen.getByLabelText('Votre nom'), 'Hélène Bergeron');
  grantMembership();
  await user.press(screen.getByRole('button', { name: 'Créer le service' }));
  return { api, user };
}

test('a new account creates a department and sees an empty dashboard', async () => {
  const { api } = await createDepartment();
  expect(await screen.findByText('Aucun quart à venir.')).toBeOnTheScreen();
  expect(api.listRequests('post', '/departments')).toMatchObject([
    { body: { name: 'SSI du Lac', province: 'QC', stationName: 'Caserne 1' } },
  ]);
});

test('the personnel list of a new department holds only its administrator', async () => {
  const { user } = await createDepartment();
  await user.press(await screen.findByRole('link', { name: 'Plus' }));
  await pressButtons('Personnel');
  expect(await screen.findAllByRole('button', { name: 'Caserne 1' })).toEqual([
    screen.getByRole('button', { name: 'Hélène Bergeron' }),
  ]);
});
