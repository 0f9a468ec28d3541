import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../../dev/fakes/recordStore';
import { buildReplacement, DECLINED_OFFER } from '../../../dev/fixtures/replacements';
import { buildShift, buildShiftTimes, buildStaffedShift } from '../../../dev/fixtures/shifts';
import { advanceTime, createTestDevice } from '../../../dev/testing/renderApp';
import { createRequestSchema, getInitialRequestValues } from './requestForm';

const DETAIL_PATH = '/replacements/replacement-1';
const SHIFT_PATH = '/shifts/shift-1';

async function openScreen(path, { role = 'firefighter', request = {}, shift = buildShift() } = {}) {
  const { api, user, renderApp } = createTestDevice({ role });
  const replacement = buildReplacement(request);
  const vacancy = { ...buildShiftTimes('2027-01-14'), slotId: 'slot-1', skill: null };
  api.seed('/replacements', [replacement]);
  api.seed('/shifts', [shift]);
  api.handle('post', '/replacements', () => replacement);
  api.handle('get', '/slots/{id}/candidates', () => ({ eligible: [], excluded: [] }));
  api.handle('get', '/shifts/{id}/replacements', () => ({
    requests: [],
    vacancies: shift.filledCount === 0 ? [{ ...vacancy, isClaimable: true }] : [],
  }));
  await renderApp(path);
  return {
    api,
    async pressButtons(...names) {
      for (const name of names) await user.press(await screen.findByRole('button', { name }));
      await advanceTime();
    },
  };
}

describe('an offer', () => {
  test('is accepted from the list in one tap', async () => {
    const { api, pressButtons } = await openScreen('/replacements');
    await pressButtons('Accepter');
    expect(api.listRequests('post', '/replacements/{id}/accept')).toHaveLength(1);
  });

  test.each([
    ['already_filled', 'Déjà comblé'],
    ['not_eligible', 'Vous n’êtes pas admissible · Déjà en service'],
  ])('refused with %s shows "%s"', async (code, expected) => {
    const { api, pressButtons } = await openScreen('/replacements');
    const refusal = createRefusal(409, code, { reason: 'overlap' });
    api.handle('post', '/replacements/{id}/accept', () => Promise.reject(refusal));
    await pressButtons('Accepter');
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('needs a connection', async () => {
    const { api, pressButtons } = await openScreen('/replacements');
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
    const { pressButtons } = await openScreen(DETAIL_PATH, {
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
    const { api, pressButtons } = await openAsOfficer(DETAIL_PATH, request);
    await pressButtons('Approuver');
    expect(api.listRequests('post', '/replacements/{id}/approve')).toHaveLength(1);
  });

  test('assigns a replacement directly', async () => {
    const { api, pressButtons } = await openAsOfficer(DETAIL_PATH, {});
    api.handle('get', '/replacements/{id}/candidates', () => ({
      eligible: [DECLINED_OFFER],
      excluded: [],
    }));
    await pressButtons('Affecter', 'Affecter Camille Fortin');
    expect(api.listRequests('post', '/replacements/{id}/assign')).toMatchObject([
      { body: { memberId: 'member-3' } },
    ]);
  });

  test('offers a vacant slot', async () => {
    const { api, pressButtons } = await openAsOfficer(SHIFT_PATH, {});
    await pressButtons('Offrir le poste', 'Envoyer les offres');
    expect(api.listRequests('post', '/replacements')).toMatchObject([
      { body: { slotId: 'slot-1' } },
    ]);
  });
});

describe('on a shift', () => {
  test('a member requests a replacement in two taps', async () => {
    const shift = buildStaffedShift({}, buildShiftTimes('2027-01-14'));
    const { api, pressButtons } = await openScreen(SHIFT_PATH, { shift });
    await pressButtons('Demander un remplacement', 'Envoyer la demande');
    const [{ body }] = api.listRequests('post', '/replacements');
    expect(body).toEqual({ assignmentId: 'assignment-1', reason: '' });
  });

  test('an eligible member claims a vacant slot', async () => {
    const { api, pressButtons } = await openScreen(SHIFT_PATH);
    await pressButtons('Prendre', 'Prendre le poste');
    expect(api.listRequests('post', '/slots/{id}/claim')).toMatchObject([
      { path: { id: 'slot-1' } },
    ]);
  });
});

describe('a partial request on a night shift', () => {
  const night = buildReplacement();
  const valuesDuringShift = getInitialRequestValues(night, '2027-01-12T23:40');

  test('that has started begins 30 to 60 minutes later, on the correct date', () => {
    expect(createRequestSchema(night).parse(valuesDuringShift)).toMatchObject({
      start: '2027-01-13T00:30',
      end: '2027-01-13T06:00',
    });
  });

  test('cannot end after the shift', () => {
    const { error } = createRequestSchema(night).safeParse({
      ...valuesDuringShift,
      endTime: '07:00',
    });
    expect(error.issues).toMatchObject([{ path: ['endTime'] }]);
  });
});
