import { expectSuccess } from './testDepartment.ts';

export function postPpeItem(member, fields = {}) {
  return member.post('/ppe', {
    type: 'coat',
    serial: 'MA-1',
    manufactureDate: '2026-06-01',
    ...fields,
  });
}

export function addPpeItem(department, fields = {}) {
  return expectSuccess(postPpeItem(department.admin, fields));
}

export function postPpeEvent(member, item, type, fields = {}) {
  return member.post('/ppe-events', { itemIds: [item.id], type, ...fields });
}

export function postPpeInspection(member, item, { level = 'routine', ...fields } = {}) {
  return member.post('/inspections', {
    targetType: 'ppe',
    targetId: item.id,
    date: '2027-01-09',
    result: 'pass',
    details: { level },
    ...fields,
  });
}
