import { expectSuccess } from './testDepartment.ts';

export async function getActivityType({ admin }, name) {
  const { items } = await expectSuccess(admin.get('/activity-types'));
  return items.find(type => type.name === name);
}

/** By default a one-hour fire, whose type has a minimum of three hours. */
export async function postActivity(
  department,
  members,
  { author = department.admin, typeName = 'Incendie', ...fields } = {},
) {
  return author.post('/activities', {
    stationId: department.stationId,
    typeId: (await getActivityType(department, typeName)).id,
    start: '2026-12-29T14:00',
    end: '2026-12-29T15:00',
    memberIds: members.map(member => member.id),
    ...fields,
  });
}

export function addActivity(department, members, fields = {}) {
  return expectSuccess(postActivity(department, members, fields));
}
