import { beforeEach, describe, expect, test } from 'vitest';
import { readWorkbookTable } from '../../../../test/exportReaders.ts';
import { createTestDepartment, expectSuccess } from '../../../../test/testDepartment.ts';
import {
  downloadFile,
  importFile,
  listItems,
  previewImport,
} from '../../../../test/testImports.ts';
import { setUpTestServer } from '../../../../test/testServer.ts';

/** Each table as its French CSV export has it, in an order that resolves every reference. */
const TABLES = {
  station: ['Nom;Adresse', 'Caserne 1;', "Caserne 2;'=1+1"],
  member: [
    'Nom;Courriel;Téléphone;Matricule;Rôle;Grade;Emploi;Casernes;Compétences;Date d’embauche;Date de nomination;Langue',
    `Luc Roy;luc@tocsin.test;'+1 819 555-0100;007;Officier;Lieutenant;Temps plein;"Caserne 1; Caserne 2";"Officier; Pompier I";2010-03-04;2020-01-02;Anglais`,
    'Luc Roy;;;008;Pompier;;Temps partiel;;;;;Français',
  ],
  asset: [
    'Nom;Caserne;Type;Catégorie;Numéro de série;Modèle;Année;État;Intervalle d’entretien (jours);Dernier entretien;Notes',
    `Autopompe 201;Caserne 2;Véhicule;Autopompe;0042;Saber;2019;Hors service;180;2026-10-17;"'- pneus\n- freins"`,
  ],
  ppe: [
    'Type;Numéro de série;Date de fabrication;Porteur;Caserne;État;Fabricant;Modèle;Taille;Date de retrait;Dernière inspection avancée;Coût de remplacement;Notes',
    "Manteau;M-1;2022-05-01;Luc Roy (007);Caserne 1;Réparation;Innotex;Energy;44;2031-05-01;2026-06-01;1850,5;'@atelier",
    'Casque;C-1;2015-05-01;Luc Roy (008);;Retiré;;;;2025-05-01;;;',
  ],
  certification: [
    'Membre;Certification;Date d’obtention;Date d’expiration',
    'Luc Roy (007);RCR;2025-03-04;2028-03-04',
  ],
  building: [
    'Adresse;Municipalité;Nom;Risque;Usage;Caserne;Propriétaire;Adresse du propriétaire;Latitude;Longitude;Dernière inspection;Intervalle d’inspection (mois);Notes',
    "12 rue Roy;Val-Boisé;École;Très élevé;Réunion ou enseignement;Caserne 1;CSS;1 rue Principale;45,501;-75,739;2026-02-03;6;''=texte",
  ],
  water_point: [
    'Numéro ou nom;Type;Latitude;Longitude;Adresse;État;Caserne;Débit (L/min);Volume (L);Dernière inspection;Intervalle d’inspection (mois);Notes d’accès',
    '04;Réservoir;45,500612;-75,738712;Rang 4;Restreint;Caserne 2;1900,5;45000;2026-11-12;3;Clé au garage',
  ],
};
const PPE_HEADER = 'Type;Série;Fabrication;Porteur';

const server = setUpTestServer();
let department, admin;

beforeEach(async () => {
  department = await createTestDepartment(server);
  admin = department.admin;
});

describe('members', () => {
  test('a name split over columns is joined, with the suggested defaults', async () => {
    await importFile(server, admin, 'member', ['NOM,PRÉNOM', 'Roy,Luc']);
    expect(await listItems(admin, '/members?search=roy')).toMatchObject([
      { displayName: 'Luc Roy', role: 'firefighter', stationIds: [department.stationId] },
    ]);
  });

  test('no invitation is sent', async () => {
    await importFile(server, admin, 'member', ['Nom;Courriel', 'Luc Roy;luc@tocsin.test']);
    await server.runDueJobs();
    expect(await listItems(admin, '/members?search=roy')).toMatchObject([{ invitedAt: null }]);
    expect(server.mailer.messages).toEqual([]);
  });

  test('invitations are sent once, on request', async () => {
    const lines = ['Nom;Courriel', 'Luc Roy;luc@tocsin.test', 'Zoé Côté;'];
    const { id } = await previewImport(server, admin, 'member', lines);
    for (const action of ['commit', 'invitations', 'invitations']) {
      await expectSuccess(admin.post(`/imports/${id}/${action}`));
      await server.runDueJobs();
    }
    expect(server.mailer.messages).toMatchObject([{ to: 'luc@tocsin.test' }]);
  });

  test("another member's email is rejected", async () => {
    const lines = ['Nom;Courriel', 'Hélène Bergeron;', `Luc Roy;${admin.email}`];
    expect((await previewImport(server, admin, 'member', lines)).errors).toMatchObject([
      { column: 'Courriel', message: 'Cette valeur appartient déjà à Hélène Bergeron.' },
    ]);
  });

  test('a name matches an existing member when no identifier differs', async () => {
    const lines = ['Nom;Matricule', 'BERGERON, Helene;12'];
    expect((await previewImport(server, admin, 'member', lines)).duplicateRowCount).toBe(1);
  });
});

