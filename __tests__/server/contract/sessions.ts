import { randomUUID } from 'node:crypto';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import {
  createApiClient,
  createAuthorizedClient,
  type SignedInClient,
} from '../../../test/server/apiClient';
import type { ContractServer } from '../../../test/server/contractServers';
import { expectErrorResponse } from '../../../test/server/expectErrorResponse';
import { buildEntry } from '../../../test/server/fixtures';

export function defineSessionTests(getServer: () => ContractServer) {
  let client: SignedInClient;

  beforeEach(async () => {
    client = await getServer().createClient();
  });

  it('answers the health check without a token', async () => {
    const response = await createApiClient(getServer().url).send(
      'GET',
      '/health',
    );

    expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
  });

  it.each([
    ['POST', '/sync/pull'],
    ['POST', '/sync/push'],
    ['PUT', '/media/3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b'],
    ['GET', '/media/3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b'],
    ['POST', '/auth/sign-out'],
    ['DELETE', '/account'],
  ])('refuses %s %s without a token', async (method, path) => {
    const response = await createApiClient(getServer().url).send(method, path);

    expectErrorResponse(response, 401, 'unauthorized', 'Authorization');
  });

  it('refuses a refresh token in place of an access token', async () => {
    const response = await createAuthorizedClient(
      getServer().url,
      client.refreshToken,
    ).pull('entries');

    expectErrorResponse(response, 401, 'unauthorized');
  });

  it('refuses an access token after an hour', async () => {
    await getServer().advanceTime(millisecondsInHour);

    expectErrorResponse(await client.pull('entries'), 401, 'unauthorized');
  });

  it('issues a working access token for a refresh token', async () => {
    await getServer().advanceTime(millisecondsInHour);

    const { body } = await client.refreshSession(client.refreshToken);

    const refreshedClient = createAuthorizedClient(getServer().url, body.token);
    expect((await refreshedClient.pull('entries')).status).toBe(200);
  });

  it('refuses an unknown refresh token', async () => {
    expectErrorResponse(
      await client.refreshSession(randomUUID()),
      401,
      'unauthorized',
      'refreshToken',
    );
  });

  it('refuses a refresh token that was unused for 180 days', async () => {
    // The extra hour covers a daylight saving change in PostgreSQL's time zone.
    await getServer().advanceTime(180 * millisecondsInDay + millisecondsInHour);

    expect((await client.refreshSession(client.refreshToken)).status).toBe(401);
  });

  it('counts the lifetime of a refresh token from its last use', async () => {
    await getServer().advanceTime(179 * millisecondsInDay);
    await client.refreshSession(client.refreshToken);
    await getServer().advanceTime(179 * millisecondsInDay);

    expect((await client.refreshSession(client.refreshToken)).status).toBe(200);
  });

  it('revokes both tokens at sign-out', async () => {
    expect((await client.send('POST', '/auth/sign-out')).status).toBe(204);

    expect((await client.pull('entries')).status).toBe(401);
    expect((await client.refreshSession(client.refreshToken)).status).toBe(401);
  });

  it('accepts a sign-out with a Content-Type and no body', async () => {
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };

    expect(
      (await client.send('POST', '/auth/sign-out', '', headers)).status,
    ).toBe(204);
  });

  it('keeps another device signed in after a sign-out', async () => {
    const otherDevice = await getServer().createClient(client.email);

    await client.send('POST', '/auth/sign-out');

    expect((await otherDevice.pull('entries')).status).toBe(200);
  });

  it('signs every device out when the account is deleted', async () => {
    const otherDevice = await getServer().createClient(client.email);

    expect((await client.send('DELETE', '/account')).status).toBe(204);

    expect((await otherDevice.pull('entries')).status).toBe(401);
    expect(
      (await otherDevice.refreshSession(otherDevice.refreshToken)).status,
    ).toBe(401);
  });

  it('gives the address of a deleted account a new, empty account', async () => {
    await client.push('entries', [buildEntry()]);
    await client.send('DELETE', '/account');

    const newAccount = await getServer().createClient(client.email);

    expect(newAccount.userId).not.toBe(client.userId);
    expect(await newAccount.pullAllRecords('entries')).toEqual([]);
  });
}
