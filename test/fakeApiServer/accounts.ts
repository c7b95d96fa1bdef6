import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import type { RefreshResponse, VerifyResponse } from '../../protocol/api';
import { ERROR_RESPONSES, RequestError } from '../../protocol/errors';
import {
  ACCESS_TOKEN_LIFETIME_MINUTES,
  MAX_HOURLY_CODES_PER_EMAIL,
  MAX_SIGN_IN_ATTEMPTS,
  REFRESH_TOKEN_LIFETIME_DAYS,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '../../protocol/limits';

const CODE_LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MINUTES * millisecondsInMinute;
const ACCESS_LIFETIME_MS = ACCESS_TOKEN_LIFETIME_MINUTES * millisecondsInMinute;
const REFRESH_LIFETIME_MS = REFRESH_TOKEN_LIFETIME_DAYS * millisecondsInDay;

/** Codes count up from here, so that a seeded run is repeatable. */
const FIRST_CODE = 482_913;

export interface SentCode {
  recipient: string;
  code: string;
  sentAtMs: number;
}

export interface Session {
  userId: string;
  email: string;
  refreshToken: string;
  expiresAtMs: number;
}

export function createAccounts(
  getTimeMs: () => number,
  createId: () => string,
) {
  const sentCodes: SentCode[] = [];
  const activeCodes = new Map<string, SentCode & { attemptCount: number }>();
  const userIdsByEmail = new Map<string, string>();
  const sessions = new Map<string, Session>();
  const accessTokens = new Map<
    string,
    { refreshToken: string; expiresAtMs: number }
  >();

  function sendCode(recipient: string): void {
    const sentAtMs = getTimeMs();
    const recentCodes = sentCodes.filter(
      sentCode =>
        sentCode.recipient === recipient &&
        sentCode.sentAtMs > sentAtMs - millisecondsInHour,
    );
    if (recentCodes.length >= MAX_HOURLY_CODES_PER_EMAIL) {
      throw new RequestError(ERROR_RESPONSES.tooManyCodes);
    }
    const code = String(FIRST_CODE + sentCodes.length);
    sentCodes.push({ recipient, code, sentAtMs });
    activeCodes.set(recipient, { recipient, code, sentAtMs, attemptCount: 0 });
  }

  function verifyCode(email: string, code: string): VerifyResponse {
    const activeCode = activeCodes.get(email);
    if (
      !activeCode ||
      activeCode.attemptCount >= MAX_SIGN_IN_ATTEMPTS ||
      activeCode.sentAtMs + CODE_LIFETIME_MS <= getTimeMs()
    ) {
      throw new RequestError(ERROR_RESPONSES.codeExpired);
    }
    activeCode.attemptCount += 1;
    if (activeCode.code !== code) {
      throw new RequestError(ERROR_RESPONSES.codeIncorrect);
    }
    activeCodes.delete(email);
    return createSession(email);
  }

  function createSession(email: string): VerifyResponse {
    const userId = userIdsByEmail.get(email) ?? createId();
    const refreshToken = `refresh-${createId()}`;
    const expiresAtMs = getTimeMs() + REFRESH_LIFETIME_MS;
    userIdsByEmail.set(email, userId);
    sessions.set(refreshToken, { userId, email, refreshToken, expiresAtMs });
    return { ...refreshSession(refreshToken), refreshToken, userId };
  }

  function refreshSession(refreshToken: string): RefreshResponse {
    const timeMs = getTimeMs();
    const session = sessions.get(refreshToken);
    if (!session || session.expiresAtMs <= timeMs) {
      throw new RequestError(ERROR_RESPONSES.invalidRefreshToken);
    }
    const token = `access-${createId()}`;
    session.expiresAtMs = timeMs + REFRESH_LIFETIME_MS;
    accessTokens.set(token, {
      refreshToken,
      expiresAtMs: timeMs + ACCESS_LIFETIME_MS,
    });
    return { token };
  }

  function getSession(token: string): Session {
    const accessToken = accessTokens.get(token);
    const session = accessToken && sessions.get(accessToken.refreshToken);
    if (!session || accessToken.expiresAtMs <= getTimeMs()) {
      throw new RequestError(ERROR_RESPONSES.invalidAccessToken);
    }
    return session;
  }

  function deleteSession({ refreshToken }: Session): void {
    sessions.delete(refreshToken);
  }

  function deleteUser({ userId, email }: Session): void {
    userIdsByEmail.delete(email);
    [...sessions.values()]
      .filter(session => session.userId === userId)
      .forEach(deleteSession);
  }

  return {
    sentCodes,
    sendCode,
    verifyCode,
    createSession,
    refreshSession,
    getSession,
    deleteSession,
    deleteUser,
    expireCodes: () => activeCodes.clear(),
    expireAccessTokens: () => accessTokens.clear(),
    expireSessions: () => sessions.clear(),
  };
}

export type Accounts = ReturnType<typeof createAccounts>;
