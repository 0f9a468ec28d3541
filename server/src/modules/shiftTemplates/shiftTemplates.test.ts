import { beforeEach, expect, test } from 'vitest';
import { createTestDepartment, expectSuccess } from '../../../test/testDepartment.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { addShiftTemplate, readShift } from '../../../test/testShifts.ts';

const server = setUpTestServer();
let department, admin;

beforeEach(async () => {
  department = await createTestDepartment(server);
  ({ admin } = department);
});

function applyTemplate(template, date) {
  return expectSuccess(admin.post('/shifts', { templateId: template.id, date }));
}

test('a template for four members gives a confirmed shift with 0 of 4 slots filled', async () => {
  await applyTemplate(await addShiftTemplate(department), '2027-01-11');

  const { body } = await admin.get('/shifts?from=2027-01-11&to=2027-01-11');

  expect(body.items).toMatchObject([
    {
      name: 'Jour',
      status: 'confirmed',
      start: '2027-01-11T06:00:00-05:00',
      filledCount: 0,
      slotCount: 4,
    },
  ]);
});

test('a 24-hour template lasts 25 hours when the clocks go back', async () => {
  const template = await addShiftTemplate(department, { startTime: '07:00', durationHours: 24 });

  const shift = await applyTemplate(template, '2027-11-06');

  expect(shift).toMatchObject({ end: '2027-11-07T07:00:00-05:00', durationHours: 25 });
});

test('a start time that the clock change skips moves forward', async () => {
  const template = await addShiftTemplate(department, { startTime: '02:30' });

  const shift = await applyTemplate(template, '2027-03-14');

  expect(shift.start).toBe('2027-03-14T03:30:00-04:00');
});

test('an edit keeps the fields that it does not name', async () => {
  const template = await addShiftTemplate(department, { type: 'on_call' });

  const { body } = await admin.patch(`/shift-templates/${template.id}`, { startTime: '18:30' });

  expect(body).toEqual({ ...template, startTime: '18:30', endTime: '06:30' });
});

test('deleting a template keeps its shifts', async () => {
  const template = await addShiftTemplate(department);
  const shift = await applyTemplate(template, '2027-01-11');

  await expectSuccess(admin.delete(`/shift-templates/${template.id}`));

  expect(await readShift(admin, shift)).toMatchObject({ name: 'Jour', templateId: null });
});

test.each([
  ['more than 24 hours', { durationHours: 24.5 }, 400],
  ['an unknown skill', { requiredSkills: [{ skill: 'pilot', count: 1 }] }, 404],
])('a template with %s is refused', async (_description, changes, expectedStatus) => {
  const template = await addShiftTemplate(department);

  const response = await admin.patch(`/shift-templates/${template.id}`, changes);

  expect(response.status).toBe(expectedStatus);
});

test("an officer cannot change or use another station's template", async () => {
  const officer = await department.addMember({ role: 'officer' });
  const template = await addShiftTemplate(department, {
    stationId: (await department.addStation()).id,
  });

  const responses = [
    await officer.post('/shift-templates', template),
    await officer.patch(`/shift-templates/${template.id}`, { name: 'Soir' }),
    await officer.delete(`/shift-templates/${template.id}`),
    await officer.post('/shifts', { templateId: template.id, date: '2027-01-11' }),
  ];

  expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
});
