import type { VerifyResponse } from '../../protocol/api';
import { createHttpClient } from './httpClient';
import { verifyResponseSchema } from './responseSchemas';

export async function requestSignInCode(
  baseUrl: string,
  email: string,
): Promise<void> {
  await createHttpClient(baseUrl).post('/auth/code', { email });
}

export async function verifySignInCode(
  baseUrl: string,
  email: string,
  code: string,
): Promise<VerifyResponse> {
  const client = createHttpClient(baseUrl);
  const { data } = await client.post<unknown>('/auth/verify', { email, code });
  return verifyResponseSchema.parse(data);
}
