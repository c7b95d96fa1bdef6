import fc from 'fast-check';
import { createFakeApiServer } from '../../test/fakeApiServer';
import { JSON_ROUTES } from '../../test/fakeApiServer/routes';
import {
  JSON_HEADERS,
  signIn,
  type SignedInClient,
} from '../../test/server/apiClient';
import {
  buildBullet,
  buildEntry,
  buildPhoto,
  DEFAULT_TIME,
  EARLIER_TIME,
  LATER_TIME,
} from '../../test/server/fixtures';
import {
  startTestServer,
  type TestServer,
} from '../../test/server/startTestServer';

const RUN_OPTIONS = { seed: 20270108, numRuns: 100 };

const timestamps = fc
  .date({
    min: new Date('0000-01-01T00:00:00.000Z'),
    max: new Date('9999-12-31T23:59:59.999Z'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString());
/** Any UTF-16 code units but NUL, lone surrogates included. */
const texts = fc.string({
  unit: fc
    .integer({ min: 1, max: 0xffff })
    .map(unit => String.fromCharCode(unit)),
});
const fieldValues = fc.oneof(
  fc.jsonValue(),
  texts,
  timestamps,
  fc.uuid(),
  fc.integer(),
  fc.constant('\0'),
);

let server: TestServer;
let client: SignedInClient;

beforeAll(async () => {
  server = await startTestServer();
  client = await signIn(server);
});
afterAll(() => server.close());

it.each(JSON_ROUTES)('%s answers an arbitrary body with a 400', route => {
  const bodies = fc.oneof(
    fc.json(),
    fc.uint8Array().map(bytes => Buffer.from(bytes)),
  );

  return fc.assert(
    fc.asyncProperty(bodies, async body => {
      const response = await client.send(
        'POST',
        route.replace('POST ', ''),
        body,
        JSON_HEADERS,
      );

      expect(response).toMatchObject({
        status: 400,
        body: { code: 'invalid_request' },
      });
    }),
    RUN_OPTIONS,
  );
});

function mutateOneField(validValue: object) {
  return fc
    .tuple(fc.constantFrom(...Object.keys(validValue)), fieldValues)
    .map(([fieldName, value]) => ({ ...validValue, [fieldName]: value }));
}

it.each([
  ['/auth/verify', { email: 'a@example.com', code: '123456' }],
  ['/auth/refresh', { refreshToken: '' }],
  ['/sync/pull', { collection: 'bullets', since: null }],
])(
  '%s answers an arbitrary field value without a server error',
  (path, validBody) =>
    fc.assert(
      fc.asyncProperty(mutateOneField(validBody), async body => {
        expect((await client.post(path, body)).status).toBeLessThan(500);
      }),
      RUN_OPTIONS,
    ),
);

it.each([
  ['entries', buildEntry()],
  ['bullets', buildBullet()],
  ['photos', buildPhoto()],
] as const)(
  'a push to %s answers an arbitrary record field with a 200 or a 400',
  (collection, validRecord) => {
    const records = fc
      .uuid()
      .chain(id => mutateOneField({ ...validRecord, id, baseUpdatedAt: null }));

    return fc.assert(
      fc.asyncProperty(records, async record => {
        expect([200, 400]).toContain(
          (await client.push(collection, [record])).status,
        );
      }),
      RUN_OPTIONS,
    );
  },
);

it('accepts and stores the same versions as the fake server', async () => {
  const newAccount = await signIn(server);
  const fakeServer = createFakeApiServer();
  const { token, userId } = fakeServer.createSession(newAccount.email);
  const versions = fc.record({
    text: fc.oneof(texts, fc.constant('Milk')),
    updatedAt: fc.constantFrom(EARLIER_TIME, DEFAULT_TIME, LATER_TIME),
    baseUpdatedAt: fc.constantFrom(undefined, null, EARLIER_TIME, DEFAULT_TIME),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(versions, { maxLength: 5 }), async history => {
      const bullet = buildBullet();
      for (const version of history) {
        const body = {
          collection: 'bullets',
          records: [{ ...bullet, ...version }],
        };
        const expected = fakeServer.handleRequest({
          method: 'POST',
          path: '/sync/push',
          headers: { authorization: `Bearer ${token}` },
          body,
        });
        expect(await newAccount.post('/sync/push', body)).toMatchObject({
          status: 200,
          body: expected.body,
        });
      }
    }),
    RUN_OPTIONS,
  );

  expect(await newAccount.pullAllRecords('bullets')).toEqual(
    fakeServer.listRecords(userId, 'bullets'),
  );
});
