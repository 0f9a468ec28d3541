import { fireEvent, screen } from '@testing-library/react-native';
import { PENDING_LEAVE } from '../../../dev/fixtures/leaves';
import { pressButtons } from '../../../dev/testing/pressButtons';
import { createTestDevice } from '../../../dev/testing/renderApp';

let api, renderApp;

beforeEach(() => {
  ({ api, renderApp } = createTestDevice());
  api.seed('/leaves', [PENDING_LEAVE]);
});

describe('a leave', () => {
  async function submitLeave(startsOn, endsOn?) {
    api.handle('post', '/leaves', () => PENDING_LEAVE);
    await renderApp('/leaves/new');
    fireEvent.changeText(await screen.findByLabelText('Premier jour'), startsOn);
    if (endsOn) fireEvent.changeText(screen.getByLabelText('Dernier jour'), endsOn);
    await pressButtons('Envoyer la demande');
  }

  test('is requested with its dates', async () => {
    await submitLeave('2027-01-14', '2027-01-16');
    expect(api.listRequests('post', '/leaves')).toMatchObject([
      { body: { startsOn: '2027-01-14', endsOn: '2027-01-16' } },
    ]);
  });

  test('cannot end before it starts', async () => {
    await submitLeave('2027-01-14', '2027-01-13');
    expect(await screen.findByText(/précéder le premier jour/)).toBeOnTheScreen();
  });

  test('lists the shifts that it affects', async () => {
    await renderApp('/leaves');
    await pressButtons(/14 au 16 janvier/);
    expect(await screen.findByText('6 h à 18 h')).toBeOnTheScreen();
  });

  test('that is approved stays when the member declines to cancel it', async () => {
    api.seed('/leaves', [{ ...PENDING_LEAVE, status: 'approved' }]);
    await renderApp('/leaves/leave-1');
    await pressButtons('Annuler le congé', 'Garder le congé');
    expect(api.listRequests('post', '/leaves/{id}/cancel')).toEqual([]);
  });

  test('of one day needs only its first day', async () => {
    await submitLeave('2027-07-05');
    expect(api.listRequests('post', '/leaves')).toMatchObject([{ body: { endsOn: '2027-07-05' } }]);
  });

  test('stays pending when the officer does not confirm the refusal', async () => {
    api.seed('/leaves', [{ ...PENDING_LEAVE, actions: ['refuse', 'approve'] }]);
    await renderApp('/leaves/leave-1');
    await pressButtons('Refuser', 'Décider plus tard');
    expect(api.listRequests('post', '/leaves/{id}/refuse')).toEqual([]);
  });
});

test('a desktop shows the selected leave beside the list', async () => {
  const desktop = createTestDevice({ width: 1440 });
  desktop.api.seed('/leaves', [
    PENDING_LEAVE,
    {
      ...PENDING_LEAVE,
      id: 'leave-2',
      startsOn: '2027-02-01',
      endsOn: '2027-02-05',
      reason: 'Déménagement',
    },
  ]);
  await desktop.renderApp('/leaves');

  await pressButtons(/au 5 février/);

  expect(await screen.findByText('Déménagement')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /14 au 16 janvier/ })).toBeOnTheScreen();
});
