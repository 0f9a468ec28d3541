import pg from 'pg';

const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPT_COUNT = 3;

/** Connection exceptions, server shutdown, too many connections, and socket errors. */
const UNAVAILABLE_CODE = /^(08...|57P0.|53300|ECONNREFUSED|ECONNRESET|EPIPE)$/;
/** pg gives these errors no code. */
const UNAVAILABLE_MESSAGE = /^Connection terminated|is not queryable$|when trying to connect$/;

export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', message } = error as NodeJS.ErrnoException;
  return UNAVAILABLE_CODE.test(code) || UNAVAILABLE_MESSAGE.test(message);
}

/** PostgreSQL ends a deadlock by rolling one transaction back, which can then run again. */
export async function retryOnDeadlock<Result>(
  runTransaction: () => Promise<Result>,
  attemptCount = 1,
): Promise<Result> {
  try {
    return await runTransaction();
  } catch (error) {
    const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
    if (!isDeadlock || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    return retryOnDeadlock(runTransaction, attemptCount + 1);
  }
}
