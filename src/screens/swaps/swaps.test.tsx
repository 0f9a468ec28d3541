import { screen, waitFor } from '@testing-library/react-native';
import { createRefusal } from '../../../dev/fakes/recordStore';
import { COLLEAGUE_DUTY, OWN_DUTY, RECEIVED_SWAP } from '../../../dev/fixtures/swaps';
import { pressButtons } from '../../../dev/testing/pressButtons';
import { createTestDevice } from '../../../dev/testing/renderApp';

let api, renderApp;

beforeEach(() => {
  ({ api, renderApp } = createTestDevice());
  api.seed('/replacements', []);
  api.seed('/swaps', [RECEIVED_SWAP]);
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

  test('that was withdrawn meanwhile loses its buttons after a refused answer', async () => {
    await renderApp('/swaps/swap-1');
    await screen.findByText('Accepter');
    api.seed('/swaps', [{ ...RECEIVED_SWAP, status: 'withdrawn', actions: [] }]);
    api.handle('post', '/swaps/{id}/accept', () =>
      Promise.reject(createRefusal(409, 'swap_closed')),
    );
    await pressButtons('Accepter');
    await waitFor(() => expect(screen.queryByText('Accepter')).toBeNull());
  });
});
