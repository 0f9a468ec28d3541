import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../../dev/fakes/recordStore';
import { buildMember, DEPARTMENT, RANKS } from '../../../dev/fixtures/personnel';
import { pressControl } from '../../../dev/testing/pressButtons';
import { createTestDevice } from '../../../dev/testing/renderApp';
import { getMembership } from '../../store/sessionStore';

async function openAdministrationPage(name) {
  const device = createTestDevice({ role: 'admin' });
  await device.renderApp('/administration');
  await pressControl(name);
  return device;
}

test('an added station appears in the list', async () => {
  const { user } = await openAdministrationPage('Casernes');
  await pressControl('Ajouter une caserne');
  await user.paste(screen.getByLabelText('Nom'), 'Caserne du Lac');
  await pressControl('Enregistrer');
  expect(await screen.findByText('Caserne du Lac')).toBeOnTheScreen();
});

test('a renamed skill appears in the list', async () => {
  const { user } = await openAdministrationPage('Compétences');
  await pressControl('Pompier I');
  await user.paste(screen.getByLabelText('Nom'), 'Pompier 1');
  await pressControl('Enregistrer');
  expect(await screen.findByText('Pompier 1')).toBeOnTheScreen();
});

test('closing a changed sheet asks first', async () => {
  const { user } = await openAdministrationPage('Compétences');
  await pressControl('Ajouter une compétence');
  await user.paste(screen.getByLabelText('Nom'), 'Sauvetage');
  await pressControl('Fermer');
  expect(await screen.findByText('Abandonner votre saisie?')).toBeOnTheScreen();
});

test('moving a rank up makes it more senior', async () => {
  const { api } = await openAdministrationPage('Grades');
  api.handle('put', '/ranks/order', () => ({ items: RANKS, nextCursor: null }));
  await pressControl('Monter Pompier');
  expect(api.listRequests('put', '/ranks/order')).toMatchObject([
    { body: { rankIds: ['rank-2', 'rank-1'] } },
  ]);
});

test('a refused deletion is explained inside the sheet as well as in a toast', async () => {
  const { api } = await openAdministrationPage('Grades');
  api.handle('delete', '/ranks/{id}', () => Promise.reject(createRefusal(409, 'rank_in_use')));
  await pressControl('Lieutenant');
  await pressControl('Supprimer');
  expect(await screen.findAllByText('Des membres ont encore ce grade')).toHaveLength(2);
});

test('the weekly limit is saved as a number', async () => {
  const { api, user } = await openAdministrationPage('Service et règles');
  api.handle('patch', '/departments/current', () => DEPARTMENT);
  await user.paste(await screen.findByLabelText('Heures maximales par semaine'), '42');
  await pressControl('Enregistrer');
  await screen.findByText('Modifications enregistrées');
  expect(api.listRequests('patch', '/departments/current')).toMatchObject([
    { body: { maxWeeklyHours: 42, weekStartDay: 0 } },
  ]);
});

test('an account switches to its other department', async () => {
  const { account, user, renderApp } = createTestDevice();
  account.memberships.push({
    member: buildMember({ id: 'member-2' }),
    department: { ...DEPARTMENT, id: 'department-2', name: 'SSI du Lac' },
  });
  await renderApp('/departments');
  await user.press(await screen.findByRole('button', { name: 'SSI du Lac' }));
  expect(await screen.findByRole('link', { name: 'Accueil' })).toBeSelected();
  expect(getMembership().department.name).toBe('SSI du Lac');
});

test('any member can open the form for a department of their own', async () => {
  await createTestDevice().renderApp('/departments/new');
  expect(await screen.findByLabelText('Nom du service')).toBeOnTheScreen();
});

test('the form is replaced by an explanation when department creation is closed', async () => {
  const { account, renderApp } = createTestDevice();
  account.canCreateDepartment = false;
  await renderApp('/departments/new');
  expect(await screen.findByText('Création désactivée')).toBeOnTheScreen();
});
