import { beforeEach, expect, test } from 'vitest';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { PDF_CONTENT, uploadFile } from '../../../test/testMedia.ts';
import { addPpeItem, postPpeEvent, postPpeInspection } from '../../../test/testPpe.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const FULL_ACCESS = { inspectionCount: 1, deficiencyCount: 1, detailStatus: 200, photoStatus: 200 };
const NO_ACCESS = { inspectionCount: 0, deficiencyCount: 0, detailStatus: 403, photoStatus: 403 };

const server = setUpTestServer();
let department, wearer, item, inspection;

beforeEach(async () => {
  department = await createTestDepartment(server);
  wearer = await department.addMember();
  item = await addPpeItem(department, { memberId: wearer.id });
  const { key } = await expectSuccess(uploadFile(server, department.admin, PDF_CONTENT));
  inspection = await expectSuccess(
    postPpeInspection(department.admin, item, { result: 'deficiency', photoKeys: [key] }),
  );
});

async function getAccess(member) {
  return {
    inspectionCount: (await member.get('/inspections')).body.items.length,
    deficiencyCount: (await member.get(`/deficiencies?targetId=${item.id}`)).body.items.length,
    detailStatus: (await member.get(`/inspections/${inspection.id}`)).status,
    photoStatus: (await member.get(`/media/${inspection.photoKeys[0]}`)).status,
  };
}

test('the wearer reads the inspections, deficiencies and photos of their item', async () => {
  expect(await getAccess(wearer)).toEqual(FULL_ACCESS);
});

test('an officer reads them', async () => {
  expect(await getAccess(await department.addMember({ role: 'officer' }))).toEqual(FULL_ACCESS);
});

test.each(['firefighter', 'prevention'])('another member with role %s does not', async role => {
  expect(await getAccess(await department.addMember({ role }))).toEqual(NO_ACCESS);
});

test('access follows the item to its next wearer', async () => {
  const nextWearer = await department.addMember();
  await expectSuccess(postPpeEvent(department.admin, item, 'issued', { memberId: nextWearer.id }));
  expect(await getAccess(nextWearer)).toEqual(FULL_ACCESS);
  expect(await getAccess(wearer)).toEqual(NO_ACCESS);
});
