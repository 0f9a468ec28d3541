import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildDashboard } from '../../../dev/fixtures/dashboard';
import { buildMember } from '../../../dev/fixtures/personnel';
import {
  COURSE,
  EXPIRING_CERTIFICATION,
  NON_COMPLIANT_ROW,
  TRAINING_RECORD,
  TRAINING_SESSION,
} from '../../../dev/fixtures/training';
import { pressControl } from '../../../dev/testing/pressButtons';
import { createTestDevice } from '../../../dev/testing/renderApp';

const CERTIFICATION_PATH = `/certifications/${EXPIRING_CERTIFICATION.id}`;
const SESSION_PATH = `/training/sessions/${TRAINING_SESSION.id}`;

function createTrainingDevice(role, options = {}) {
  const device = createTestDevice({ role, ...options });
  const { api } = device;
  api.seed('/courses', [COURSE]);
  api.seed('/training-sessions', [TRAINING_SESSION]);
  api.seed('/certifications', [EXPIRING_CERTIFICATION]);
  api.seed('/training-matrix', [NON_COMPLIANT_ROW]);
  api.seed('/members', [
    device.member,
    buildMember({ id: 'member-2', displayName: 'Noah Bouchard' }),
    buildMember({ id: 'member-3', displayName: 'Jade Poulin', stationIds: ['station-2'] }),
  ]);
  // The profile's hours section stays in its loading state.
  api.handle('get', '/members/{id}/hours', () => new Promise(() => {}));
  api.handle('get', '/training-compliance', () => ({
    memberCount: 4,
    compliantCount: 3,
    mandatoryCourseCount: 1,
    complianceRate: 0.75,
  }));

  return {
    ...device,
    expectRequestBody: (method, path, body) =>
      waitFor(() => expect(api.listRequests(method, path)).toMatchObject([{ body }])),
  };
}

test.each([
  ['firefighter', '/training'],
  ['officer', '/members/member-1/training'],
  ['admin', '/members/member-1'],
])('the %s sees the 30-day alert at %s', async (role, path) => {
  await createTrainingDevice(role).renderApp(path);
  expect(
    await screen.findByText('Premier répondant : à renouveler d’ici 30 jours'),
  ).toBeOnTheScreen();
});

test("an expiring certification opens from the administrator's dashboard", async () => {
  const { api, renderApp } = createTrainingDevice('admin');
  const expiringCertifications = { totalCount: 1, items: [EXPIRING_CERTIFICATION] };
  api.handle('get', '/dashboard', () => buildDashboard({ data: { expiringCertifications } }));
  await renderApp('/');
  await pressControl('29 jours');
  expect(await screen.findByRole('button', { name: 'Renouveler' })).toBeOnTheScreen();
});

test('the renewal list shows the days remaining', async () => {
  await createTrainingDevice('officer').renderApp('/training?tab=renewals');
  expect(await screen.findByText('29 jours')).toBeOnTheScreen();
});

test('the matrix names the missing course on a phone', async () => {
  await createTrainingDevice('officer').renderApp('/training');
  expect(await screen.findByText(/Manquante\s: Premiers soins/)).toBeOnTheScreen();
});

test('a missing cell of the grid opens a sheet with that member selected', async () => {
  const { renderApp } = createTrainingDevice('officer', { width: 1280 });
  await renderApp('/training');
  const layout = { width: 1000, height: 600 };
  fireEvent(await screen.findByLabelText('Rechercher'), 'layout', { nativeEvent: { layout } });
  await pressControl('Léa Tremblay · Premiers soins · Manquante');
  expect(await screen.findByRole('checkbox', { name: /Léa Tremblay/ })).toBeChecked();
});

