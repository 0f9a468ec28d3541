import { screen, waitFor } from '@testing-library/react-native';
import { FIRE, FIRE_TYPE, PAY_SETTINGS, TIMESHEET } from '../../../dev/fixtures/payroll';
import { pressControl } from '../../../dev/testing/pressButtons';
import { createTestDevice } from '../../../dev/testing/renderApp';

const LOCKED_TIMESHEET = {
  ...TIMESHEET,
  period: { ...TIMESHEET.period, lockedAt: '2027-01-11T09:00:00-05:00' },
};

const CURRENT_TIMESHEET = {
  ...TIMESHEET,
  period: { from: '2027-01-10', to: '2027-01-23', lockedAt: null },
};

async function openScreen(path, { role = 'admin', timesheet = TIMESHEET, activity = FIRE } = {}) {
  const { api, user, renderApp } = createTestDevice({ role });
  const { period, totals } = timesheet;
  api.seed('/activities', [activity]);
  api.seed('/activity-types', [FIRE_TYPE]);
  api.handle('post', '/activities', () => activity);
  api.handle('get', '/members/{id}/timesheet', () => timesheet);
  api.handle('post', '/me/timesheet/confirm', () => timesheet);
  api.handle('get', '/timesheets', () => ({ period, totals, items: [timesheet] }));
  api.handle('post', '/timesheets/lock', () => period);
  api.handle('get', '/timesheets/export', () => undefined);
  api.handle('get', '/pay-settings', () => PAY_SETTINGS);
  api.handle('patch', '/pay-settings', () => PAY_SETTINGS);
  await renderApp(path);
  return {
    fillField: async (label, text) => user.paste(await screen.findByLabelText(label), text),
    expectRequest: (method, route, expected) =>
      waitFor(() => expect(api.listRequests(method, route).at(-1)).toMatchObject(expected)),
  };
}

test('a member confirms the timesheet that is on screen', async () => {
  const { expectRequest } = await openScreen('/hours', { role: 'firefighter' });
  await pressControl('Confirmer mes heures');
  await expectRequest('post', '/me/timesheet/confirm', {
    body: { date: '2026-12-27', checksum: 'checksum-1' },
  });
});

test('the current timesheet leads to the previous one while it is unconfirmed', async () => {
  const { api, user, renderApp } = createTestDevice();
  api.handle('get', '/members/{id}/timesheet', ({ query }) =>
    query.date < CURRENT_TIMESHEET.period.from ? TIMESHEET : CURRENT_TIMESHEET,
  );
  await renderApp('/hours');
  await user.press(await screen.findByRole('button', { name: 'Voir' }));
  expect(await screen.findByText('Terminée')).toBeOnTheScreen();
});

test('an administrator is told that the previous period is not locked', async () => {
  const { api, renderApp } = createTestDevice({ role: 'admin' });
  api.handle('get', '/timesheets', ({ query }) => {
    const timesheet = query.date < CURRENT_TIMESHEET.period.from ? TIMESHEET : CURRENT_TIMESHEET;
    return { ...timesheet, items: [timesheet] };
  });
  await renderApp('/hours');
  expect(await screen.findByText(/reste à verrouiller/)).toBeOnTheScreen();
});

test('the previous period is the one that ends the day before', async () => {
  const { expectRequest } = await openScreen('/members/member-1/timesheet');
  await pressControl('Période précédente');
  await expectRequest('get', '/members/{id}/timesheet', { query: { date: '2026-12-26' } });
});

test('an administrator locks a period that has ended', async () => {
  const { expectRequest } = await openScreen('/hours');
  await pressControl('Verrouiller la période');
  await pressControl('Verrouiller');
  await expectRequest('post', '/timesheets/lock', { body: { date: '2026-12-27' } });
});

test('an administrator exports a locked period', async () => {
  const { expectRequest } = await openScreen('/hours', {
    timesheet: LOCKED_TIMESHEET,
  });
  await pressControl('Exporter');
  await pressControl(/CSV/);
  await expectRequest('get', '/timesheets/export', {
    query: { date: '2026-12-27', format: 'csv' },
  });
});

test('the overview names a member who has no employee number', async () => {
  await openScreen('/hours', { timesheet: { ...TIMESHEET, employeeNumber: null } });
  expect(await screen.findByText('Léa Tremblay n’a pas de matricule')).toBeOnTheScreen();
});

test('the overview asks for no employee number for an anonymized member', async () => {
  await openScreen('/hours', {
    timesheet: { ...TIMESHEET, employeeNumber: null, anonymized: true },
  });
  await screen.findByText('Total des heures');
  expect(screen.queryByText(/pas de matricule/)).toBeNull();
});

test('an incident that passes midnight ends the next day', async () => {
  const { fillField, expectRequest } = await openScreen('/hours?tab=activities', {
    role: 'officer',
  });
  await pressControl('Ajouter une activité');
  await pressControl('Type, Choisir');
  await pressControl(/Incendie/, 'radio');
  await fillField('Date', '2027-01-10');
  await fillField('Début', '23:15');
  await fillField('Fin', '01:00');
  await pressControl(/Léa Tremblay/, 'checkbox');
  await pressControl(/Enregistrer/);
  await expectRequest('post', '/activities', {
    body: {
      typeId: FIRE_TYPE.id,
      start: '2027-01-10T23:15',
      end: '2027-01-11T01:00',
      memberIds: ['member-1'],
    },
  });
});

test("an officer edits only the attendees of another station's activity", async () => {
  const activity = { ...FIRE, stationId: 'station-2' };
  await openScreen('/activities/activity-1', {
    role: 'officer',
    activity,
  });
  await pressControl('Modifier les présences');
  expect(await screen.findByRole('checkbox', { name: /Léa Tremblay/ })).toBeChecked();
  expect(screen.queryByLabelText('Début')).toBeNull();
});

test('an activity of a locked period cannot be edited', async () => {
  await openScreen('/activities/activity-1', { activity: { ...FIRE, isLocked: true } });
  expect(await screen.findByText(/période de paie est verrouillée/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Modifier/ })).toBeNull();
});

test("an activity's form warns that its period is locked", async () => {
  await openScreen('/activities/activity-1/edit', { activity: { ...FIRE, isLocked: true } });
  expect(await screen.findByText(/période de paie est verrouillée/)).toBeOnTheScreen();
});

test('a minimum typed in hours is saved in minutes', async () => {
  const { fillField, expectRequest } = await openScreen('/administration/pay');
  await pressControl(/Incendie/);
  await fillField('Minimum payé (heures)', '2,5');
  await pressControl('Enregistrer');
  await expectRequest('patch', '/activity-types/{id}', { body: { minimumMinutes: 150 } });
});

test('an administrator changes the pay frequency', async () => {
  const { expectRequest } = await openScreen('/administration/pay');
  await pressControl(/Aux deux semaines/);
  await pressControl('Chaque mois', 'checkbox');
  await pressControl('Enregistrer');
  await expectRequest('patch', '/pay-settings', { body: { frequency: 'monthly' } });
});
