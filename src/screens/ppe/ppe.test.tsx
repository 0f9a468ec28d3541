import { screen } from '@testing-library/react-native';
import { DEFICIENCY, PUMPER_CHECKLIST } from '../../../dev/fixtures/assets';
import { buildPpeItem, buildReserveItem, PPE_SET } from '../../../dev/fixtures/ppe';
import { createPpeDevice } from '../../../dev/testing/fieldDevices';
import { pressControl } from '../../../dev/testing/pressButtons';
import { advanceTime } from '../../../dev/testing/renderApp';

let device;

beforeEach(() => {
  device = createPpeDevice();
});

describe('list', () => {
  test('an item that needs attention is shown while the others are collapsed', async () => {
    await device.renderApp('/ppe');
    expect(await screen.findByText('D’ici 9 jours')).toBeOnTheScreen();
    expect(screen.queryByText('Pantalon')).toBeNull();
  });

  test('expanding a set shows its other items', async () => {
    await device.renderApp('/ppe');
    await pressControl(/1 autre en service/);
    expect(screen.getByText('Pantalon')).toBeOnTheScreen();
  });

  test('a department without PPE is offered its first item', async () => {
    device = createPpeDevice({ items: [], sets: [] });
    await device.renderApp('/ppe');
    expect(await screen.findByText('Ajouter un premier article')).toBeOnTheScreen();
  });

  test('a firefighter sees their own set and its missing piece', async () => {
    device = createPpeDevice({ role: 'firefighter' });
    await device.renderApp('/ppe');
    expect(await screen.findByText('Avisez un officier')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Mes EPI' })).toBeOnTheScreen();
  });

  test('a serial number is found offline', async () => {
    device.api.seed('/ppe', [...PPE_SET.items, buildReserveItem({ id: 'ppe-9', serial: 'CG-9' })]);
    await device.restartOffline('/ppe');
    await device.fillField('Rechercher', 'cg-9');
    await advanceTime(500);
    expect(await screen.findByRole('button', { name: /En service/ })).toHaveTextContent(/CG-9/);
  });

  test("a list read from the device's copy says so", async () => {
    await device.restartOffline('/ppe');
    expect(await screen.findByText(/enregistrés sur cet appareil/)).toBeOnTheScreen();
  });

  test("a filtered list opens the wearer's set", async () => {
    await device.renderApp('/ppe');
    await pressControl(/^À inspecter/, 'checkbox');
    await pressControl('Voir l’ensemble');
    expect(await screen.findByText('Inspecter l’ensemble')).toBeOnTheScreen();
  });

  test('a listed item opens while the server is unreachable', async () => {
    await device.renderApp('/ppe');
    await screen.findByText('Manteau');
    device.api.isReachable = false;
    await pressControl(/Manteau/);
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
    device = createPpeDevice({ items: [item] });
    await device.renderApp('/ppe/ppe-1');
    await pressControl('Attribuer à un membre');
    expect(await screen.findByText(/il ne peut plus être attribué/)).toBeOnTheScreen();
    expect(screen.getByText('Retiré')).toBeOnTheScreen();
  });

  test('a missing piece is issued from the reserve', async () => {
    const items = [buildReserveItem({ id: 'ppe-9', type: 'hood', serial: 'CG-9' })];
    device = createPpeDevice({ items });
    await device.renderApp('/members/member-1/ppe');
    await pressControl(/Cagoule/);
    await pressControl(/CG-9/);
    await pressControl('Enregistrer');
    await screen.findByText('Article attribué');
    expect(device.api.listRequests('post', '/ppe-events')).toMatchObject([
      { body: { type: 'issued', itemIds: ['ppe-9'], memberId: 'member-1' } },
    ]);
  });
});

describe('form', () => {
  test('a future manufacture date is refused beside its field', async () => {
    await device.renderApp('/ppe/new');
    await device.fillField('No de série ou de lot', 'MA-1');
    await device.fillField('Date de fabrication', '2027-01-13');
    await pressControl('Enregistrer');
    expect(await screen.findByText(/ne peut pas être dans le futur/)).toBeOnTheScreen();
  });

  test('a retirement date past ten years is refused with the latest valid date', async () => {
    await device.renderApp('/ppe/ppe-1/edit');
    await device.fillField('Date de fabrication', '2020-02-29');
    await device.fillField('Date de retrait', '2030-03-01');
    await pressControl('Enregistrer');
    expect(await screen.findByText(/soit le 28 février 2030/)).toBeOnTheScreen();
  });
});

test('a whole set is inspected in one pass, at the level chosen first', async () => {
  await device.renderApp('/members/member-1/ppe');
  await pressControl('Inspecter l’ensemble');
  await pressControl('Avancée', 'checkbox');
  await pressControl('Enregistrer et continuer');
  await screen.findByText('Article 2 sur 3');
  await pressControl('Enregistrer et continuer');
  await pressControl('Enregistrer l’inspection');
  await advanceTime(1000);
  expect(device.api.listRequests('put', '/inspections/{id}')).toMatchObject(
    PPE_SET.items.map(({ id }) => ({ body: { targetId: id, details: { level: 'advanced' } } })),
  );
});

test('the forecast gives the retirements of the current year', async () => {
  device.api.seed('/ppe-retirements', [
    { year: 2027, itemCount: 4, replacementCost: 900, unpricedCount: 0 },
  ]);
  await device.renderApp('/ppe/retirements');
  expect(await screen.findByLabelText('En 2027')).toHaveTextContent(/4 articles.*900,00/);
});

test('an item that is due proposes an advanced inspection', async () => {
  await device.renderApp('/ppe/ppe-3');
  await pressControl('Faire l’inspection avancée');
  expect(await screen.findByRole('checkbox', { name: 'Avancée' })).toBeChecked();
});

test('an unfinished advanced inspection is recorded as routine', async () => {
  device.api.seed('/checklists', [{ ...PUMPER_CHECKLIST, targetType: 'ppe', category: null }]);
  await device.renderApp('/ppe/ppe-3');
  await pressControl('Faire l’inspection avancée');
  await pressControl(/^Non conforme/, 'radio');
  await pressControl('Enregistrer sans terminer');
  await advanceTime(1000);
  expect(device.api.listRequests('put', '/inspections/{id}')).toMatchObject([
    { body: { result: 'fail', details: { level: 'routine' } } },
  ]);
});

test('an item that failed offline reads as in repair before it is sent', async () => {
  await device.restartOffline('/ppe/ppe-1');
  await pressControl('Faire une inspection');
  await pressControl(/^Non conforme/, 'radio');
  await pressControl('Enregistrer l’inspection');
  expect(await screen.findByText('Réparation')).toBeOnTheScreen();
});

test('a repair sends the corrected deficiencies', async () => {
  device.api.seed('/ppe', [buildPpeItem({ status: 'repair' })]);
  device.api.seed('/deficiencies', [DEFICIENCY]);
  await device.renderApp('/ppe/ppe-1');
  await pressControl('Remettre en service');
  await pressControl(/Vannes/, 'checkbox');
  await pressControl('Enregistrer');
  expect(device.listBodies('post', '/ppe-events')).toMatchObject([
    { type: 'repaired', resolvedDeficiencyIds: [DEFICIENCY.id] },
  ]);
});

test("a deactivated member's whole set is returned from the main action", async () => {
  device.api.seed('/ppe-sets', [{ ...PPE_SET, id: 'member-2', active: false }]);
  await device.renderApp('/members/member-2/ppe');
  await pressControl('Remettre en réserve');
  await pressControl('Enregistrer');
  expect(device.listBodies('post', '/ppe-events')).toMatchObject([
    { type: 'returned', itemIds: ['ppe-1', 'ppe-2', 'ppe-3'] },
  ]);
});

test("a set's due cleaning is recorded without its retired item", async () => {
  const items = [
    buildPpeItem({ cleaningStatus: 'due_soon' }),
    buildPpeItem({ id: 'ppe-2', status: 'retired' }),
  ];
  device.api.seed('/ppe-sets', [{ ...PPE_SET, items }]);
  await device.renderApp('/members/member-1/ppe');
  await pressControl('Consigner un nettoyage');
  await pressControl('Enregistrer');
  expect(device.listBodies('post', '/ppe-events')).toMatchObject([
    { type: 'cleaned', itemIds: ['ppe-1'] },
  ]);
});