describe('attendance', () => {
  async function recordEveryone() {
    await pressControl('Tout cocher');
    await pressControl('Enregistrer 2 présences');
  }

  test("is sent for the officer's members, with the session's duration", async () => {
    const device = createTrainingDevice('officer');
    await device.renderApp(SESSION_PATH);
    await pressControl('Saisir les présences');
    await recordEveryone();
    await device.expectRequestBody('put', '/attendance-sheets/{id}', {
      memberIds: ['member-1', 'member-2'],
      hours: 2.5,
    });
  });

  test("goes to a session's own sheet when that session is chosen", async () => {
    const device = createTrainingDevice('officer');
    await device.renderApp('/training');
    await pressControl('Saisir les présences');
    await pressControl(/19\sh/);
    await screen.findByDisplayValue('2,5');
    await recordEveryone();
    await waitFor(() =>
      expect(device.api.listRequests('put', '/attendance-sheets/{id}')).toMatchObject([
        { path: { id: TRAINING_SESSION.id } },
      ]),
    );
  });

  test('is shown as pending while the server is unreachable', async () => {
    const device = createTrainingDevice('officer');
    await device.renderApp('/training');
    await pressControl('Saisir les présences');
    await pressControl('Cours, Choisir');
    device.api.isReachable = false;
    await pressControl(/Premiers soins/, 'radio');
    fireEvent.changeText(screen.getByLabelText('Heures de formation'), '3');
    await recordEveryone();
    expect(await screen.findByText('1 feuille de présence en attente d’envoi')).toBeOnTheScreen();
  });

  test('reports a member who is unticked as absent', async () => {
    const { api, renderApp, expectRequestBody } = createTrainingDevice('officer');
    api.seed('/training-sessions', [{ ...TRAINING_SESSION, records: [TRAINING_RECORD] }]);
    await renderApp(SESSION_PATH);
    await pressControl('Modifier les présences');
    await pressControl(/Léa Tremblay/, 'checkbox');
    await pressControl('Enregistrer');
    await expectRequestBody('put', '/attendance-sheets/{id}', {
      memberIds: [],
      absentMemberIds: ['member-1'],
    });
  });
});

describe('course form', () => {
  test('takes the validity of a suggestion', async () => {
    const { api, renderApp, expectRequestBody } = createTrainingDevice('admin');
    api.seed('/courses', []);
    await renderApp('/training');
    await pressControl('Ajouter un premier cours');
    await pressControl('Essai d’ajustement du masque', 'checkbox');
    await pressControl('Enregistrer');
    await expectRequestBody('post', '/courses', { validityMonths: 24 });
  });

  test('warns that a new validity changes expiry dates', async () => {
    const { renderApp, user } = createTrainingDevice('admin');
    await renderApp(`/training/courses/${COURSE.id}/edit`);
    await user.paste(await screen.findByLabelText('Validité en mois'), '12');
    expect(await screen.findByText(/dates d’expiration déjà calculées/)).toBeOnTheScreen();
  });
});

describe('session form', () => {
  test('requires a course', async () => {
    const { renderApp } = createTrainingDevice('officer');
    await renderApp('/training/sessions/new');
    await pressControl('Enregistrer');
    expect(await screen.findByText('Ce champ est requis.')).toBeOnTheScreen();
  });

  test('offers a retry when the courses fail to load', async () => {
    const { api, user, renderApp } = createTrainingDevice('officer');
    api.isReachable = false;
    await renderApp('/training/sessions/new');
    const retryButton = await screen.findByRole('button', { name: 'Réessayer' });
    api.isReachable = true;
    await user.press(retryButton);
    expect(await screen.findByRole('button', { name: 'Cours, Choisir' })).toBeOnTheScreen();
  });

  test('puts an end time before the start time on the next day', async () => {
    const { renderApp, user, expectRequestBody } = createTrainingDevice('officer');
    await renderApp(`${SESSION_PATH}/edit`);
    await user.paste(await screen.findByLabelText('Fin'), '00:30');
    await pressControl('Enregistrer');
    await expectRequestBody('patch', '/training-sessions/{id}', {
      start: '2027-01-12T19:00',
      end: '2027-01-13T00:30',
    });
  });
});

describe('certification form', () => {
  test('renews under the same name, from today', async () => {
    const { api, renderApp, expectRequestBody } = createTrainingDevice('officer');
    api.handle('post', '/certifications', () => EXPIRING_CERTIFICATION);
    await renderApp(CERTIFICATION_PATH);
    await pressControl('Renouveler');
    await pressControl('Enregistrer');
    await expectRequestBody('post', '/certifications', {
      name: 'Premier répondant',
      issuedOn: '2027-01-12',
    });
  });

  test('marks an expiry date before the issue date', async () => {
    const { renderApp, user } = createTrainingDevice('officer');
    await renderApp(`${CERTIFICATION_PATH}/edit`);
    await user.paste(await screen.findByLabelText('Date d’expiration'), '2020-01-01');
    await pressControl('Enregistrer');
    expect(
      await screen.findByText('L’expiration ne peut pas précéder la délivrance'),
    ).toBeOnTheScreen();
  });
});
