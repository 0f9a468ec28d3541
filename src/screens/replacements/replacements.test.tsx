import { fireEvent, screen } from '@testing-library/react-native';
import { createRefusal } from '../../../dev/fakes/recordStore';
import { buildReplacement, DECLINED_OFFER } from '../../../dev/fixtures/replacements';
import { buildShift, buildShiftTimes, buildStaffedShift } from '../../../dev/fixtures/shifts';
import { pressButtons, pressControl } from '../../../dev/testing/pressButtons';
import { createTestDevice } from '../../../dev/testing/renderApp';

const DETAIL_PATH = '/replacements/replacement-1';
const SHIFT_PATH = '/shifts/shift-1';
const THURSDAY = buildShiftTimes('2027-01-14');
const BLOCK = { start: '2027-02-05T18:00:00-05:00', end: '2027-02-08T06:00:00-05:00' };
const VACANCY = {
  ...THURSDAY,
  slotId: 'slot-1',
  skill: null,
  isClaimable: true,
  ownExclusionReasons: [],
};

async function openScreen(
  path,
  {
    role = 'firefighter',
    request = {},
    shift = buildShift(),
    shiftRequests = [],
    vacancies = [],
  } = {},
) {
  const { api, renderApp } = createTestDevice({ role });
  const replacement = buildReplacement(request);
  api.seed('/replacements', [replacement]);
  api.seed('/shifts', [shift]);
  api.handle('post', '/replacements', () => replacement);
  api.handle('get', '/slots/{id}/candidates', () => ({ eligible: [], excluded: [] }));
  api.handle('get', '/shifts/{id}/replacements', () => ({ requests: shiftRequests, vacancies }));
  api.handle('get', '/members/{id}/upcoming-shifts', () => ({ totalCount: 1, items: [shift] }));
  await renderApp(path);
  return api;
}

