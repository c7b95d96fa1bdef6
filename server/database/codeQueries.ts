import {
  MAX_HOURLY_CODES_PER_EMAIL,
  MAX_HOURLY_CODES_PER_IP,
  MAX_SIGN_IN_ATTEMPTS,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '../../protocol/limits';
import type { HashedCode } from '../secrets';
import type { Database, Queryable } from './connection';

const CODE_REQUESTS_LOCK_ID = 1;

/** Returns the new row's id, or undefined when `email` or `clientIp` is at its hourly limit. */
export function insertCodeRequest(
  database: Database,
  email: string,
  clientIp: string,
): Promise<string | undefined> {
  return database.runTransaction(async transaction => {
    // Without the lock, parallel requests would all count the same rows.
    await transaction.query('SELECT pg_advisory_xact_lock($1)', [
      CODE_REQUESTS_LOCK_ID,
    ]);
    const [row] = await transaction.query<{ id: string }>(
      `INSERT INTO code_requests (email, client_ip, expires_at)
       SELECT $1, $2, now() + interval '1 hour'
       WHERE (SELECT count(*) FROM code_requests WHERE email = $1 AND expires_at > now()) < $3
         AND (SELECT count(*) FROM code_requests WHERE client_ip = $2 AND expires_at > now()) < $4
       RETURNING id`,
      [email, clientIp, MAX_HOURLY_CODES_PER_EMAIL, MAX_HOURLY_CODES_PER_IP],
    );
    return row?.id;
  });
}

export async function deleteCodeRequest(
  database: Queryable,
  codeRequestId: string,
): Promise<void> {
  await database.query('DELETE FROM code_requests WHERE id = $1', [
    codeRequestId,
  ]);
}

export async function replaceCode(
  database: Queryable,
  email: string,
  { salt, hash }: HashedCode,
): Promise<void> {
  await database.query(
    `INSERT INTO sign_in_codes (email, salt, hash, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(mins => $4))
     ON CONFLICT (email) DO UPDATE
     SET salt = $2, hash = $3, expires_at = excluded.expires_at, attempt_count = 0`,
    [email, salt, hash, SIGN_IN_CODE_LIFETIME_MINUTES],
  );
}

/** Counts one attempt. Returns undefined when `email` has no unexpired code with attempts left. */
export async function consumeCodeAttempt(
  database: Queryable,
  email: string,
): Promise<HashedCode | undefined> {
  const [hashedCode] = await database.query<HashedCode>(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email = $1 AND attempt_count < $2 AND expires_at > now()
     RETURNING salt, hash`,
    [email, MAX_SIGN_IN_ATTEMPTS],
  );
  return hashedCode;
}

/** Returns false when a parallel request has already used or replaced the code. */
export async function deleteCode(
  database: Queryable,
  email: string,
  { hash }: HashedCode,
): Promise<boolean> {
  const rows = await database.query(
    'DELETE FROM sign_in_codes WHERE email = $1 AND hash = $2 RETURNING email',
    [email, hash],
  );
  return rows.length > 0;
}

export async function deleteExpiredCodes(database: Queryable): Promise<void> {
  await database.query('DELETE FROM sign_in_codes WHERE expires_at <= now()');
  await database.query('DELETE FROM code_requests WHERE expires_at <= now()');
}
