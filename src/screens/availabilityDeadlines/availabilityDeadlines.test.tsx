import { screen } from '@testing-library/react-native';
import { pressButtons } from '../../../dev/testing/pressButtons';
import { createTestDevice } from '../../../dev/testing/renderApp';

const DEADLINE = {
  id: 'deadline-1',
  stationId: 'station-1',
  startsOn: '2027-02-01',
  endsOn: '2027-02-28',
  dueOn: '2027-01-20',
  ownAnswer: 'none',
  respondents: [
    { id: 'member-2', displayName: 'Noah Bouchard', phone: null, photoKey: null, answer: 'none' },
    { id: 'member-3', displayName: 'Sofia Roy', phone: null, photoKey: null, answer: 'entered' },
  ],
};

async function openScreen(path, role = 'officer') {
  const { api, renderApp } = createTestDevice({ role });
  api.seed('/availability-deadlines', [DEADLINE]);
  await renderApp(path);
  return api;
}

test('a member goes to the requested period, then confirms', async () => {
  const api = await openScreen('/availability', 'firefighter');
  await pressButtons('Remplir', 'J’ai terminé');
  expect(api.listRequests('post', '/availability-deadlines/{id}/confirm')).toHaveLength(1);
});

test('a new deadline defaults to next month', async () => {
  const api = await openScreen('/availability/team');
  await pressButtons('Gérer', 'Demander les disponibilités', 'Aviser les membres');
  expect(api.listRequests('post', '/availability-deadlines')).toMatchObject([
    { body: { stationId: 'station-1', startsOn: '2027-02-01', endsOn: '2027-02-28' } },
  ]);
});

test('only members without an entry count as unanswered', async () => {
  await openScreen('/availability/deadlines/deadline-1');
  expect(await screen.findByRole('button', { name: 'Relancer 1 membre' })).toBeOnTheScreen();
});
