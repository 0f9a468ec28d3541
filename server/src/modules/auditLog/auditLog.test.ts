import { beforeAll, describe, expect, test, vi } from 'vitest';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { expectRefusal } from '../../../test/testReplacements.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addAssignment, addShift } from '../../../test/testShifts.ts';
import { WORDINGS } from './describeEvent.ts';
import { COLUMN_LABELS } from './wording/columns.ts';
import { VALUE_LABELS } from './wording/values.ts';

const server = setUpTestServer();

describe('the wording', () => {
  let columns;

  beforeAll(async () => {
    ({ rows: columns } = await server.dependencies.database.pool.query(`
      SELECT tgrelid::regclass::text AS "tableName", attname AS "columnName",
        ARRAY(SELECT enumlabel::text FROM pg_enum WHERE enumtypid = atttypid) AS "enumValues"
      FROM pg_trigger JOIN pg_attribute ON attrelid = tgrelid AND attnum > 0
      WHERE tgname LIKE 'record\\_%'
    `));
  });

  test.each(['fr', 'en'])('covers every tracked table in %s', language => {
    const trackedTables = new Set(columns.map(column => column.tableName));
    expect(Object.keys(WORDINGS[language].records).sort()).toEqual([...trackedTables].sort());
  });

  test.each(['fr', 'en'])('refers to existing columns only in %s', language => {
    const existing = columns.map(({ tableName, columnName }) => `${tableName}.${columnName}`);
    const referenced = Object.entries(WORDINGS[language].records).flatMap(
      ([tableName, [, phrase]]) =>
        [...phrase.matchAll(/\{(\w+)\}/g)].map(([, columnName]) => `${tableName}.${columnName}`),
    );
    expect(referenced.filter(name => !existing.includes(name))).toEqual([]);
  });

  test('covers every enum value of a displayed column', () => {
    const displayedValues = columns
      .filter(
        ({ tableName, columnName }) =>
          COLUMN_LABELS[`${tableName}.${columnName}`] ?? COLUMN_LABELS[columnName],
      )
      .flatMap(column => column.enumValues);
    expect(displayedValues.filter(value => !VALUE_LABELS[value])).toEqual([]);
  });
});

describe('the audit log', () => {
  let admin, officer, member, stationId;

  const readPage = query => expectSuccess(admin.get(`/audit-events?${query}`));
  const listSentences = async query => (await readPage(query)).items.map(event => event.sentence);

  beforeAll(async () => {
    const department = await createTestDepartment(server);
    ({ admin, stationId } = department);
    await expectSuccess(admin.patch(`/stations/${stationId}`, { address: '1, rue du Pont' }));
    officer = await department.addMember({ displayName: 'Marc Gagnon', role: 'officer' });
    member = await department.addMember({ displayName: 'Émile Côté' });
    await addAssignment({ admin: officer }, await addShift(department), member);
    vi.setSystemTime('2027-01-10T23:30:00-05:00');
    await expectSuccess(
      admin.patch(`/members/${member.id}`, { employment: 'full_time', rank: 'Lieutenant' }),
    );
  });

  test.each([
    ['fr', /^Marc Gagnon a ajouté l’affectation d’Émile Côté du 12 janvier 2027 à 8\sh$/],
    ['en', /^Marc Gagnon added Émile Côté’s assignment on January 12, 2027 at 08:00$/],
  ])('states who changed what in %s', async (language, expected) => {
    expect(await listSentences(`recordType=assignments&language=${language}`)).toEqual([
      expect.stringMatching(expected),
    ]);
  });

  test('lists the changed values by name', async () => {
    expect((await readPage('limit=1')).items[0].changes).toEqual([
      { label: 'Grade', before: null, after: 'Lieutenant' },
      { label: 'Statut d’emploi', before: 'Temps partiel', after: 'Temps plein' },
    ]);
  });

  test('filtered by member, has the changes that they made and those to their records', async () => {
    const sentences = await listSentences(`memberId=${officer.id}`);
    expect(sentences.filter(sentence => !sentence.includes('Marc Gagnon'))).toEqual([]);
    expect(sentences[0]).toMatch(/^Marc Gagnon a ajouté l’affectation/);
    expect(sentences).toContain('Hélène Bergeron a ajouté le profil de Marc Gagnon');
  });

  test("filtered by record, has that record's history", async () => {
    const { items } = await readPage(`recordId=${stationId}`);
    expect(items).toMatchObject([{ action: 'updated' }, { action: 'created' }]);
  });

  test("filtered by date, uses the department's time zone", async () => {
    expect(await listSentences('from=2027-01-10&to=2027-01-10')).toEqual([
      'Hélène Bergeron a modifié le profil d’Émile Côté',
    ]);
  });

  test('continues a page among events of the same instant', async () => {
    const firstPage = await readPage('limit=3');
    const secondPage = await readPage(`limit=3&cursor=${firstPage.nextCursor}`);
    expect([...firstPage.items, ...secondPage.items]).toEqual((await readPage('limit=6')).items);
  });

  test('is for administrators only', async () => {
    await expectRefusal(officer.get('/audit-events'), 403, 'not_permitted');
  });
});

test('a deactivation is worded as such', async () => {
  const { admin, addMember } = await createTestDepartment(server);
  const { id } = await addMember({ displayName: 'Luc Roy' });
  await expectSuccess(admin.post(`/members/${id}/deactivate`));
  const { items } = await expectSuccess(admin.get(`/audit-events?recordId=${id}`));
  expect(items[0].sentence).toBe('Hélène Bergeron a désactivé le profil de Luc Roy');
});
