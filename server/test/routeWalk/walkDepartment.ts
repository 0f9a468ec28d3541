import pg from 'pg';
import { afterAll, beforeAll, vi } from 'vitest';
import { createDemoDepartment } from '../../dev/demo/index.ts';
import { TEST_LOGINS } from '../../dev/demo/testLogins.ts';
import * as pdfRenderer from '../../src/pdf/renderPdf.ts';
import { createClient, expectSuccess } from '../testDepartment.ts';
import { setUpTestServer } from '../testServer.ts';
import { prepareRecords } from './demoRecords.ts';

/** All serve the first station, except `otherOfficer`. */
const CALLER_EMAILS = {
  ...Object.fromEntries(Object.values(TEST_LOGINS).map(({ role, email }) => [role, email])),
  colleague: 'sofia.roy@tocsin.test',
  otherOfficer: 'patrick.ouellet@tocsin.test',
};

/** Its PDFs are their definitions in JSON, which a test can search and which need no process. */
export function setUpWalkServer() {
  beforeAll(() => {
    vi.spyOn(pdfRenderer, 'renderPdf').mockImplementation(async document =>
      Buffer.from(JSON.stringify(document)),
    );
  });
  afterAll(() => vi.restoreAllMocks());
  return setUpTestServer();
}

/** A member, with the headers of their requests and with setup requests that must succeed. */
async function createCaller(server, departmentId, email) {
  const client = await createClient(server, email);
  const headers = {
    Authorization: `Bearer ${await client.createAccessToken()}`,
    'X-Department-Id': departmentId,
  };
  const createSender = method => (path, body?) =>
    expectSuccess(client[method](path, body, headers));
  const [get, post, patch] = ['get', 'post', 'patch'].map(createSender);
  const { memberships } = await get('/me');
  return {
    ...memberships.find(({ department }) => department.id === departmentId).member,
    headers,
    get,
    post,
    patch,
    create: async (path, body) => (await post(path, body)).id,
    upload: (path, content, fileName, fields = {}) => {
      const request = server.createRequest().post(path).set(headers).field(fields);
      return expectSuccess(request.attach('file', Buffer.from(content), fileName));
    },
  };
}

export async function createWalkDepartment(server) {
  const id = await createDemoDepartment(server.dependencies);
  const callers = {};
  for (const [name, email] of Object.entries(CALLER_EMAILS)) {
    callers[name] = await createCaller(server, id, email);
  }
  return { id, callers, ids: await prepareRecords(server, id, callers) };
}

/** Turns every later commit into a rollback, so that each request finds the same records. */
export function rollBackTransactions() {
  const { query } = pg.Client.prototype;
  return vi.spyOn(pg.Client.prototype, 'query').mockImplementation(function (statement, ...rest) {
    const isCommit = statement === 'COMMIT';
    return query.call(
      this,
      isCommit ? 'SET CONSTRAINTS ALL IMMEDIATE; ROLLBACK' : statement,
      ...rest,
    );
  });
}

async function listDepartmentTables(pool) {
  const { rows } = await pool.query(`
    SELECT table_name AS name, bool_or(column_name = 'id' AND data_type = 'uuid') AS "hasId"
    FROM information_schema.columns
    WHERE table_name IN (SELECT tablename FROM pg_tables WHERE schemaname = 'public')
    GROUP BY table_name HAVING bool_or(column_name = 'department_id')`);
  return rows;
}

export async function listRecordIds(server, departmentId) {
  const { pool } = server.dependencies.database;
  const selects = (await listDepartmentTables(pool))
    .filter(({ hasId }) => hasId)
    .map(({ name }) => `SELECT id FROM ${name} WHERE department_id = $1`);
  const { rows } = await pool.query(selects.join(' UNION ALL '), [departmentId]);
  return new Set([departmentId, ...rows.map(({ id }) => id)]);
}

/** Makes any write to a row of the department fail, so that its request gets a 500. */
export async function forbidWrites(server, departmentId) {
  const { pool } = server.dependencies.database;
  await pool.query(`
    CREATE FUNCTION forbid_write() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      IF '${departmentId}' IN (OLD.department_id, NEW.department_id) THEN
        RAISE '% on % of another department', TG_OP, TG_TABLE_NAME;
      END IF;
      RETURN NULL;
    END $$`);
  for (const { name } of await listDepartmentTables(pool)) {
    await pool.query(`
      CREATE TRIGGER forbid_write AFTER INSERT OR UPDATE OR DELETE ON ${name}
      FOR EACH ROW EXECUTE FUNCTION forbid_write()`);
  }
}
