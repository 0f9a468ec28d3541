import { screen } from '@testing-library/react-native';
import { DAY_TEMPLATE } from '../../../dev/fixtures/shifts';
import { pressControl } from '../../../dev/testing/pressButtons';
import { createTestDevice } from '../../../dev/testing/renderApp';

const TEAM = { id: 'team-1', stationId: 'station-1', name: 'Équipe A', memberIds: ['member-1'] };
const CUSTOM_CYCLE = {
  pattern: 'custom',
  anchorDate: '2027-02-06',
  cycleDays: 14,
  templates: [{ templateId: DAY_TEMPLATE.id, dayIndexes: [0] }],
  teams: [{ teamId: TEAM.id, offsetDays: 0 }],
};

async function openScreen(path, role = 'officer') {
  const { api, user, renderApp } = createTestDevice({ role });
  api.seed('/shift-templates', [DAY_TEMPLATE]);
  api.seed('/teams', [TEAM]);
  api.seed('/rotations', [{ ...CUSTOM_CYCLE, id: 'rotation-1', stationId: 'station-1' }]);
  await renderApp(path);

  const listBodies = (method, route) => api.listRequests(method, route).map(({ body }) => body);
  return { api, user, listBodies };
}

test('a new team is listed with its members', async () => {
  const { user } = await openScreen('/rotations');

  await pressControl('Équipes', 'tab');
  await pressControl('Ajouter une équipe');
  await user.type(screen.getByLabelText('Nom'), 'Équipe B');
  await pressControl(/Léa Tremblay/, 'checkbox');
  await pressControl('Créer l’équipe');

  expect(await screen.findByText('Équipe B')).toBeOnTheScreen();
  expect(screen.getAllByText('L. Tremblay')).toHaveLength(2);
});

test('the 24-hour preset asks for four teams', async () => {
  await openScreen('/rotations/new');

  await pressControl(/^24/, 'radio');
  await pressControl(/Équipe A/, 'checkbox');
  await pressControl('Enregistrer');

  expect(screen.getByText('Faites exactement 4 choix.')).toBeOnTheScreen();
});

test('a day added to a custom cycle is saved', async () => {
  const { listBodies } = await openScreen('/rotations/rotation-1');

  await pressControl('2', 'checkbox');
  await pressControl('Enregistrer');

  expect(listBodies('put', '/rotations/{id}')).toEqual([
    { ...CUSTOM_CYCLE, templates: [{ templateId: DAY_TEMPLATE.id, dayIndexes: [0, 1] }] },
  ]);
});

test("a team added from a rotation's form joins the rotation", async () => {
  const { user } = await openScreen('/rotations/rotation-1');

  await pressControl('Ajouter une équipe');
  await user.type(screen.getByLabelText('Nom'), 'Équipe B');
  await pressControl('Créer l’équipe');

  expect(await screen.findByRole('checkbox', { name: /2\. Équipe B/ })).toBeChecked();
});

test("choosing another station deselects the previous station's templates", async () => {
  const { listBodies } = await openScreen('/rotations/new', 'admin');

  await pressControl(/^Jour/, 'checkbox');
  await pressControl('Caserne, Caserne 1');
  await pressControl('Caserne 2', 'radio');
  await pressControl('Enregistrer');

  expect(listBodies('post', '/rotations')).toEqual([]);
});

test("a template added from a rotation's form is selected", async () => {
  const { api, user } = await openScreen('/rotations/new');
  await screen.findByText('Jour');
  await pressControl('Ajouter un modèle');
  await user.type(await screen.findByLabelText('Nom'), 'Soir');
  api.seed('/shift-templates', [DAY_TEMPLATE, { ...DAY_TEMPLATE, id: 'template-2', name: 'Soir' }]);
  api.handle('post', '/shift-templates', () => ({ id: 'template-2' }));

  await pressControl('Créer le modèle');

  expect(await screen.findByRole('checkbox', { name: /^Soir/, checked: true })).toBeOnTheScreen();
});

test.each([
  [[1, 2, 3, 4, 5], 'Du lundi au vendredi'],
  [[1, 3, 5], 'lun., mer., ven.'],
])('a weekly rotation on days %j is listed as "%s"', async (dayIndexes, expected) => {
  const { api, renderApp } = createTestDevice({ role: 'officer' });
  api.seed('/shift-templates', [DAY_TEMPLATE]);
  api.seed('/teams', []);
  api.seed('/rotations', [
    {
      id: 'rotation-1',
      stationId: 'station-1',
      pattern: 'weekly',
      anchorDate: '2027-01-03',
      cycleDays: 7,
      templates: [{ templateId: DAY_TEMPLATE.id, dayIndexes }],
      teams: [],
    },
  ]);

  await renderApp('/rotations');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
