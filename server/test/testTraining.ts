import { randomUUID } from 'node:crypto';
import { expectSuccess } from './testDepartment.ts';

export function addCourse({ admin }, fields = {}) {
  return expectSuccess(
    admin.post('/courses', {
      name: 'Premiers soins',
      mandatory: true,
      validityMonths: 36,
      ...fields,
    }),
  );
}

export function addCertification({ admin }, member, fields = {}) {
  return expectSuccess(
    admin.post('/certifications', {
      memberId: member.id,
      name: 'Premiers soins',
      issuedOn: '2024-06-01',
      ...fields,
    }),
  );
}

export function putAttendance(client, course, members, { id = randomUUID(), ...fields } = {}) {
  return client.put(`/attendance-sheets/${id}`, {
    courseId: course.id,
    completedOn: '2027-01-08',
    hours: 3,
    memberIds: members.map(member => member.id),
    ...fields,
  });
}

export async function listOwnCertifications(member) {
  return (await expectSuccess(member.get(`/certifications?memberId=${member.id}`))).items;
}
