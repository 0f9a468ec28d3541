import { beforeEach, expect, test } from 'vitest';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { PDF_CONTENT, uploadFile } from '../../../test/testMedia.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();
let department, firefighter;

beforeEach(async () => {
  department = await createTestDepartment(server);
  firefighter = await department.addMember();
});

async function addDocument(author) {
  const { key } = await expectSuccess(uploadFile(server, author, PDF_CONTENT));
  return expectSuccess(
    author.post('/member-documents', {
      memberId: firefighter.id,
      title: 'Permis',
      documentKey: key,
    }),
  );
}

async function getReadStatuses(reader) {
  const { documentKey } = await addDocument(department.admin);
  const list = await reader.get(`/member-documents?memberId=${firefighter.id}`);
  const file = await reader.get(`/media/${documentKey}`);
  return { list: list.status, file: file.status };
}

test('a member reads their own documents', async () => {
  expect(await getReadStatuses(firefighter)).toEqual({ list: 200, file: 200 });
});

test("an officer of the member's station reads their documents", async () => {
  const officer = await department.addMember({ role: 'officer' });
  expect(await getReadStatuses(officer)).toEqual({ list: 200, file: 200 });
});

test("an officer of another station cannot read a member's documents", async () => {
  const station = await department.addStation();
  const officer = await department.addMember({ role: 'officer', stationIds: [station.id] });
  expect(await getReadStatuses(officer)).toEqual({ list: 403, file: 403 });
});

test("a colleague cannot read a member's documents", async () => {
  expect(await getReadStatuses(await department.addMember())).toEqual({ list: 403, file: 403 });
});

test('a member cannot delete a document that an administrator filed', async () => {
  const { id } = await addDocument(department.admin);
  expect((await firefighter.delete(`/member-documents/${id}`)).status).toBe(403);
});

test('deleting a document ends access to its file', async () => {
  const { id, documentKey } = await addDocument(firefighter);
  await expectSuccess(firefighter.delete(`/member-documents/${id}`));
  expect((await department.admin.get(`/media/${documentKey}`)).status).toBe(403);
});

test("a member cannot change another member's photo", async () => {
  const response = await firefighter.put(`/members/${department.admin.id}/photo`, {
    photoKey: null,
  });
  expect(response.status).toBe(403);
});
