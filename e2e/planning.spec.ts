import { expect, test } from './support/fixtures.ts';

/** The accessible role and name of each control to tap, in order. */
const TAPS = [
  ['button', 'Remplir le mois'],
  ['button', 'Ajouter une rotation'],
  ['checkbox', /^Jour/],
  ['button', 'Enregistrer'],
  ['button', 'Créer 28 quarts'],
  ['button', 'Proposer des affectations'],
  ['button', 'Appliquer'],
  ['button', 'Publier le mois'],
  ['button', 'Publier'],
];

test('an officer goes from an empty month to a published, staffed one in nine taps', async ({
  department,
  openApp,
}) => {
  const { admin, stationId, addMember } = department;
  const officer = await addMember({
    displayName: 'Marc Gagnon',
    role: 'officer',
    employment: 'full_time',
  });
  const template = { name: 'Jour', startTime: '06:00', durationHours: 12 };
  await admin.api.post('/shift-templates', {
    ...template,
    stationId,
    requiredSkills: [{ skill: null, count: 1 }],
  });
  const page = await openApp(officer, '/calendar?date=2035-02-01');
  await expect(page.getByText('Aucun quart ce mois-ci')).toBeVisible();

  for (const [role, name] of TAPS) await page.getByRole(role, { name, exact: true }).click();

  await expect(page.getByText('Horaire publié')).toBeVisible();
  const { items: shifts } = await officer.api.get('/shifts?from=2035-02-01&to=2035-02-28');
  expect(shifts).toMatchObject(Array(28).fill({ status: 'confirmed', filledCount: 1 }));
});