describe('PPE', () => {
  test('an item retires ten years after its month of manufacture', async () => {
    await importFile(server, admin, 'ppe', [PPE_HEADER, 'Casque;C-1;05/2024;']);
    expect(await listItems(admin, '/ppe')).toMatchObject([{ retirementDate: '2034-05-01' }]);
  });

  test('an expired item is not issued', async () => {
    const lines = [PPE_HEADER, 'Casque;C-1;2015-05;Hélène Bergeron'];
    const { errors } = await previewImport(server, admin, 'ppe', lines);
    expect(errors).toMatchObject([{ column: 'Porteur', code: 'ppe_retired' }]);
  });

  test('a repeated serial number is rejected', async () => {
    const lines = [PPE_HEADER, 'Casque;C-1;2024-05;', 'Casque;C-1;2024-05;'];
    const { errors } = await previewImport(server, admin, 'ppe', lines);
    expect(errors).toMatchObject([{ row: 3, message: 'Cette ligne répète la ligne 2.' }]);
  });

  test('gloves of one lot are counted against those already stored', async () => {
    const line = 'Gants;LOT-7;2024-05;';
    await importFile(server, admin, 'ppe', [PPE_HEADER, line, line]);
    const result = await importFile(server, admin, 'ppe', [PPE_HEADER, line, line, line]);
    expect(result).toMatchObject({ createdRowCount: 1, duplicateRowCount: 2 });
  });
});

test("a certification takes its course's validity", async () => {
  await expectSuccess(admin.post('/courses', { name: 'Premier répondant', validityMonths: 36 }));
  const lines = ['Courriel;Cours;Obtention', `${admin.email};premier repondant;2026-03-04`];
  await importFile(server, admin, 'certification', lines);
  expect(await listItems(admin, '/certifications')).toMatchObject([
    { name: 'Premier répondant', expiresOn: '2029-03-04' },
  ]);
});

test('a Type column of categories also gives the kind of asset', async () => {
  await importFile(server, admin, 'asset', ['Unité;Type', '201;Autopompe']);
  expect(await listItems(admin, '/assets')).toMatchObject([
    { kind: 'vehicle', category: 'pumper' },
  ]);
});

describe('exports', () => {
  beforeEach(async () => {
    for (const [entityType, lines] of Object.entries(TABLES)) {
      await importFile(server, admin, entityType, lines);
    }
  });

  test.each(['format=csv&language=fr', 'format=xlsx&language=en'])(
    'with %s import unchanged into another department',
    async query => {
      const { admin: other } = await createTestDepartment(server, { displayName: 'Zoé Côté' });
      for (const [entityType, lines] of Object.entries(TABLES)) {
        const content = await downloadFile(server, admin, `/tables/${entityType}?${query}`);
        await importFile(server, other, entityType, content);
        const copy = await downloadFile(server, other, `/tables/${entityType}?format=csv`);
        expect(String(copy).trim().split('\r\n')).toEqual(expect.arrayContaining(lines));
      }
    },
  );

  test('create no duplicate in their own department', async () => {
    for (const entityType of Object.keys(TABLES)) {
      const content = await downloadFile(server, admin, `/tables/${entityType}`);
      expect(await importFile(server, admin, entityType, content), entityType).toMatchObject({
        createdRowCount: 0,
        rejectedRowCount: 0,
      });
    }
  });

  test('keep a formula as text in a workbook', async () => {
    const { rows } = await readWorkbookTable(await downloadFile(server, admin, '/tables/station'));
    expect(rows[1].Adresse).toBe('=1+1');
  });
});

test('a template has the headers of the export and no row', async () => {
  const content = await downloadFile(server, admin, '/tables/member/template?format=csv');
  expect(String(content).trim()).toBe(TABLES.member[0]);
});
