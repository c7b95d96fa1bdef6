import {
  CONTRACT_SERVERS,
  type ContractServer,
} from '../../../test/server/contractServers';
import { defineAccountIsolationTests } from './accountIsolation';
import { defineInvalidRequestTests } from './invalidRequests';
import { defineMediaTests } from './media';
import { definePullTests } from './pull';
import { definePushTests } from './push';
import { defineSessionTests } from './sessions';
import { defineSignInTests } from './signIn';

describe.each(CONTRACT_SERVERS)('the $name', ({ startServer }) => {
  let server: ContractServer;
  const getServer = () => server;

  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.close());

  describe('sign-in', () => defineSignInTests(getServer));
  describe('sessions', () => defineSessionTests(getServer));
  describe('push', () => definePushTests(getServer));
  describe('pull', () => definePullTests(getServer));
  describe('media', () => defineMediaTests(getServer));
  describe('invalid requests', () => defineInvalidRequestTests(getServer));
  describe('another account', () => defineAccountIsolationTests(getServer));
});
