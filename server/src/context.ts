import type { Kysely, Selectable } from 'kysely';
import type { Logger } from 'pino';
import type { Database } from './db/database.ts';
import type { DB, Departments, Language, MemberRole } from './db/schema.generated.ts';
import type { Mailer } from './mail/mailer.ts';
import type { PushGateway } from './modules/alerts/pushGateway.ts';
import type { MediaStorage } from './modules/media/mediaStorage.ts';
import type { Clock } from './time/clock.ts';

/** The implementations and settings that an entry point chooses. */
export interface Dependencies {
  database: Database;
  clock: Clock;
  mailer: Mailer;
  pushGateway: PushGateway;
  mediaStorage: MediaStorage;
  logger: Logger;
  authSecret: string;
  publicUrl: string;
  trustedProxyCount: number;
  isDepartmentCreationClosed?: boolean;
  sentryDsn?: string;
}

export type Department = Selectable<Departments>;

/** The signed-in member who sent the request. */
export interface Actor {
  id: string;
  displayName: string;
  role: MemberRole;
  language: Language;
  stationIds: string[];
}

export interface Session {
  id: string;
  accountId: string;
  email: string;
}

/** One transaction that sees one department's rows only. */
export interface DepartmentContext {
  db: Kysely<DB>;
  department: Department;
  now: Date;
  services: Omit<Dependencies, 'database' | 'clock'>;
  /**
   * Runs a slow read on another connection when one is spare, so that PostgreSQL executes it in
   * parallel. It may therefore not see this transaction's writes.
   */
  readInParallel<Result>(read: (db: Kysely<DB>) => Promise<Result>): Promise<Result>;
}

export interface MemberContext extends DepartmentContext {
  actor: Actor;
}
