import { createAccountApi } from '../../src/api/accountApi';
import { createFakeApiServer } from '../../test/fakeApiServer';

const PHOTO_ID = '00000000-0000-4000-8000-000000000001';
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0x01);

let server, listener, tokens, onSessionExpired, api;

beforeEach(async () => {
  server = createFakeApiServer();
  listener = await server.listen();
  tokens = server.createSession('sam@example.com');
  onSessionExpired = jest.fn();
  api = createAccountApi({ baseUrl: listener.url, tokens, onSessionExpired });
});

afterEach(() => listener.close());

function countRefreshes() {
  return server.requestLog.filter(({ route }) => route === 'POST /auth/refresh')
    .length;
}

it('shares one refresh between parallel requests', async () => {
  server.expireAccessTokens();

  await Promise.all([
    api.pullRecords('entries', null),
    api.pullRecords('bullets', null),
    api.uploadPhoto(PHOTO_ID, JPEG_BYTES),
  ]);

  expect(countRefreshes()).toBe(1);
});

it('refreshes an expired token for a download', async () => {
  const remoteKey = await api.uploadPhoto(PHOTO_ID, JPEG_BYTES);
  server.expireAccessTokens();

  expect(await api.downloadPhoto(remoteKey)).toEqual(JPEG_BYTES);
});

it('ends the session after one refresh when the 401 persists', async () => {
  server.addFault({
    type: 'refuse',
    code: 'unauthorized',
    route: 'POST /sync/pull',
  });

  await expect(api.pullRecords('entries', null)).rejects.toThrow('401');

  expect(countRefreshes()).toBe(1);
  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

it.each(['dropRequest', 'refuse'])(
  'keeps the session when the refresh fails with the fault %s',
  async type => {
    server.expireAccessTokens();
    server.addFault({ type, route: 'POST /auth/refresh' });

    await expect(api.pullRecords('entries', null)).rejects.toThrow();

    expect(onSessionExpired).not.toHaveBeenCalled();
  },
);

it('uploads only the bytes of a view into a larger buffer', async () => {
  const view = Uint8Array.of(9, ...JPEG_BYTES, 9).subarray(1, -1);

  const remoteKey = await api.uploadPhoto(PHOTO_ID, view);

  expect(server.getMediaFile(tokens.userId, remoteKey)).toEqual(JPEG_BYTES);
});

it('rejects a request when baseUrl is empty', async () => {
  const unconfiguredApi = createAccountApi({ baseUrl: '', tokens });

  await expect(unconfiguredApi.pullRecords('entries', null)).rejects.toThrow(
    'API_BASE_URL',
  );
});
