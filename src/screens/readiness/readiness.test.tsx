import { screen, waitFor } from '@testing-library/react-native';
import { pressButtons, pressControl } from '../../../dev/testing/pressButtons';
import { createTestDevice } from '../../../dev/testing/renderApp';

const VEHICLE_ISSUE = {
  kind: 'vehicle',
  id: 'asset-1',
  stationId: 'station-1',
  name: 'Autopompe 201',
};
const OTHER_STATION_ISSUE = {
  kind: 'vehicle',
  id: 'asset-2',
  stationId: 'station-2',
  name: 'Citerne 602',
};

async function openReadiness() {
  const { api, renderApp } = createTestDevice({ role: 'admin' });
  api.seed(
    '/readiness',
    [VEHICLE_ISSUE, OTHER_STATION_ISSUE].map(issue => ({ id: issue.stationId, issues: [issue] })),
  );
  await renderApp('/readiness');
}

test("an administrator sees every station's issues together", async () => {
  await openReadiness();

  expect(await screen.findAllByText('Hors service')).toHaveLength(2);
});

test("choosing a station hides the other stations' issues", async () => {
  await openReadiness();

  await pressButtons('Casernes');
  await pressControl('Caserne 2', 'radio');

  await waitFor(() => expect(screen.queryByText(VEHICLE_ISSUE.name)).toBeNull());
  expect(screen.getByText(OTHER_STATION_ISSUE.name)).toBeOnTheScreen();
});
