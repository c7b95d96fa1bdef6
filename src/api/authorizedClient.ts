import { HttpStatusCode, type AxiosRequestConfig } from 'axios';
import type { Tokens } from '../platform/services';
import { createHttpClient, getErrorStatus } from './httpClient';
import { refreshResponseSchema } from './responseSchemas';

export interface AuthorizationOptions {
  baseUrl: string;
  tokens: Tokens;
  signal?: AbortSignal;
  onTokensRefreshed?: (tokens: Tokens) => void;
  /** Called when a refresh does not resolve a 401. The request also rejects. */
  onSessionExpired?: () => void;
}

/** Resolves to the body of the response. */
export type SendRequest = (config: AxiosRequestConfig) => Promise<unknown>;

function isUnauthorized(error: unknown): boolean {
  return getErrorStatus(error) === HttpStatusCode.Unauthorized;
}

/** Adds the access token, and repeats a request once after refreshing an expired token. */
export function createAuthorizedClient({
  baseUrl,
  tokens,
  signal,
  onTokensRefreshed,
  onSessionExpired,
}: AuthorizationOptions): SendRequest {
  const client = createHttpClient(baseUrl, signal);
  let { token } = tokens;
  let runningRefresh: Promise<void> | null = null;

  const sendWithToken: SendRequest = async config => {
    const headers = { ...config.headers, Authorization: `Bearer ${token}` };
    return (await client.request<unknown>({ ...config, headers })).data;
  };

  async function refreshAccessToken(): Promise<void> {
    const { data } = await client.post<unknown>('/auth/refresh', {
      refreshToken: tokens.refreshToken,
    });
    token = refreshResponseSchema.parse(data).token;
    onTokensRefreshed?.({ ...tokens, token });
  }

  const sendWithRefresh: SendRequest = async config => {
    const sentToken = token;
    try {
      return await sendWithToken(config);
    } catch (error) {
      if (!isUnauthorized(error)) {
        throw error;
      }
    }
    // Parallel requests share one refresh, whether it is running or has finished.
    if (token === sentToken) {
      runningRefresh ??= refreshAccessToken().finally(() => {
        runningRefresh = null;
      });
      await runningRefresh;
    }
    return sendWithToken(config);
  };

  return config =>
    sendWithRefresh(config).catch((error: unknown) => {
      if (isUnauthorized(error)) {
        onSessionExpired?.();
      }
      throw error;
    });
}
