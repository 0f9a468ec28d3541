import { screen, waitFor } from '@testing-library/react-native';
import { ROLE_CHANGE_EVENT } from '../../../dev/fixtures/payroll';
import { buildMember } from '../../../dev/fixtures/personnel';
import { MONTH_HOURS } from '../../../dev/fixtures/shifts';
import { pressControl } from '../../../dev/testing/pressButtons';
import { createTestDevice } from '../../../dev/testing/renderApp';

let device, api;

beforeEach(() => {
  device = createTestDevice({ role: 'admin' });
  api = device.api;
});

describe('the audit log', () => {
  const getLastQuery = () => api.listRequests('get', '/audit-events').at(-1).query;

  beforeEach(async () => {
    api.seed('/audit-events', [ROLE_CHANGE_EVENT]);
    await device.renderApp('/administration/audit-log');
  });

  test('shows the old and new values of an event', async () => {
    await pressControl(/a modifié le profil/);
    expect(await screen.findByText('Pompier → Officier')).toBeOnTheScreen();
  });

  test('filters by member', async () => {
    await pressControl('Membre');
    await pressControl('Léa Tremblay', 'radio');
    await waitFor(() => expect(getLastQuery().memberId).toBe('member-1'));
  });

  test("lists a record's whole history, whatever the period", async () => {
    await pressControl(/a modifié le profil/);
    await pressControl('Voir l’historique de cette fiche');
    await waitFor(() =>
      expect(getLastQuery()).toEqual({
        recordType: 'members',
        recordId: 'member-2',
        language: 'fr',
      }),
    );
  });
});

test.each([
  ['/administration', /Exporter toutes les données/, '/department/export'],
  ['/settings', /Exporter mes données/, '/me/export'],
])('%s offers an archive to share', async (path, rowName, route) => {
  api.handle('get', route, () => undefined);
  await device.renderApp(path);
  await pressControl(rowName);
  await pressControl('Partager');
  expect(device.platform.sharedFiles).toMatchObject([{ contentType: 'application/zip' }]);
});

test('an administrator anonymizes a former member after a confirmation', async () => {
  const formerMember = buildMember({ id: 'member-2', displayName: 'Marc Gagnon', active: false });
  api.seed('/members', [formerMember]);
  api.handle('get', '/members/{id}/hours', () => ({
    week: MONTH_HOURS,
    month: MONTH_HOURS,
    year: MONTH_HOURS,
    trainingHours: { month: 0, year: 3 },
  }));
  api.handle('post', '/members/{id}/anonymize', () => {
    api.handle('get', '/members/{id}', () => ({ ...formerMember, anonymized: true }));
  });
  await device.renderApp('/members/member-2');
  await pressControl('Autres actions');
  await pressControl('Anonymiser');
  await pressControl('Anonymiser définitivement');
  expect(await screen.findByText(/Ce profil est anonymisé/)).toBeOnTheScreen();
});
