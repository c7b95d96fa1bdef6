import type { ErrorCode } from '../../protocol/api';
import type { ApiResponse } from './apiClient';

/** For Jest only. `fieldName` must appear in the message. */
export function expectErrorResponse(
  response: ApiResponse,
  status: number,
  code: ErrorCode,
  fieldName = '',
): void {
  expect(response).toMatchObject({
    status,
    body: { code, message: expect.stringContaining(fieldName) },
  });
}
