import type { Dependencies } from '../../src/context.ts';
import { runInDepartment } from '../../src/db/departmentScope.ts';
import { enqueueJob } from '../../src/jobs/job.ts';
import { upsertAccount } from '../../src/modules/auth/queries.ts';
import { DAILY_CHECK_JOB } from '../../src/modules/dailyCheck/service.ts';
import { createDepartment } from '../../src/modules/departments/service.ts';
import { departmentInitializers } from '../../src/modules/index.ts';
import { seedAssets } from './assets.ts';
import { seedAvailability } from './availability.ts';
import { seedAvailabilityDeadlines } from './availabilityDeadlines.ts';
import { seedBuildings } from './buildings.ts';
import { switchActor, type DemoDepartment } from './demoDepartment.ts';
import { seedLeaves } from './leaves.ts';
import { seedPayroll } from './payroll.ts';
import { DEMO_EMAILS, seedPersonnel } from './personnel.ts';
import { seedPlanning } from './planning.ts';
import { seedPpe } from './ppe.ts';
import { seedReplacements } from './replacements.ts';
import { seedShifts } from './shifts.ts';
import { seedSwaps } from './swaps.ts';
import { TEST_LOGINS } from './testLogins.ts';
import { seedTraining } from './training.ts';
import { seedWaterPoints } from './waterPoints.ts';

const AREA_SEEDS: ((demo: DemoDepartment) => Promise<void>)[] = [
  seedAvailability,
  seedShifts,
  seedPlanning,
  seedTraining,
  seedReplacements,
  seedLeaves,
  seedSwaps,
  seedAvailabilityDeadlines,
  seedAssets,
  seedPpe,
  seedWaterPoints,
  seedBuildings,
  seedPayroll,
];

/** Creates the fictional department of Val-des-Pins, and returns its id. */
export async function createDemoDepartment(dependencies: Dependencies): Promise<string> {
  const { db } = dependencies.database;
  const now = dependencies.clock.getNow();
  const accountIdsByEmail = new Map<string, string>();
  for (const email of DEMO_EMAILS)
    accountIdsByEmail.set(email, (await upsertAccount(db, email, now)).id);

  const { email, displayName } = TEST_LOGINS.admin;
  const account = await upsertAccount(db, email, now);
  const department = await createDepartment(
    dependencies,
    { accountId: account.id, email },
    {
      name: 'SSI de Val-des-Pins',
      province: 'QC',
      stationName: 'Caserne 1',
      displayName,
      language: 'fr',
    },
    departmentInitializers,
  );

  await runInDepartment(dependencies, department.id, async context => {
    const demo = await seedPersonnel(context, accountIdsByEmail);
    for (const seedArea of AREA_SEEDS) {
      await switchActor(context, demo.logins.admin);
      await seedArea(demo);
    }
    await enqueueJob(context, DAILY_CHECK_JOB, null);
  });
  return department.id;
}

/** Does nothing when the database already has a department. */
export async function seedDemoDepartment(dependencies: Dependencies): Promise<void> {
  const { db } = dependencies.database;
  if (await db.selectFrom('departments').select('id').executeTakeFirst()) return;
  await createDemoDepartment(dependencies);
}
