import { expect, test } from './support/fixtures.ts';

const WITH_PERMISSION = { permissions: ['notifications'] };
const SHIFT_DATE = new Date(Date.now() + 7 * 86_400_000).toISOString().slice(0, 10);

/** The administrator asks for a replacement, which is offered to every full-time member. */
async function requestReplacement({ admin, stationId }) {
  const shift = await admin.api.post('/shifts', {
    stationId,
    start: `${SHIFT_DATE}T08:00`,
    end: `${SHIFT_DATE}T20:00`,
    requiredSkills: [{ skill: null, count: 1 }],
  });
  const assignment = await admin.api.post('/assignments', {
    shiftId: shift.id,
    memberId: admin.id,
  });
  return admin.api.post('/replacements', { assignmentId: assignment.id });
}

function expectNotificationTitles(page, expectedTitles) {
  const listTitles = () =>
    page.evaluate(async () => {
      const registrations = await navigator.serviceWorker.getRegistrations();
      const notifications = await Promise.all(registrations.map(item => item.getNotifications()));
      return notifications.flat().map(({ title }) => title);
    });
  return expect.poll(listTitles).toEqual(expectedTitles);
}

async function receiveOffer(department, openApp) {
  const member = await department.addMember({
    displayName: 'Léa Tremblay',
    employment: 'full_time',
  });
  const page = await openApp(member, '/alerts', WITH_PERMISSION);
  await expect(page.getByText('Aucune alerte')).toBeVisible();
  const request = await requestReplacement(department);
  await expectNotificationTitles(page, ['Remplacement offert']);
  return { member, page, request };
}

test('an offer arrives live, as a notification and in the alert centre', async ({
  department,
  openApp,
}) => {
  const { page } = await receiveOffer(department, openApp);
  await expect(page.getByRole('button', { name: /Remplacement offert.*Non lue/ })).toBeVisible();
});

test('an offer that a colleague accepts leaves the tray', async ({ department, openApp }) => {
  const colleague = await department.addMember({
    displayName: 'Noah Roy',
    employment: 'full_time',
  });
  const { page, request } = await receiveOffer(department, openApp);
  await colleague.api.post(`/replacements/${request.id}/accept`);
  await expectNotificationTitles(page, []);
});

test('the notification’s Accept button fills the request', async ({ department, openApp }) => {
  const { member, page, request } = await receiveOffer(department, openApp);
  const worker = page
    .context()
    .serviceWorkers()
    .find(item => item.url().includes('notificationWorker'));
  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    self.dispatchEvent(
      new NotificationEvent('notificationclick', { notification, action: 'accept' }),
    );
  });
  await expect
    .poll(() => department.admin.api.get(`/replacements/${request.id}`))
    .toMatchObject({ status: 'filled', filledBy: member.id });
});
