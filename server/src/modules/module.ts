import type { DepartmentContext } from '../context.ts';
import type { Language } from '../db/schema.generated.ts';
import type { Route } from '../http/route.ts';
import type { JobHandler } from '../jobs/job.ts';

export type DailyCheck = (context: DepartmentContext) => Promise<void>;
export type DepartmentInitializer = (
  context: DepartmentContext,
  language: Language,
) => Promise<void>;

/** What one area contributes to the server. */
export interface Module {
  routes: Route[];
  jobHandlers?: JobHandler[];
  /** Runs once per department per local day, and must be idempotent. */
  runDailyCheck?: DailyCheck;
  /** Gives a new department this area's editable defaults. */
  initializeDepartment?: DepartmentInitializer;
}
