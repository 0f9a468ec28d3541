import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../../dev/fakes/recordStore';
import {
  buildShift,
  buildStaffedShift,
  DAY_TEMPLATE,
  MONTH_HOURS,
} from '../../../dev/fixtures/shifts';
import { pressButtons, pressControl } from '../../../dev/testing/pressButtons';
import { createTestDevice } from '../../../dev/testing/renderApp';

const CANDIDATES = {
  eligible: [{ memberId: 'member-2', displayName: 'Noah Bouchard', position: 1, recentHours: 24 }],
  excluded: [
    { memberId: 'member-3', displayName: 'Sofia Roy', reasons: ['overlap'] },
    { memberId: 'member-4', displayName: 'Émile Côté', reasons: ['unavailable'] },
  ],
};

async function openScreen(path, shift = buildShift(), member = {}) {
  const { api, user, renderApp } = createTestDevice({ role: 'officer', member });
  api.seed('/shifts', [shift]);
  api.seed('/shift-templates', [DAY_TEMPLATE]);
  api.handle('get', '/shifts/{id}/replacements', () => ({ requests: [], vacancies: [] }));
  api.handle('get', '/slots/{id}/candidates', () => CANDIDATES);
  api.handle('post', '/assignments', () => ({ displayName: 'Noah Bouchard', warnings: [] }));
  api.handle('patch', '/assignments/{id}', () => shift.assignments[0]);
  await renderApp(path);
  return {
    api,
    fillField: async (label, text) => user.paste(await screen.findByLabelText(label), text),
    listBodies: (method, route) => api.listRequests(method, route).map(({ body }) => body),
  };
}

describe('assigning', () => {
  test('one tap assigns an eligible member to the first vacant slot', async () => {
    const { listBodies } = await openScreen('/shifts/shift-1');

    await pressButtons('Affecter Noah Bouchard');

    expect(listBodies('post', '/assignments')).toEqual([
      { shiftId: 'shift-1', slotId: 'slot-1', memberId: 'member-2' },
    ]);
  });

  test('an ineligible member is assigned only after a warning', async () => {
    const { listBodies } = await openScreen('/shifts/shift-1');

    await pressButtons('2 membres non admissibles', 'Affecter Émile Côté');
    expect(listBodies('post', '/assignments')).toEqual([]);

    await pressButtons('Affecter quand même');
    expect(listBodies('post', '/assignments')).toMatchObject([{ memberId: 'member-4' }]);
  });

  test('an overlap is shown as an error', async () => {
    const { api } = await openScreen('/shifts/shift-1');
    api.handle('post', '/assignments', () =>
      Promise.reject(createRefusal(409, 'assignment_overlap')),
    );

    await pressButtons('2 membres non admissibles', 'Affecter Sofia Roy');

    expect(await screen.findByText(/chevauche celui-ci/)).toBeOnTheScreen();
  });

  test("another station's officer sees the vacancies without any action", async () => {
    await openScreen('/shifts/shift-1', buildShift(), { stationIds: ['station-2'] });

    expect(await screen.findAllByText('Poste à combler')).toHaveLength(4);
    expect(screen.queryAllByRole('button', { name: /Affecter|Autres actions/ })).toEqual([]);
  });
});

describe('editing', () => {
  test('a custom shift whose end time is earlier than its start ends the next day', async () => {
    const { api, fillField, listBodies } = await openScreen('/shifts/new');
    api.handle('post', '/shifts', () => buildShift());

    await fillField('Début', '19:00');
    await fillField('Fin', '07:00');
    await pressButtons('Ajouter le quart');

    expect(listBodies('post', '/shifts')).toMatchObject([
      { start: '2027-01-12T19:00', end: '2027-01-13T07:00' },
    ]);
  });

  test('on-call duty with an end date is created as a block', async () => {
    const { api, fillField, listBodies } = await openScreen('/shifts/new?date=2027-02-05');
    api.handle('post', '/on-call-blocks', () => buildShift());

    await pressControl('Garde externe', 'checkbox');
    await fillField('Date de fin', '2027-02-08');
    await pressButtons('Ajouter le quart');

    expect(listBodies('post', '/on-call-blocks')).toMatchObject([
      { start: '2027-02-05T06:00', end: '2027-02-08T18:00' },
    ]);
  });

  test('an edit carries the version that it is based on', async () => {
    const { listBodies } = await openScreen('/shifts/shift-1/edit');

    await pressButtons(/Retirer un poste/, 'Enregistrer');

    expect(listBodies('patch', '/shifts/{id}')).toMatchObject([
      { version: 1, requiredSkills: [{ skill: null, count: 3 }] },
    ]);
  });

  test('a shift can be moved without dragging', async () => {
    const { fillField, listBodies } = await openScreen('/shifts/shift-1');

    await pressButtons('Autres actions', 'Déplacer le quart');
    await fillField('Nouvelle date', '2027-01-14');
    await pressButtons('Déplacer');

    expect(listBodies('patch', '/shifts/{id}')).toEqual([{ date: '2027-01-14', version: 1 }]);
  });

  test('a shift is cancelled after a confirmation', async () => {
    await openScreen('/shifts/shift-1');

    await pressButtons('Autres actions', 'Annuler le quart', 'Annuler le quart');

    expect(await screen.findByText('Ce quart est annulé')).toBeOnTheScreen();
  });

  test('publishing a draft confirms it', async () => {
    await openScreen('/shifts/shift-1', buildShift({ status: 'planned' }));

    await pressButtons('Publier le quart');

    expect(await screen.findByText('Confirmé')).toBeOnTheScreen();
  });
});

describe('correcting hours', () => {
  async function enterHours() {
    const shift = buildStaffedShift({ status: 'worked', hoursWorked: 12 }, { status: 'completed' });
    const page = await openScreen('/shifts/shift-1', shift);
    await pressButtons(/Léa Tremblay/, 'Corriger les heures');
    await page.fillField('Heures travaillées', '9,5');
    return page;
  }

  test('a reason is required', async () => {
    await enterHours();

    await pressButtons('Enregistrer');

    expect(await screen.findByText('Ce champ est requis.')).toBeOnTheScreen();
  });

  test('a decimal comma is accepted', async () => {
    const { fillField, listBodies } = await enterHours();

    await fillField('Motif', 'Départ hâtif');
    await pressButtons('Enregistrer');

    expect(listBodies('patch', '/assignments/{id}')).toEqual([
      { hoursWorked: 9.5, overrideReason: 'Départ hâtif' },
    ]);
  });
});

describe('templates', () => {
  test('equal start and end times make a 24-hour template', async () => {
    const { fillField, listBodies } = await openScreen('/shift-templates');

    await pressButtons(/4 postes/);
    await fillField('Fin', '06:00');
    await pressButtons('Enregistrer');

    expect(listBodies('patch', '/shift-templates/{id}')).toMatchObject([{ durationHours: 24 }]);
  });

  test('deleting the last template shows the first-use state', async () => {
    await openScreen('/shift-templates');

    await pressButtons('Supprimer le modèle Jour', 'Supprimer');

    expect(await screen.findByText('Aucun modèle de quart')).toBeOnTheScreen();
  });
});

test("a member's profile shows their attendance rate", async () => {
  const { api, renderApp } = createTestDevice();
  api.handle('get', '/members/{id}/hours', () => ({
    week: MONTH_HOURS,
    month: MONTH_HOURS,
    year: MONTH_HOURS,
    trainingHours: { month: 0, year: 3 },
  }));

  await renderApp('/members/member-1');

  expect(await screen.findByText(/^80\s%$/)).toBeOnTheScreen();
});
