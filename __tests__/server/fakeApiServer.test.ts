import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import {
  createFakeApiServer,
  type FakeApiServer,
} from '../../test/fakeApiServer';
import type { HttpListener } from '../../test/fakeApiServer/httpListener';
import { JPEG_HEADERS } from '../../test/server/apiClient';
import { buildEntry, buildJpegBytes } from '../../test/server/fixtures';
import { waitUntil } from '../../test/server/waitUntil';

const ENTRY = buildEntry();
const LONG_DELAY_MS = 600_000;

describe.each(['adapter', 'listen'])(
  'the fake server through %s',
  transport => {
    let server: FakeApiServer;
    let listener: HttpListener;
    let client: AxiosInstance;
    let session: ReturnType<FakeApiServer['createSession']>;

    beforeEach(async () => {
      server = createFakeApiServer();
      listener = await server.listen();
      session = server.createSession('ada@example.com');
      client = axios.create({
        baseURL: listener.url,
        adapter: transport === 'adapter' ? server.adapter : 'http',
        headers: { Authorization: `Bearer ${session.token}` },
        proxy: false,
      });
    });
    afterEach(() => listener.close());

    const pushEntry = (config?: AxiosRequestConfig) =>
      client.post(
        '/sync/push',
        { collection: 'entries', records: [ENTRY] },
        config,
      );
    const pullEntries = async () =>
      (await client.post('/sync/pull', { collection: 'entries', since: null }))
        .data;
    const refreshSession = () => client.post('/auth/refresh', session);

    it.each([
      ['dropRequest', []],
      ['dropResponse', [ENTRY]],
    ] as const)(
      'fails with no response for %s',
      async (type, expectedRecords) => {
        server.addFault({ type });

        const error = await pushEntry().catch(reason => reason);

        expect(error.isAxiosError).toBe(true);
        expect(error.response).toBeUndefined();
        expect(server.listRecords(session.userId, 'entries')).toEqual(
          expectedRecords,
        );
      },
    );

    it('refuses only the given route', async () => {
      server.addFault({ type: 'refuse', route: 'POST /sync/push' });

      await expect(pushEntry()).rejects.toMatchObject({
        response: { status: 503, data: { code: 'unavailable' } },
      });
      expect((await pullEntries()).records).toEqual([]);
    });

    it('ends a fault after requestCount requests', async () => {
      server.addFault({
        type: 'refuse',
        code: 'rate_limited',
        requestCount: 1,
      });

      await expect(pushEntry()).rejects.toHaveProperty('status', 429);
      await expect(pushEntry()).resolves.toHaveProperty('status', 200);
    });

    it('delivers a delayed response', async () => {
      server.addFault({ type: 'delay', delayMs: 5 });

      expect((await pushEntry()).data).toEqual({ acceptedIds: [ENTRY.id] });
    });

    it('times out when the delay exceeds the timeout', async () => {
      server.addFault({ type: 'delay', delayMs: LONG_DELAY_MS });

      await expect(pushEntry({ timeout: 20 })).rejects.toHaveProperty(
        'code',
        'ECONNABORTED',
      );
    });

    it('cancels a delayed request when its signal aborts', async () => {
      const controller = new AbortController();
      server.addFault({ type: 'delay', delayMs: LONG_DELAY_MS });
      const response = pushEntry({ signal: controller.signal });
      await waitUntil(
        'the request arrives',
        () => server.requestLog.length > 0,
      );

      controller.abort();

      await expect(response).rejects.toHaveProperty('code', 'ERR_CANCELED');
    });

    it('transfers photo bytes unchanged', async () => {
      const bytes = buildJpegBytes();
      const upload = await client.put(`/media/${ENTRY.id}`, bytes, {
        headers: JPEG_HEADERS,
      });

      const { data } = await client.get(`/media/${upload.data.remoteKey}`, {
        responseType: 'arraybuffer',
      });

      expect(Buffer.from(data)).toEqual(bytes);
    });

    it('still refreshes after expireAccessTokens', async () => {
      server.expireAccessTokens();

      await expect(pushEntry()).rejects.toHaveProperty('status', 401);
      await expect(refreshSession()).resolves.toHaveProperty('status', 200);
    });

    it('refuses a refresh after expireSessions', async () => {
      server.expireSessions();

      await expect(refreshSession()).rejects.toHaveProperty('status', 401);
    });

    it('restores a snapshot with a new syncEpoch', async () => {
      const snapshot = server.createSnapshot();
      await pushEntry();
      const { syncEpoch } = await pullEntries();

      server.restoreSnapshot(snapshot);

      const page = await pullEntries();
      expect(page.records).toEqual([]);
      expect(page.syncEpoch).not.toBe(syncEpoch);
    });
  },
);
