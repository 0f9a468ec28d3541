import { screen, waitFor } from '@testing-library/react-native';
import { HOURS_REPORT } from '../../../dev/fixtures/reports';
import { pressControl } from '../../../dev/testing/pressButtons';
import { createTestDevice } from '../../../dev/testing/renderApp';

async function openHoursReport({ report = HOURS_REPORT, ...options } = {}) {
  const device = createTestDevice({ role: 'admin', ...options });
  const { api } = device;
  api.handle('get', '/reports/{kind}', () => report);
  await device.renderApp('/reports?kind=hours');
  await screen.findByText('Total des heures');
  return {
    ...device,
    expectLastRequest: expected =>
      waitFor(() =>
        expect(api.listRequests('get', '/reports/{kind}').at(-1)).toMatchObject(expected),
      ),
  };
}

test('the preview shows the total in French notation', async () => {
  await openHoursReport();
  expect(screen.getByLabelText('Total des heures')).toHaveTextContent(/1\s419,5\sh/);
});

test('the chart states its values as text', async () => {
  await openHoursReport();
  expect(screen.getByText('619,5 h')).toBeOnTheScreen();
});

test('a column header sorts names regardless of accents', async () => {
  await openHoursReport({ width: 1280 });
  await pressControl('Trier par Membre');
  expect(screen.getAllByText(/Émile Côté|Sofia Roy/).map(text => text.props.children)).toEqual([
    'Émile Côté',
    'Sofia Roy',
  ]);
});

test('a preset requests its dates', async () => {
  const { expectLastRequest } = await openHoursReport();
  await pressControl('1er au 12 janvier 2027');
  await pressControl(/Le mois dernier/, 'checkbox');
  await expectLastRequest({ query: { from: '2026-12-01', to: '2026-12-31' } });
});

test('a custom period cannot end before it starts', async () => {
  const { user } = await openHoursReport();
  await pressControl('1er au 12 janvier 2027');
  await user.paste(await screen.findByLabelText('Au'), '2026-12-31');
  await pressControl('Appliquer');
  expect(await screen.findByText('La fin ne peut pas précéder le début.')).toBeOnTheScreen();
});

test("a row opens that member's assignments", async () => {
  const { expectLastRequest } = await openHoursReport();
  await pressControl(/Sofia Roy/);
  await expectLastRequest({ query: { memberId: 'member-2' } });
});

test.each([
  ['Exporter en PDF', 'pdf'],
  ['Exporter vers Excel', 'xlsx'],
])('"%s" requests the previewed period as %s', async (label, format) => {
  const { expectLastRequest } = await openHoursReport();
  await pressControl(label);
  await expectLastRequest({
    path: { kind: 'hours' },
    query: { from: '2027-01-01', to: '2027-01-12', format },
  });
});

test('an export that failed can be retried and shared', async () => {
  const { api, platform } = await openHoursReport();
  api.isReachable = false;
  await pressControl('Exporter vers Excel');
  await screen.findByText('L’exportation a échoué');
  api.isReachable = true;
  await pressControl('Réessayer');
  await pressControl('Partager');
  expect(platform.sharedFiles).toMatchObject([{ name: `${HOURS_REPORT.fileName}.xlsx` }]);
});

test('a report without rows suggests another period', async () => {
  await openHoursReport({ report: { ...HOURS_REPORT, rows: [] } });
  expect(screen.getByText(/Choisissez une autre période/)).toBeOnTheScreen();
});

test('a prevention officer gets the prevention report whatever the link', async () => {
  const { expectLastRequest } = await openHoursReport({ role: 'prevention' });
  await expectLastRequest({ path: { kind: 'prevention' } });
});