describe('an offer', () => {
  test('is accepted from the list in one tap', async () => {
    const api = await openScreen('/replacements');
    await pressButtons('Accepter');
    expect(api.listRequests('post', '/replacements/{id}/accept')).toHaveLength(1);
  });

  test.each([
    ['already_filled', 'Déjà comblé'],
    ['not_eligible', 'Vous n’êtes pas admissible · Déjà en service'],
  ])('refused with %s shows "%s"', async (code, expected) => {
    const api = await openScreen('/replacements');
    const refusal = createRefusal(409, code, { reason: 'overlap' });
    api.handle('post', '/replacements/{id}/accept', () => Promise.reject(refusal));
    await pressButtons('Accepter');
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('needs a connection', async () => {
    const api = await openScreen('/replacements');
    await screen.findByText('Remplacement offert');
    api.isReachable = false;
    await pressButtons('Accepter');
    expect(await screen.findByText('Connexion Internet requise pour répondre')).toBeOnTheScreen();
  });

  test("shows the crew and the member's week", async () => {
    await openScreen(DETAIL_PATH, { request: { ownWeek: { scheduledHours: 24, addedHours: 12 } } });
    expect(await screen.findByText('Avec M. Gagnon, S. Roy et É. Côté')).toBeOnTheScreen();
    expect(screen.getByText('36 h')).toBeOnTheScreen();
  });

  test("explains the member's position", async () => {
    await openScreen(DETAIL_PATH, {
      request: { ownRanking: DECLINED_OFFER },
    });
    await pressButtons('Pourquoi moi?');
    expect(await screen.findByText('Position 2')).toBeOnTheScreen();
  });
});

describe('an officer', () => {
  const openAsOfficer = (path, request) =>
    openScreen(path, { role: 'officer', request: { ownOffer: null, ...request } });

  test('sees that a request has no candidate', async () => {
    await openAsOfficer('/replacements', { status: 'open' });
    expect(await screen.findByText('Aucun remplaçant admissible')).toBeOnTheScreen();
  });

  test('sees when each offer was received and answered', async () => {
    const event = { id: 1, kind: 'offered', createdAt: DECLINED_OFFER.sentAt, offerCount: 1 };
    const evaluation = { eligible: [], excluded: [] };
    await openAsOfficer(DETAIL_PATH, {
      timeline: [{ ...event, offers: [DECLINED_OFFER], evaluation }],
    });
    expect(await screen.findByText('Reçue : 8 h 31')).toBeOnTheScreen();
    expect(screen.getByText('Réponse : 8 h 40')).toBeOnTheScreen();
  });

  test('approves a request', async () => {
    const request = { status: 'open', awaitingApproval: true };
    const api = await openAsOfficer(DETAIL_PATH, request);
    await pressButtons('Approuver');
    expect(api.listRequests('post', '/replacements/{id}/approve')).toHaveLength(1);
  });

  test('assigns a replacement directly', async () => {
    const api = await openAsOfficer(DETAIL_PATH, {});
    api.handle('get', '/replacements/{id}/candidates', () => ({
      eligible: [DECLINED_OFFER],
      excluded: [],
    }));
    await pressButtons('Affecter', 'Affecter Camille Fortin');
    expect(api.listRequests('post', '/replacements/{id}/assign')).toMatchObject([
      { body: { memberId: 'member-3' } },
    ]);
  });

  test('offers the vacant slot that they choose', async () => {
    const vacancies = [
      { ...VACANCY, skill: 'officer' },
      { ...VACANCY, slotId: 'slot-2' },
    ];
    const api = await openScreen(SHIFT_PATH, { role: 'officer', vacancies });
    await pressButtons('Offrir le poste');
    await pressControl('Tout membre', 'checkbox');
    await pressButtons('Envoyer les offres');
    expect(api.listRequests('post', '/replacements')).toMatchObject([
      { body: { slotId: 'slot-2' } },
    ]);
  });

  test("opens a member's active request instead of filing another", async () => {
    const shift = buildStaffedShift({ memberId: 'member-2' }, THURSDAY);
    const shiftRequests = [buildReplacement({ ...THURSDAY, requesterId: 'member-2' })];
    await openScreen(SHIFT_PATH, { role: 'officer', shift, shiftRequests });
    await pressButtons(/Léa Tremblay/, 'Voir la demande');
    expect(await screen.findByText('Suivi de la demande')).toBeOnTheScreen();
  });
});

describe('a request', () => {
  const shift = buildStaffedShift({}, THURSDAY);
  const segment = { start: BLOCK.start, end: '2027-02-06T18:00:00-05:00' };
  const block = buildStaffedShift(
    { blockRange: BLOCK },
    { ...segment, type: 'on_call', block: BLOCK },
  );

  async function submitRequest(api) {
    await pressButtons('Envoyer la demande');
    return api.listRequests('post', '/replacements')[0].body;
  }

  test('takes two taps from the shift', async () => {
    const api = await openScreen(SHIFT_PATH, { shift });
    await pressButtons('Demander un remplacement');
    expect(await submitRequest(api)).toEqual({ assignmentId: 'assignment-1', reason: '' });
  });

  test('shows as offered once it is sent', async () => {
    await openScreen(SHIFT_PATH, { shift, request: { ownOffer: null, offerCount: 1 } });
    await pressButtons('Demander un remplacement', 'Envoyer la demande');
    expect(await screen.findByText('Offerte à 1 personne')).toBeOnTheScreen();
  });

  test("can start from the list, with one of the member's shifts", async () => {
    await openScreen('/replacements', { shift });
    await pressButtons('Demander un remplacement', /1 sur 1/);
    expect(await screen.findByText('Proposer un échange')).toBeOnTheScreen();
    expect(screen.queryByText('Quel quart voulez-vous céder?')).toBeNull();
  });

  test('carries the deadline that the member chooses', async () => {
    const api = await openScreen(SHIFT_PATH, { shift });
    await pressButtons('Demander un remplacement');
    await pressControl('Plus tôt', 'checkbox');
    fireEvent.changeText(screen.getByLabelText('Heure limite'), '20:00');
    expect(await submitRequest(api)).toMatchObject({ deadline: '2027-01-13T20:00' });
  });

  test('for part of an on-call block defaults to the day that is open', async () => {
    const api = await openScreen(SHIFT_PATH, { shift: block });
    await pressButtons('Demander un remplacement');
    await pressControl('Une partie', 'checkbox');
    expect(await submitRequest(api)).toMatchObject({
      start: '2027-02-05T18:00',
      end: '2027-02-06T18:00',
    });
  });

  test('for part of an on-call block can span several days', async () => {
    const api = await openScreen(SHIFT_PATH, { shift: block });
    await pressButtons('Demander un remplacement');
    await pressControl('Une partie', 'checkbox');
    fireEvent.changeText(screen.getByLabelText('Date'), '2027-02-06');
    fireEvent.changeText(screen.getByLabelText('Date de fin'), '2027-02-08');
    fireEvent.changeText(screen.getByLabelText('Fin'), '06:00');
    expect(await submitRequest(api)).toMatchObject({
      start: '2027-02-06T18:00',
      end: '2027-02-08T06:00',
    });
  });

  test('is limited to its segment when another part of the block is requested', async () => {
    const lastNight = { start: '2027-02-07T18:00:00-05:00', end: BLOCK.end };
    const shiftRequests = [buildReplacement({ ...lastNight, requesterId: 'member-1' })];
    const api = await openScreen(SHIFT_PATH, { shift: block, shiftRequests });
    await pressButtons('Demander un remplacement');
    expect(await submitRequest(api)).toMatchObject(segment);
  });
});

describe('a vacant slot', () => {
  test('is claimed by an eligible member', async () => {
    const api = await openScreen(SHIFT_PATH, { vacancies: [VACANCY] });
    await pressButtons('Prendre', 'Prendre le poste');
    expect(api.listRequests('post', '/slots/{id}/claim')).toMatchObject([
      { path: { id: 'slot-1' } },
    ]);
  });

  test('is listed once among identical ones', async () => {
    await openScreen(SHIFT_PATH, { vacancies: [VACANCY, { ...VACANCY, slotId: 'slot-2' }] });
    expect(await screen.findAllByRole('button', { name: 'Prendre' })).toHaveLength(1);
  });

  test('tells an unavailable member how to claim it', async () => {
    const vacancies = [{ ...VACANCY, isClaimable: false, ownExclusionReasons: ['unavailable'] }];
    await openScreen(SHIFT_PATH, { vacancies });
    expect(await screen.findByText(/dites-vous d’abord disponible/)).toBeOnTheScreen();
  });
});
