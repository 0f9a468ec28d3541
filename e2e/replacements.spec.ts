import { randomUUID } from 'node:crypto';
import { addDays } from '../server/src/time/calendarDate.ts';
import { DESKTOP, expect, test } from './support/fixtures.ts';

/** A Monday, far enough ahead for its shifts to be in the future. */
const MONDAY = '2035-01-15';
const ROTATION_DAYS = [1, 4, 12, 14, 17, 20, 23];
const SKILL = 'pump_operator';

function addOperator(department, displayName, employment = 'full_time') {
  return department.addMember({ displayName, employment, skills: [SKILL] });
}

/** Assigns `member` to a new 24-hour shift. */
async function addAssignment({ admin, stationId }, member, date = MONDAY) {
  const shift = await admin.api.post('/shifts', {
    stationId,
    start: `${date}T07:00`,
    end: `${addDays(date, 1)}T07:00`,
    requiredSkills: [{ skill: SKILL, count: 1 }],
  });
  return admin.api.post('/assignments', { shiftId: shift.id, memberId: member.id });
}

async function requestReplacement(shiftPage) {
  await shiftPage.getByRole('button', { name: 'Demander un remplacement' }).click();
  await shiftPage.getByRole('button', { name: 'Envoyer la demande' }).click();
}

async function listAlertKinds({ api }) {
  return (await api.get('/alerts')).items.map(({ kind }) => kind);
}

test('only the available part-time member receives the offer', async ({ department, openApp }) => {
  const requester = await addOperator(department, 'Léa Tremblay');
  const available = await addOperator(department, 'Noah Bouchard', 'part_time');
  const unavailable = await addOperator(department, 'Camille Fortin', 'part_time');
  await available.api.put(`/availability/${randomUUID()}`, {
    start: `${MONDAY}T07:00`,
    end: `${addDays(MONDAY, 1)}T07:00`,
    available: true,
    weeklyRepeat: false,
    editedAt: new Date().toISOString(),
  });
  const { shiftId } = await addAssignment(department, requester);
  const candidatePage = await openApp(available, '/replacements');
  const requesterPage = await openApp(requester, `/shifts/${shiftId}`);

  await requestReplacement(requesterPage);

  await expect(candidatePage.getByText('Nouvelle offre reçue')).toBeVisible();
  await expect(requesterPage.getByText('Offerte à 1 personne')).toBeVisible();
  expect(await listAlertKinds(unavailable)).toEqual([]);
});

test('of two members who accept, the second sees "Déjà comblé"', async ({
  department,
  openApp,
}) => {
  const requester = await addOperator(department, 'Léa Tremblay');
  const first = await addOperator(department, 'Noah Bouchard');
  const second = await addOperator(department, 'Camille Fortin');
  const assignment = await addAssignment(department, requester);
  const { id } = await requester.api.post('/replacements', { assignmentId: assignment.id });
  const firstPage = await openApp(first, `/replacements/${id}`);
  const secondPage = await openApp(second, '/replacements', { serviceWorkers: 'block' });

  // Holds the second accept in transit until the first has succeeded.
  const heldRoutes = [];
  await secondPage.route('**/accept', route => void heldRoutes.push(route));
  await secondPage.getByRole('button', { name: 'Accepter' }).click();
  await expect.poll(() => heldRoutes.length).toBe(1);
  await firstPage.getByRole('button', { name: 'Accepter' }).click();
  await expect(firstPage.getByText('Ce quart est à vous')).toBeVisible();
  await heldRoutes[0].continue();

  await expect(secondPage.getByText('Déjà comblé')).toBeVisible();
  const { crew } = await requester.api.get(`/shifts/${assignment.shiftId}`);
  expect(crew).toMatchObject([{ memberId: first.id }]);
});

test("a replacement in a 28-day rotation updates the officer's open calendar", async ({
  department,
  openApp,
}) => {
  const [requester] = await Promise.all(
    ['Léa Tremblay', 'Sofia Roy', 'Émile Côté', 'Camille Fortin'].map(async (name, teamIndex) => {
      const member = await addOperator(department, name);
      const dates = ROTATION_DAYS.map(day => addDays(MONDAY, (day - 1 + 7 * teamIndex) % 28));
      await Promise.all(dates.map(date => addAssignment(department, member, date)));
      return member;
    }),
  );
  const substitute = await addOperator(department, 'Noah Bouchard');
  const officer = await department.addMember({ displayName: 'Marc Gagnon', role: 'officer' });
  const calendarPage = await openApp(officer, `/calendar?view=week&date=${MONDAY}`, DESKTOP);
  const substitutePage = await openApp(substitute);
  await expect(calendarPage.getByText(/Tremblay/).first()).toBeVisible();
  await expect(calendarPage.getByText(/Bouchard/)).toHaveCount(0);
  await expect(substitutePage.getByText('Bonjour, Noah')).toBeVisible();

  const requesterPage = await openApp(requester);
  await requesterPage
    .getByRole('button', { name: /7\sh à 7\sh/ })
    .first()
    .click();
  await requestReplacement(requesterPage);
  await substitutePage.getByRole('button', { name: 'Accepter' }).click();

  await expect(calendarPage.getByText(/Bouchard/).first()).toBeVisible();
});
