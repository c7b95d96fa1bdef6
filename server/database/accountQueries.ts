import assert from 'node:assert';
import {
  ACCESS_TOKEN_LIFETIME_MINUTES,
  REFRESH_TOKEN_LIFETIME_DAYS,
} from '../../protocol/limits';
import { hashToken } from '../secrets';
import type { Queryable } from './connection';

export interface Session {
  sessionId: string;
  userId: string;
}

interface Tokens {
  token: string;
  refreshToken: string;
}

/** Creates the user at the first sign-in, and returns the user's id. */
export async function insertSession(
  database: Queryable,
  email: string,
  refreshToken: string,
): Promise<string> {
  const [session] = await database.query<{ userId: string }>(
    `WITH account AS (
       INSERT INTO users (email) VALUES ($1)
       -- DO NOTHING would return no row for an existing user.
       ON CONFLICT (email) DO UPDATE SET email = excluded.email
       RETURNING id
     )
     INSERT INTO sessions (user_id, refresh_token_hash, expires_at)
     SELECT id, $2, now() + make_interval(days => $3) FROM account
     RETURNING user_id AS "userId"`,
    [email, hashToken(refreshToken), REFRESH_TOKEN_LIFETIME_DAYS],
  );
  assert(session, 'INSERT INTO sessions must return one row');
  return session.userId;
}

/** Also extends the session. Returns false when `refreshToken` is unknown or expired. */
export async function insertAccessToken(
  database: Queryable,
  { token, refreshToken }: Tokens,
): Promise<boolean> {
  const rows = await database.query(
    `WITH session AS (
       UPDATE sessions SET expires_at = now() + make_interval(days => $2)
       WHERE refresh_token_hash = $1 AND expires_at > now()
       RETURNING id
     )
     INSERT INTO access_tokens (session_id, token_hash, expires_at)
     SELECT id, $3, now() + make_interval(mins => $4) FROM session
     RETURNING session_id`,
    [
      hashToken(refreshToken),
      REFRESH_TOKEN_LIFETIME_DAYS,
      hashToken(token),
      ACCESS_TOKEN_LIFETIME_MINUTES,
    ],
  );
  return rows.length > 0;
}

export async function findSession(
  database: Queryable,
  token: string,
): Promise<Session | undefined> {
  const [session] = await database.query<Session>(
    `SELECT session_id AS "sessionId", user_id AS "userId"
     FROM access_tokens JOIN sessions ON sessions.id = session_id
     WHERE token_hash = $1 AND access_tokens.expires_at > now()`,
    [hashToken(token)],
  );
  return session;
}

export async function deleteSession(
  database: Queryable,
  sessionId: string,
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

/** Cascades to the user's sessions and records. */
export async function deleteUser(
  database: Queryable,
  userId: string,
): Promise<void> {
  await database.query('DELETE FROM users WHERE id = $1', [userId]);
}

export async function deleteExpiredTokens(database: Queryable): Promise<void> {
  await database.query('DELETE FROM access_tokens WHERE expires_at <= now()');
  await database.query('DELETE FROM sessions WHERE expires_at <= now()');
}
