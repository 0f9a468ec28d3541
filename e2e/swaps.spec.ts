import { expect, test } from './support/fixtures.ts';

async function addStaffedShift({ admin, stationId, addMember }, displayName, date) {
  const member = await addMember({ displayName, employment: 'full_time' });
  const shift = await admin.api.post('/shifts', {
    stationId,
    start: `${date}T07:00`,
    end: `${date}T19:00`,
    requiredSkills: [{ skill: null, count: 1 }],
  });
  await admin.api.post('/assignments', { shiftId: shift.id, memberId: member.id });
  return { member, shift };
}

test('two members swap their shifts', async ({ department, openApp }) => {
  const monday = await addStaffedShift(department, 'Léa Tremblay', '2035-01-15');
  const friday = await addStaffedShift(department, 'Noah Bouchard', '2035-01-19');
  const colleaguePage = await openApp(friday.member, '/replacements');
  const proposerPage = await openApp(monday.member, `/shifts/${monday.shift.id}`);

  await proposerPage.getByRole('button', { name: 'Proposer un échange' }).click();
  await proposerPage.getByRole('button', { name: 'Noah Bouchard' }).click();
  await proposerPage.getByRole('button', { name: 'Envoyer la proposition' }).click();
  await colleaguePage.getByRole('button', { name: '15 janvier contre 19 janvier' }).click();
  await colleaguePage.getByRole('button', { name: 'Accepter' }).click();

  await expect(proposerPage.getByText('L’horaire des deux membres est à jour.')).toBeVisible();
  const { crew } = await monday.member.api.get(`/shifts/${friday.shift.id}`);
  expect(crew).toMatchObject([{ displayName: 'Léa Tremblay' }]);
});
