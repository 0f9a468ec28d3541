import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../../dev/fakes/recordStore';
import { buildAvailability } from '../../../dev/fixtures/availability';
import { PENDING_LEAVE } from '../../../dev/fixtures/leaves';
import { buildMember } from '../../../dev/fixtures/personnel';
import { buildStaffedShift, DAY_TEMPLATE } from '../../../dev/fixtures/shifts';
import { setIsOnline } from '../../../dev/testing/connection';
import { pressControl } from '../../../dev/testing/pressButtons';
import { createTestDevice } from '../../../dev/testing/renderApp';

const NIGHT_TEMPLATE = {
  ...DAY_TEMPLATE,
  id: 'template-2',
  name: 'Nuit',
  startTime: '18:00',
  endTime: '06:00',
};
const FRIDAY_NIGHT = /^Vendredi 15 janvier, de 18\sh à 6\sh ·/;
const WEEKLY_FRIDAY_NIGHT = buildAvailability({
  id: 'weekly-1',
  start: '2027-01-01T18:00:00-05:00',
  end: '2027-01-02T06:00:00-05:00',
  weeklyRepeat: true,
});

async function openAvailability(
  entries = [],
  { path = '/availability', leaves = [], member = {} } = {},
) {
  const device = createTestDevice({ member });
  const { api } = device;
  api.seed('/shift-templates', [DAY_TEMPLATE, NIGHT_TEMPLATE]);
  api.seed('/shifts', [buildStaffedShift()]);
  api.seed('/availability', entries);
  api.seed('/leaves', leaves);
  await device.renderApp(path);
  return {
    ...device,
    listSavedBodies: () => api.listRequests('put', '/availability/{id}').map(({ body }) => body),
  };
}

async function readCellStatus(label = FRIDAY_NIGHT) {
  const { props } = await screen.findByLabelText(label);
  return props.accessibilityLabel.split(' · ').slice(1).join(' · ');
}

test('taps cycle a block through available, unavailable and no entry', async () => {
  await openAvailability();

  for (const expected of ['Disponible', 'Non disponible', 'Non indiqué']) {
    await pressControl(FRIDAY_NIGHT);
    expect(await readCellStatus()).toBe(expected);
  }
});

test('a tap without a network shows at once, labelled as pending', async () => {
  const device = await openAvailability();
  await screen.findByLabelText(FRIDAY_NIGHT);
  await setIsOnline(device, false);
  await pressControl(FRIDAY_NIGHT);

  expect(await readCellStatus()).toBe('Disponible · À envoyer');
  expect(screen.getByRole('button', { name: '1 en attente' })).toBeOnTheScreen();
});

test('a refused tap is rolled back', async () => {
  const { api } = await openAvailability();
  api.handle('put', '/availability/{id}', () =>
    Promise.reject(createRefusal(403, 'not_permitted')),
  );
  await pressControl(FRIDAY_NIGHT);

  expect(await readCellStatus()).toBe('Non indiqué');
  expect(screen.getByText(/Action non autorisée/)).toBeOnTheScreen();
});

test('a block shows the member’s own shift', async () => {
  await openAvailability();

  expect(await screen.findByText('Mon quart')).toBeOnTheScreen();
});

test.each([
  ['approved', 'En congé'],
  ['pending', 'Disponible'],
])('a block during a leave that is %s reads "%s"', async (status, expected) => {
  await openAvailability([buildAvailability()], { leaves: [{ ...PENDING_LEAVE, status }] });
  await screen.findByText('Mon quart');

  expect(await readCellStatus()).toBe(expected);
});

test('a tap on a block during a leave opens the leave', async () => {
  await openAvailability([], {
    leaves: [{ ...PENDING_LEAVE, status: 'approved' }],
  });
  await pressControl(/^Vendredi 15 janvier, de 18.*En congé/);

  expect(await screen.findByText(PENDING_LEAVE.reason)).toBeOnTheScreen();
});

test('one tap makes a full-time member unavailable', async () => {
  await openAvailability([], { member: { employment: 'full_time' } });
  await pressControl(FRIDAY_NIGHT);

  expect(await readCellStatus()).toBe('Non disponible');
});

test('a tap on a weekly block makes an exception, and a second tap removes it', async () => {
  await openAvailability([WEEKLY_FRIDAY_NIGHT]);

  for (const expected of ['Non disponible', 'Disponible · chaque semaine']) {
    await pressControl(FRIDAY_NIGHT);
    expect(await readCellStatus()).toBe(expected);
  }
});

test('a weekly repeat stops after its end date', async () => {
  await openAvailability([{ ...WEEKLY_FRIDAY_NIGHT, repeatUntil: '2027-01-14' }]);

  expect(await readCellStatus()).toBe('Non indiqué');
});

test('a block that a custom range only partly covers says so', async () => {
  await openAvailability([buildAvailability({ end: '2027-01-15T22:00:00-05:00' })]);

  expect(await readCellStatus()).toBe('En partie');
});

