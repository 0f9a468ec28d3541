// Each workload makes acknowledged writes, and returns a function that checks them afterwards.
import { randomBytes, randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { addDays } from '../../server/src/time/calendarDate.ts';
import { createEmail } from '../support/apiClient.ts';
import { selectRows } from './databaseFaults.ts';

const IMPORT_ROW_COUNT = 200;
const TODAY = new Date().toISOString().slice(0, 10);

let shiftCount = 0;

function createUploadForm(fields, content) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new File([content], 'fichier'));
  return form;
}

/** Each shift has its own week, so every member is eligible for it. */
async function offerVacantSlot({ cluster, department: { admin, stationId } }) {
  shiftCount += 1;
  const date = addDays(TODAY, 7 * shiftCount);
  const { slots } = await cluster.callApi(admin, 'POST', '/shifts', {
    stationId,
    start: `${date}T08:00`,
    end: `${date}T16:00`,
    requiredSkills: [{ skill: 'firefighter_1', count: 1 }],
  });
  return cluster.callApi(admin, 'POST', '/replacements', { slotId: slots[0].id });
}

async function acceptConcurrently(context) {
  const { cluster, department, members } = context;
  const { id, shiftId, offeredTo } = await offerVacantSlot(context);
  const recipients = members.filter(member => offeredTo.includes(member.id));
  const replies = await Promise.all(
    recipients.map(member => cluster.sendRequest(member, 'POST', `/replacements/${id}/accept`)),
  );
  return async () => {
    const statuses = replies.map(({ status }) => status);
    const { assignments } = await cluster.callApi(department.admin, 'GET', `/shifts/${shiftId}`);
    expect(statuses.toSorted()).toEqual([200, 409, 409, 409, 409]);
    expect(assignments).toMatchObject([{ memberId: recipients[statuses.indexOf(200)].id }]);
  };
}

async function escalateRequest(context) {
  const { server, cluster, department, members } = context;
  const { id } = await offerVacantSlot(context);
  // Skips the two hours before the next batch.
  await selectRows(server, 'UPDATE replacement_requests SET next_batch_at = now() WHERE id = $1', [
    id,
  ]);
  await selectRows(
    server,
    `SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
     FROM graphile_worker._private_jobs
     WHERE payload #>> '{payload,requestId}' = $1 AND run_at < now() + interval '3 hours'`,
    [id],
  );
  return async () => {
    const { offeredTo } = await cluster.callApi(department.admin, 'GET', `/replacements/${id}`);
    expect(offeredTo.toSorted()).toEqual(members.map(member => member.id).toSorted());
  };
}

async function uploadDocument({ cluster, department: { admin } }) {
  const key = randomUUID();
  const content = `%PDF-1.4\n${randomBytes(250_000).toString('hex')}\n%%EOF\n`;
  await cluster.callApi(admin, 'POST', '/media', createUploadForm({ key }, content));
  return async () => {
    const { text } = await cluster.sendRequest(admin, 'GET', `/media/${key}`);
    expect(text === content, `content of media ${key}`).toBe(true);
  };
}

async function importBuildings({ server, cluster, department: { admin } }) {
  const street = `rue ${randomUUID()}`;
  const rows = Array.from(
    { length: IMPORT_ROW_COUNT },
    (_row, index) => `${index + 1} ${street};faible`,
  );
  const form = createUploadForm({ entityType: 'building' }, ['adresse;risque', ...rows].join('\n'));
  const { id } = await cluster.callApi(admin, 'POST', '/imports', form);
  await cluster.callApi(admin, 'POST', `/imports/${id}/commit`);
  return async () => {
    const query = 'SELECT count(*) FROM buildings WHERE address LIKE $1';
    expect(await selectRows(server, query, [`% ${street}`])).toEqual([{ count: IMPORT_ROW_COUNT }]);
  };
}

async function inviteMember({ server, cluster, department: { admin, stationId } }) {
  const email = createEmail();
  // A retry of a request that had been saved gets 409, since the address is then taken.
  await cluster.sendRequest(admin, 'POST', '/members', {
    displayName: email,
    email,
    role: 'firefighter',
    employment: 'part_time',
    stationIds: [stationId],
    skills: [],
  });
  return () => server.mail.takeMessage(email, /./);
}

export const WORKLOADS = {
  'concurrent accepts assign one member': acceptConcurrently,
  'an escalation reaches every member once': escalateRequest,
  'an acknowledged upload is intact': uploadDocument,
  'an import creates each row once': importBuildings,
  'an invitation is mailed': inviteMember,
};
