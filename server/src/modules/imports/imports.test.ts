import { beforeEach, describe, expect, test } from 'vitest';
import { createTestDepartment } from '../../../test/testDepartment.ts';
import {
  downloadFile,
  importFile,
  listItems,
  previewImport,
  uploadImportFile,
} from '../../../test/testImports.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { DAY_MS } from '../../time/duration.ts';

const POINTS = ['nom;lat;lng', 'B-1;45,5;-75,7', 'B-2;45,6;-75,8'];
const server = setUpTestServer();
let department, admin;

beforeEach(async () => {
  department = await createTestDepartment(server);
  admin = department.admin;
});

describe('preview', () => {
  test('creates no record', async () => {
    await previewImport(server, admin, 'water_point', POINTS);
    expect(await listItems(admin, '/water-points')).toEqual([]);
  });

  test("reports a rejected row's number, column, value and cause in the member's language", async () => {
    const member = await department.addMember({ role: 'prevention', language: 'en' });
    const lines = ['Hydrants', '', 'Name,Lat,Long', 'H-1,45.5,75.7'];
    expect((await previewImport(server, member, 'water_point', lines)).errors).toEqual([
      {
        row: 4,
        column: 'Long',
        value: '75.7',
        code: 'coordinates_unsigned',
        message: 'The longitude must be negative.',
      },
    ]);
  });

  test('offers the rejected rows as a file', async () => {
    const { id } = await previewImport(server, admin, 'member', ['Nom;Courriel', 'Luc Roy;luc@']);
    expect(String(await downloadFile(server, admin, `/imports/${id}/errors`))).toContain(
      '2;Courriel;luc@;Ce courriel n’est pas valide.',
    );
  });

  test('a file over 50 MB is refused with the limit', async () => {
    const content = Buffer.alloc(50 * 1024 * 1024 + 1);
    const response = await uploadImportFile(server, admin, 'station', content);
    expect(response.body).toMatchObject({ status: 413, parameters: { maxMegabytes: 50 } });
  });
});

describe('mapping', () => {
  test('chosen columns and a fixed value replace the suggestion', async () => {
    const mapping = [
      { key: 'address', columnIndexes: [1, 0] },
      { key: 'riskLevel', fixedValue: 'high' },
    ];
    await importFile(server, admin, 'building', ['Chemin;Porte', 'rue Roy;12'], { mapping });
    expect(await listItems(admin, '/buildings')).toMatchObject([
      { address: '12 rue Roy', riskLevel: 'high' },
    ]);
  });

  test('a building without a risk column is rejected, not given a default risk', async () => {
    const { errors } = await previewImport(server, admin, 'building', ['Adresse', '12 rue Roy']);
    expect(errors).toMatchObject([{ column: 'Risque', code: 'required' }]);
  });

  test('the feminine form of a default rank is recognized', async () => {
    await importFile(server, admin, 'member', ['Nom;Grade', 'Zoé Côté;pompière']);
    expect(await listItems(admin, '/members?search=zoe')).toMatchObject([{ rank: 'Pompier' }]);
  });

  test('an unknown text can stand for an option', async () => {
    const mapping = [{ key: 'rank', replacements: [{ text: 'Lt', value: 'Lieutenant' }] }];
    await importFile(server, admin, 'member', ['Nom;Grade', 'Luc Roy;Lt'], { mapping });
    expect(await listItems(admin, '/members?search=roy')).toMatchObject([{ rank: 'Lieutenant' }]);
  });

  test('a column that the file lacks is refused', async () => {
    const { id } = await previewImport(server, admin, 'water_point', POINTS);
    const mapping = [{ key: 'address', columnIndexes: [3] }];
    expect((await admin.patch(`/imports/${id}`, { mapping })).status).toBe(400);
  });
});

describe('commit', () => {
  test('creates the valid rows and counts the others', async () => {
    expect(await importFile(server, admin, 'water_point', [...POINTS, 'B-3;;'])).toMatchObject({
      createdRowCount: 2,
      duplicateRowCount: 0,
      rejectedRowCount: 1,
    });
  });

  test('is refused while a question is open', async () => {
    const { id } = await previewImport(server, admin, 'member', 'Nom;Embauche\nLuc;03/04/2020');
    expect((await admin.post(`/imports/${id}/commit`)).body.code).toBe('import_answer_required');
  });

  test('a retry returns the first result', async () => {
    const { id } = await previewImport(server, admin, 'water_point', POINTS);
    await admin.post(`/imports/${id}/commit`);
    expect((await admin.post(`/imports/${id}/commit`)).body.createdRowCount).toBe(2);
  });

  test('concurrent imports of one file create its records once', async () => {
    await Promise.all([1, 2].map(() => importFile(server, admin, 'water_point', POINTS)));
    expect(await listItems(admin, '/water-points')).toHaveLength(2);
  });

  test('reports its progress', async () => {
    const { id } = await previewImport(server, admin, 'water_point', POINTS);
    await admin.post(`/imports/${id}/commit`);
    expect((await admin.get(`/imports/${id}/progress`)).body).toEqual({ progress: 1 });
  });

  test('the uploaded file is deleted after a day', async () => {
    const { id } = await previewImport(server, admin, 'water_point', POINTS);
    await server.advanceClock(DAY_MS);
    const { mediaStorage } = server.dependencies;
    expect(await mediaStorage.openFile(`${department.id}/imports/${id}/source`)).toBeUndefined();
    expect((await admin.post(`/imports/${id}/commit`)).status).toBe(404);
  });
});

describe('permissions', () => {
  test.each([
    ['firefighter', 'asset'],
    ['officer', 'member'],
    ['officer', 'building'],
    ['prevention', 'ppe'],
  ])('role %s can neither import nor export %s', async (role, entityType) => {
    const member = await department.addMember({ role });
    expect((await uploadImportFile(server, member, entityType, POINTS)).status).toBe(403);
    expect((await member.get(`/tables/${entityType}`)).status).toBe(403);
  });

  test("another member's import is not found", async () => {
    const { id } = await previewImport(server, admin, 'water_point', POINTS);
    const other = await department.addMember({ role: 'admin' });
    expect((await other.post(`/imports/${id}/commit`)).status).toBe(404);
  });

  describe('of an officer over another station', () => {
    const CERTIFICATIONS = ['Membre;Cours;Obtention', 'Luc Roy;RCR;2026-01-01'];
    let officer;

    beforeEach(async () => {
      const station = await department.addStation();
      await department.addMember({ displayName: 'Luc Roy', stationIds: [station.id] });
      officer = await department.addMember({ role: 'officer' });
    });

    test.each([
      ['asset', ['Nom;Caserne', 'Citerne 602;2'], 'station_not_managed'],
      [
        'ppe',
        ['Type;Série;Fabrication;Porteur', 'Casque;C1;2024-05;Luc Roy'],
        'member_not_managed',
      ],
      ['certification', CERTIFICATIONS, 'member_not_managed'],
    ])('its %s row is rejected', async (entityType, lines, code) => {
      const { errors } = await previewImport(server, officer, entityType, lines);
      expect(errors).toMatchObject([{ code }]);
    });

    test('its certifications are not exported', async () => {
      await importFile(server, admin, 'certification', CERTIFICATIONS);
      const content = await downloadFile(server, officer, '/tables/certification?format=csv');
      expect(String(content)).not.toContain('Luc Roy');
    });
  });
});