test('a tap on a block inside a vacation opens the vacation', async () => {
  const vacation = buildAvailability({ end: '2027-01-25T00:00:00-05:00', available: false });
  await openAvailability([vacation]);
  await pressControl(FRIDAY_NIGHT);

  expect(screen.getByLabelText('Date de fin')).toHaveDisplayValue('2027-01-25');
});

test('a custom range whose end time is earlier ends on the next day', async () => {
  const { user, listSavedBodies } = await openAvailability();
  await pressControl(/Autre plage horaire/);
  await user.paste(screen.getByLabelText('Début'), '22:30');
  await user.paste(screen.getByLabelText('Fin'), '02:00');
  await pressControl('Enregistrer');

  expect(listSavedBodies()).toMatchObject([{ start: '2027-01-12T22:30', end: '2027-01-13T02:00' }]);
});

test('a custom range that ends before it starts shows an error', async () => {
  const { user } = await openAvailability();
  await pressControl(/Autre plage horaire/);
  await user.paste(screen.getByLabelText('Date de fin'), '2027-01-10');
  await pressControl('Enregistrer');

  expect(screen.getByText('La fin doit venir après le début')).toBeOnTheScreen();
});

test('filling the week marks every block that has not ended', async () => {
  const { listSavedBodies } = await openAvailability();
  await pressControl(/Remplir la semaine/);
  await pressControl('Disponible toute la semaine');

  expect(listSavedBodies()).toHaveLength(10);
  expect(listSavedBodies()[0]).toMatchObject({ start: '2027-01-12T06:00', available: true });
});

test('undo restores the week as it was before it was filled', async () => {
  await openAvailability([buildAvailability()]);
  await pressControl(/Remplir la semaine/);
  await pressControl('Non disponible toute la semaine');
  await pressControl('Annuler');

  expect(await readCellStatus()).toBe('Disponible');
  expect(screen.queryByText('Non')).toBeNull();
});

test('copying the previous week repeats its blocks', async () => {
  await openAvailability([buildAvailability()]);
  await pressControl('Semaine suivante');
  await pressControl(/Remplir la semaine/);
  await pressControl('Copier la semaine précédente');

  expect(await readCellStatus(/^Vendredi 22 janvier, de 18/)).toBe('Disponible');
});

test('a repeat on two weekdays is listed as one', async () => {
  await openAvailability([], { path: '/availability/weekly' });
  await pressControl('Ajouter une première répétition');
  await pressControl('Lundi', 'checkbox');
  await pressControl('Mardi', 'checkbox');
  await pressControl('Enregistrer');

  expect(screen.getByText('Lundi et mardi, de 18 h à 6 h')).toBeOnTheScreen();
});

test('changing the weekday of a repeat removes the previous one', async () => {
  await openAvailability([WEEKLY_FRIDAY_NIGHT], { path: '/availability/weekly' });
  await pressControl(/Vendredi, de 18/);
  await pressControl('Vendredi', 'checkbox');
  await pressControl('Samedi', 'checkbox');
  await pressControl('Enregistrer');

  expect(screen.getByText('Samedi, de 18 h à 6 h')).toBeOnTheScreen();
  expect(screen.queryByText(/Vendredi/)).toBeNull();
});

describe('the team grid', () => {
  const FRIDAY = { start: '2027-01-15T00:00:00-05:00', end: '2027-01-16T00:00:00-05:00' };

  async function openGrid(...rows) {
    const { api, renderApp } = createTestDevice({ role: 'officer' });
    const emptyRow = {
      member: buildMember(),
      available: [],
      unavailable: [],
      leaves: [],
      assigned: [],
    };
    api.seed(
      '/availability/grid',
      rows.map(row => ({ ...emptyRow, ...row })),
    );
    await renderApp('/availability/team');
  }

  test('counts only a full-time member as available without an entry', async () => {
    await openGrid({}, { member: buildMember({ id: 'member-2', employment: 'full_time' }) });

    expect(await screen.findAllByLabelText(/· 1 disponible$/)).toHaveLength(7);
  });

  test('shows an available member who has an assignment as on duty', async () => {
    await openGrid({ available: [FRIDAY], assigned: [FRIDAY] });

    expect(await screen.findByLabelText(/Vendredi 15 janvier.*En service$/)).toBeOnTheScreen();
  });

  test('distinguishes leave from unavailability', async () => {
    await openGrid({ unavailable: [FRIDAY], leaves: [FRIDAY] });

    expect(await screen.findByLabelText(/Vendredi 15 janvier.*En congé$/)).toBeOnTheScreen();
  });
});

test('a firefighter cannot open the team grid', async () => {
  await createTestDevice().renderApp('/availability/team');

  expect(await screen.findByText('Accès non autorisé')).toBeOnTheScreen();
});
