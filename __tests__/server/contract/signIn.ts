import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import {
  createApiClient,
  createEmail,
  signIn,
  type ApiClient,
} from '../../../test/server/apiClient';
import type { ContractServer } from '../../../test/server/contractServers';
import { expectErrorResponse } from '../../../test/server/expectErrorResponse';
import { buildIncorrectCode } from '../../../test/server/fixtures';

export function defineSignInTests(getServer: () => ContractServer) {
  let client: ApiClient;
  let email: string;
  let code: string | undefined;

  beforeEach(async () => {
    client = createApiClient(getServer().url);
    email = createEmail();
    await client.requestCode(email);
    code = getServer().getLastCode(email);
  });

  const sendIncorrectCodes = (count: number) =>
    Promise.all(
      Array.from({ length: count }, () =>
        client.verifyCode(email, buildIncorrectCode(code)),
      ),
    );
  const requestCodes = (count: number) =>
    Promise.all(Array.from({ length: count }, () => client.requestCode(email)));

  it('exchanges the e-mailed code for tokens', async () => {
    expect((await client.verifyCode(email, code)).body).toEqual({
      token: expect.any(String),
      refreshToken: expect.any(String),
      userId: expect.stringMatching(/^[0-9a-f-]{36}$/),
    });
  });

  it('matches an address whatever its letter case and surrounding spaces', async () => {
    const { body } = await client.verifyCode(` ${email.toUpperCase()} `, code);

    expect((await signIn(getServer(), email)).userId).toBe(body.userId);
  });

  it('refuses an incorrect code', async () => {
    const response = await client.verifyCode(email, buildIncorrectCode(code));

    expectErrorResponse(response, 400, 'code_incorrect');
  });

  it('refuses the code of another address', async () => {
    expectErrorResponse(
      await client.verifyCode(createEmail(), code),
      400,
      'code_expired',
    );
  });

  it('refuses a used code', async () => {
    await client.verifyCode(email, code);

    expectErrorResponse(
      await client.verifyCode(email, code),
      400,
      'code_expired',
    );
  });

  it('accepts the code at the fifth attempt', async () => {
    await sendIncorrectCodes(4);

    expect((await client.verifyCode(email, code)).status).toBe(200);
  });

  it('refuses the code at the sixth attempt', async () => {
    await sendIncorrectCodes(5);

    expectErrorResponse(
      await client.verifyCode(email, code),
      400,
      'code_expired',
    );
  });

  it('accepts the code after 9 minutes', async () => {
    await getServer().advanceTime(9 * millisecondsInMinute);

    expect((await client.verifyCode(email, code)).status).toBe(200);
  });

  it('refuses the code after 10 minutes', async () => {
    await getServer().advanceTime(10 * millisecondsInMinute);

    expectErrorResponse(
      await client.verifyCode(email, code),
      400,
      'code_expired',
    );
  });

  it('refuses a code that a new one has replaced', async () => {
    await client.requestCode(email);

    expectErrorResponse(
      await client.verifyCode(email, code),
      400,
      'code_incorrect',
    );
  });

  it('gives a new code its own attempts', async () => {
    await sendIncorrectCodes(5);

    await expect(signIn(getServer(), email)).resolves.toHaveProperty('token');
  });

  it('sends an address 5 codes in an hour', async () => {
    const responses = await requestCodes(4);

    expect(responses.map(({ status }) => status)).toEqual([204, 204, 204, 204]);
    expectErrorResponse(await client.requestCode(email), 429, 'rate_limited');
  });

  it('sends a code again an hour after the limit was reached', async () => {
    await requestCodes(5);
    await getServer().advanceTime(millisecondsInHour);

    expect((await client.requestCode(email)).status).toBe(204);
  });
}
