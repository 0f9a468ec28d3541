import { screen } from '@testing-library/react-native';
import { buildPpeItem, buildPpeSet, buildReserveItem } from '../../../dev/fixtures/ppe';
import { advanceTime, createTestDevice } from '../../../dev/testing/renderApp';

const SET = buildPpeSet({
  items: [
    buildPpeItem(),
    buildPpeItem({ id: 'ppe-2', type: 'pants' }),
    buildPpeItem({
      id: 'ppe-3',
      type: 'helmet',
      inspectionStatus: 'due_soon',
      nextAdvancedInspection: '2027-01-21',
    }),
  ],
  missingTypes: ['hood'],
});

async function openPpe(path, { role = 'officer', items = SET.items, sets = [SET] } = {}) {
  const { api, user, renderApp } = createTestDevice({ role });
  api.seed('/ppe', items);
  api.seed('/ppe-sets', sets);
  api.seed('/ppe-retirements', [
    { year: 2027, itemCount: 4, replacementCost: 900, unpricedCount: 0 },
  ]);
  api.handle('get', '/ppe-summary', () => ({
    itemCount: items.length,
    inspectionDueCount: 1,
    cleaningDueCount: 0,
    repairCount: 0,
  }));
  await renderApp(path);
  const pressButton = async name => user.press(await screen.findByRole('button', { name }));
  const fillField = async (label, text) => user.paste(await screen.findByLabelText(label), text);
  return { api, user, pressButton, fillField };
}

describe('list', () => {
  test('an item that needs attention is shown while the others are collapsed', async () => {
    await openPpe('/ppe');
    expect(await screen.findByText('D’ici 9 jours')).toBeOnTheScreen();
    expect(screen.queryByText('Pantalon')).toBeNull();
  });

  test('expanding a set shows its other items', async () => {
    const { pressButton } = await openPpe('/ppe');
    await pressButton(/1 autre en service/);
    expect(screen.getByText('Pantalon')).toBeOnTheScreen();
  });

  test('a department without PPE is offered its first item', async () => {
    await openPpe('/ppe', { items: [], sets: [] });
    expect(await screen.findByText('Ajouter un premier article')).toBeOnTheScreen();
  });

  test('a firefighter sees their own set and its missing piece', async () => {
    await openPpe('/ppe', { role: 'firefighter' });
    expect(await screen.findByText('À demander à un officier')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Mes EPI' })).toBeOnTheScreen();
  });

  test('a listed item opens while the server is unreachable', async () => {
    const { api, pressButton } = await openPpe('/ppe');
    await screen.findByText('Manteau');
    api.isReachable = false;
    await pressButton(/Manteau/);
    expect(await screen.findByText('1er mai 2031')).toBeOnTheScreen();
  });
});

describe('issuing', () => {
  test('an item past ten years is shown as retired and cannot be issued', async () => {
    const item = buildReserveItem({
      manufactureDate: '2017-01-11',
      retirementDate: '2027-01-11',
      status: 'retired',
      retirementStatus: 'overdue',
    });
    const { pressButton } = await openPpe('/ppe/ppe-1', { items: [item] });
    await pressButton('Attribuer à un membre');
    expect(await screen.findByText(/il ne peut plus être attribué/)).toBeOnTheScreen();
    expect(screen.getByText('Retiré')).toBeOnTheScreen();
  });

  test('a missing piece is issued from the reserve', async () => {
    const items = [buildReserveItem({ id: 'ppe-9', type: 'hood', serial: 'CG-9' })];
    const { api, pressButton } = await openPpe('/members/member-1/ppe', { items });
    await pressButton(/Cagoule/);
    await pressButton(/CG-9/);
    await pressButton('Enregistrer');
    await screen.findByText('Article attribué');
    expect(api.listRequests('post', '/ppe-events')).toMatchObject([
      { body: { type: 'issued', itemIds: ['ppe-9'], memberId: 'member-1' } },
    ]);
  });
});

describe('form', () => {
  test('a future manufacture date is refused beside its field', async () => {
    const { fillField, pressButton } = await openPpe('/ppe/new');
    await fillField('No de série ou de lot', 'MA-1');
    await fillField('Date de fabrication', '2027-01-13');
    await pressButton('Enregistrer');
    expect(await screen.findByText(/ne peut pas être dans le futur/)).toBeOnTheScreen();
  });

  test('a retirement date past ten years is refused with the latest valid date', async () => {
    const { fillField, pressButton } = await openPpe('/ppe/ppe-1/edit');
    await fillField('Date de fabrication', '2020-02-29');
    await fillField('Date de retrait', '2030-03-01');
    await pressButton('Enregistrer');
    expect(await screen.findByText(/soit le 28 février 2030/)).toBeOnTheScreen();
  });
});

test('a whole set is inspected in one pass, at the level chosen first', async () => {
  const { api, user, pressButton } = await openPpe('/members/member-1/ppe');
  await pressButton('Inspecter l’ensemble');
  await user.press(await screen.findByRole('checkbox', { name: 'Avancée' }));
  await pressButton('Enregistrer et continuer');
  await screen.findByText('Article 2 sur 3');
  await pressButton('Enregistrer et continuer');
  await pressButton('Enregistrer l’inspection');
  await advanceTime(1000);
  expect(api.listRequests('put', '/inspections/{id}')).toMatchObject(
    SET.items.map(({ id }) => ({ body: { targetId: id, details: { level: 'advanced' } } })),
  );
});

test('the forecast gives the retirements of the current year', async () => {
  await openPpe('/ppe/retirements');
  expect(await screen.findByLabelText('En 2027')).toHaveTextContent(/4 articles.*900,00/);
});
