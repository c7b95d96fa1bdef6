import { MAX_JSON_BODY_BYTES } from '../../../protocol/limits';
import {
  JSON_HEADERS,
  type SignedInClient,
} from '../../../test/server/apiClient';
import type { ContractServer } from '../../../test/server/contractServers';
import { expectErrorResponse } from '../../../test/server/expectErrorResponse';
import { buildBullet, buildBullets } from '../../../test/server/fixtures';

export function defineInvalidRequestTests(getServer: () => ContractServer) {
  let client: SignedInClient;

  beforeAll(async () => {
    client = await getServer().createClient();
  });

  it.each([
    ['/auth/code', 'email', { email: 'not an address' }],
    ['/auth/code', 'email', { email: 'a@example.com\r\nBcc: b@example.com' }],
    ['/auth/code', 'body', []],
    ['/auth/verify', 'code', { email: 'a@example.com', code: '12345' }],
    ['/auth/refresh', 'refreshToken', {}],
    ['/sync/pull', 'collection', { collection: 'users', since: null }],
    ['/sync/pull', 'since', { collection: 'entries', since: 'yesterday' }],
    ['/sync/push', 'collection', { collection: 'users', records: [] }],
    ['/sync/push', 'records', { collection: 'entries', records: {} }],
  ])('%s names the invalid %s in %j', async (path, fieldName, body) => {
    expectErrorResponse(
      await client.post(path, body),
      400,
      'invalid_request',
      fieldName,
    );
  });

  it.each(['{"collection":', ''])(
    'refuses the malformed JSON %j',
    async body => {
      const response = await client.send(
        'POST',
        '/sync/pull',
        body,
        JSON_HEADERS,
      );

      expectErrorResponse(response, 400, 'invalid_request', 'body');
    },
  );

  it('refuses a Content-Type other than JSON', async () => {
    const response = await client.send('POST', '/sync/pull', '{}', {
      'content-type': 'text/plain',
    });

    expectErrorResponse(
      response,
      415,
      'unsupported_media_type',
      'Content-Type',
    );
  });

  it('refuses an oversized JSON body', async () => {
    const response = await client.send(
      'POST',
      '/sync/push',
      ' '.repeat(MAX_JSON_BODY_BYTES + 1),
      {
        ...JSON_HEADERS,
        // With a Content-Length, the server would close the socket while the client is writing.
        'transfer-encoding': 'chunked',
      },
    );

    expectErrorResponse(response, 413, 'payload_too_large', 'body');
  });

  it('refuses a push of more than 1,000 records', async () => {
    expectErrorResponse(
      await client.push('bullets', buildBullets(1001)),
      400,
      'invalid_request',
      'records',
    );
  });

  it('lists every invalid record of a push', async () => {
    const response = await client.push('bullets', [
      buildBullet(),
      buildBullet({ text: 'x'.repeat(10_001) }),
      buildBullet(),
      null,
    ]);

    expectErrorResponse(response, 400, 'invalid_request', 'records[1].text');
    expect(response.body.invalidRecordIndexes).toEqual([1, 3]);
  });

  it('stores no record of a refused push', async () => {
    await client.push('bullets', [buildBullet(), null]);

    expect(await client.pullAllRecords('bullets')).toEqual([]);
  });

  it('refuses a path with malformed percent-encoding', async () => {
    expectErrorResponse(
      await client.downloadPhoto('%zz'),
      400,
      'invalid_request',
    );
  });

  it('answers 404 for an unknown route', async () => {
    expectErrorResponse(await client.send('GET', '/entries'), 404, 'not_found');
  });
}
