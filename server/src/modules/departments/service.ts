import { randomUUID } from 'node:crypto';
import type { Department, DepartmentContext, Dependencies, Session } from '../../context.ts';
import { applyDepartmentScope, createDepartmentContext } from '../../db/departmentScope.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { assertPermitted } from '../../http/errors.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { addMilliseconds, DAY_MS } from '../../time/duration.ts';
import { listOffsetTransitions } from '../../time/zonedTime.ts';
import { createMember } from '../members/editService.ts';
import { claimMemberships } from '../members/invitationService.ts';
import type { DepartmentInitializer } from '../module.ts';
import { enqueueRematch } from '../replacements/jobTypes.ts';
import { createStation } from '../stations/service.ts';
import { insertDepartment, selectDepartment, updateDepartmentRow } from './queries.ts';
import type { Account, DepartmentChanges, DepartmentProfile, NewDepartment } from './schemas.ts';
import { SUGGESTED_TIME_ZONES } from './timeZones.ts';

const TRANSITION_WINDOW_MS = 730 * DAY_MS;
const CREATION_LIMIT: RateLimit = {
  name: 'department_creation',
  maxRequestCount: 5,
  windowSeconds: 86_400,
};

function toDepartmentProfile(department: Department, now: Date): DepartmentProfile {
  const window = {
    start: addMilliseconds(now, -TRANSITION_WINDOW_MS),
    end: addMilliseconds(now, TRANSITION_WINDOW_MS),
  };
  // A stable first entry keeps the response identical from one request to the next.
  window.start.setUTCHours(0, 0, 0, 0);
  return { ...department, offsetTransitions: listOffsetTransitions(window, department.timeZone) };
}

export async function getAccount(dependencies: Dependencies, session: Session): Promise<Account> {
  const members = await claimMemberships(dependencies, session);
  const memberships = await Promise.all(
    members.map(async member => {
      const department = await selectDepartment(dependencies.database.db, member.departmentId);
      return { member, department: toDepartmentProfile(department, dependencies.clock.getNow()) };
    }),
  );
  return {
    id: session.accountId,
    email: session.email,
    canCreateDepartment: !dependencies.isDepartmentCreationClosed,
    memberships,
  };
}

/** Creates the department with its defaults, its first station, and the account as administrator. */
export async function createDepartment(
  dependencies: Dependencies,
  { accountId, email }: Omit<Session, 'id'>,
  { name, province, stationName, displayName, language, timeZone }: NewDepartment,
  initializers: DepartmentInitializer[],
): Promise<DepartmentProfile> {
  const { database, clock, isDepartmentCreationClosed } = dependencies;
  assertPermitted(!isDepartmentCreationClosed, 'DEPARTMENT_CREATION is closed');
  await consumeRateLimit(database.db, CREATION_LIMIT, accountId);
  return runInTransaction(database, async db => {
    const now = clock.getNow();
    const memberId = randomUUID();
    await applyDepartmentScope(db, { departmentId: randomUUID(), actorId: memberId, now });
    const department = await insertDepartment(db, {
      name,
      province,
      timeZone: timeZone ?? SUGGESTED_TIME_ZONES[province],
    });

    const context = createDepartmentContext(dependencies, { db, department, now });
    for (const initialize of initializers) await initialize(context, language);
    const station = await createStation(context, { name: stationName });
    await createMember(context, {
      id: memberId,
      accountId,
      email,
      displayName,
      language,
      role: 'admin',
      employment: 'full_time',
      stationIds: [station.id],
      skills: [],
    });
    return toDepartmentProfile(department, now);
  });
}

export async function updateDepartment(
  context: DepartmentContext,
  changes: DepartmentChanges,
): Promise<DepartmentProfile> {
  const { db, department, now } = context;
  await enqueueRematch(context);
  return toDepartmentProfile(await updateDepartmentRow(db, department.id, changes), now);
}
