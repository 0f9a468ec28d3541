import { fireEvent, screen } from '@testing-library/react-native';
import { createRefusal } from '../../../dev/fakes/recordStore';
import { PENDING_LEAVE } from '../../../dev/fixtures/leaves';
import { COLLEAGUE_DUTY, OWN_DUTY, RECEIVED_SWAP } from '../../../dev/fixtures/swaps';
import { pressButtons } from '../../../dev/testing/pressButtons';
import { createTestDevice } from '../../../dev/testing/renderApp';

let api, renderApp;

beforeEach(() => {
  ({ api, renderApp } = createTestDevice());
  api.seed('/replacements', []);
  api.seed('/swaps', [RECEIVED_SWAP]);
  api.seed('/leaves', [PENDING_LEAVE]);
});

describe('a swap', () => {
  function openOptions(options) {
    api.handle('get', '/assignments/{id}/swap-options', () => ({ offered: OWN_DUTY, options }));
    return renderApp('/assignments/assignment-1/swap');
  }

  test("is proposed for the colleague's shift that the member picks", async () => {
    api.handle('post', '/swaps', () => RECEIVED_SWAP);
    await openOptions([COLLEAGUE_DUTY]);
    await pressButtons(/Noah Bouchard/, 'Envoyer la proposition');
    expect(api.listRequests('post', '/swaps')).toMatchObject([
      { body: { offeredAssignmentId: OWN_DUTY.id, requestedAssignmentId: COLLEAGUE_DUTY.id } },
    ]);
  });

  test('without any option suggests a replacement', async () => {
    await openOptions([]);
    expect(await screen.findByText(/demandez plutôt un remplacement/)).toBeOnTheScreen();
  });

  test('is accepted from the Replacements tab', async () => {
    await renderApp('/replacements');
    await pressButtons(/19 janvier contre 14 janvier/, 'Accepter');
    expect(api.listRequests('post', '/swaps/{id}/accept')).toHaveLength(1);
  });

  test('that has become invalid names the member who is no longer eligible', async () => {
    const refusal = createRefusal(409, 'swap_member_not_eligible', { name: 'Noah Bouchard' });
    api.handle('post', '/swaps/{id}/accept', () => Promise.reject(refusal));
    await renderApp('/swaps/swap-1');
    await pressButtons('Accepter');
    expect(await screen.findByText(/Noah Bouchard n’est plus admissible/)).toBeOnTheScreen();
  });
});

describe('a leave', () => {
  async function submitLeave(startsOn, endsOn) {
    api.handle('post', '/leaves', () => PENDING_LEAVE);
    await renderApp('/leaves/new');
    fireEvent.changeText(await screen.findByLabelText('Premier jour'), startsOn);
    fireEvent.changeText(screen.getByLabelText('Dernier jour'), endsOn);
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
});
