import { beforeEach, expect, test } from 'vitest';
import { addAsset, listItems, putInspection } from '../../../test/testAssets.ts';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();
const NEW_CHECKLIST = {
  targetType: 'asset',
  name: 'Embarcation',
  sections: [{ title: 'Coque', items: [{ label: 'Bouchon de vidange' }] }],
};
let department, admin, checklistPath;

beforeEach(async () => {
  department = await createTestDepartment(server);
  admin = department.admin;
  checklistPath = `/checklists/${(await expectSuccess(admin.post('/checklists', NEW_CHECKLIST))).id}`;
});

test.each([
  ['fr', 'Autopompe'],
  ['en', 'Pumper'],
])('a department created in %s gets a checklist named %s', async (language, name) => {
  const other = await createTestDepartment(server, { language });
  expect(await listItems(other.admin, '/checklists')).toContainEqual(
    expect.objectContaining({ category: 'pumper', name }),
  );
});

test('a saved inspection keeps its wording after its checklist is deleted', async () => {
  const wording = {
    checklistName: 'Embarcation',
    checklist: [{ section: 'Coque', item: 'Bouchon de vidange', ok: true }],
  };
  await putInspection(admin, await addAsset(department), wording);
  await expectSuccess(admin.delete(checklistPath));
  expect(await listItems(admin, '/inspections')).toMatchObject([wording]);
});

test('an edit of an outdated version is refused', async () => {
  await expectSuccess(admin.patch(checklistPath, { name: 'Bateau', version: 1 }));
  expect((await admin.patch(checklistPath, { name: 'Canot', version: 1 })).body.code).toBe(
    'version_conflict',
  );
});

test('two checklists of one target type cannot share a name', async () => {
  expect((await admin.post('/checklists', NEW_CHECKLIST)).body.code).toBe('checklist_name_taken');
});

test.each(['firefighter', 'prevention'])('role %s cannot edit an asset checklist', async role => {
  const member = await department.addMember({ role });
  expect((await member.patch(checklistPath, { name: 'Bateau' })).status).toBe(403);
});
