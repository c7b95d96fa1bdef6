import type { Collection, SyncedRecordTypes } from '../../protocol/records';
import { createAccounts } from './accounts';
import { createAxiosAdapter } from './axiosAdapter';
import { startHttpListener } from './httpListener';
import { createRequestHandler } from './routes';
import { createStorage } from './storage';
import { createTransport } from './transport';

export type { FakeRequest, FakeResponse, Route } from './routes';
export type { Snapshot } from './storage';
export type { Fault } from './transport';

/**
 * The API in memory. Ids, tokens and codes come from counters, so a run is repeatable.
 * It has no per-IP limit on codes and no clean-up job.
 */
export function createFakeApiServer({ getTimeMs = () => Date.now() } = {}) {
  let idCount = 0;
  function createId(): string {
    idCount += 1;
    return `fa4e0000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
  }

  const accounts = createAccounts(getTimeMs, createId);
  const storage = createStorage(createId);
  const handleRequest = createRequestHandler(accounts, storage, getTimeMs);
  const transport = createTransport(handleRequest);

  return {
    /** Synchronous, with no JSON encoding, faults or request log. */
    handleRequest,
    /** For `axios.create({ adapter })`. */
    adapter: createAxiosAdapter(transport.handleEncodedRequest),
    /** Serves HTTP on loopback, by default on a free port. */
    listen: (port = 0) =>
      startHttpListener(transport.handleEncodedRequest, port),

    /** Affects `adapter` and `listen`. A request gets the earliest fault that matches it. */
    addFault: transport.addFault,
    clearFaults: transport.clearFaults,
    /** Every request sent through `adapter` or `listen`, dropped ones included. */
    requestLog: transport.requestLog,

    sentCodes: accounts.sentCodes,
    getLastCode: (email: string) =>
      accounts.sentCodes.filter(({ recipient }) => recipient === email).at(-1)
        ?.code,
    /** Signs in without a code. `email` must be lower case. */
    createSession: accounts.createSession,
    expireCodes: accounts.expireCodes,
    /** The next request is a 401, and a refresh succeeds. */
    expireAccessTokens: accounts.expireAccessTokens,
    /** The next request is a 401, and so is a refresh. */
    expireSessions: accounts.expireSessions,

    listRecords: <Name extends Collection>(userId: string, collection: Name) =>
      Array.from(
        storage.getAccountData(userId)[collection].currentVersions.values(),
        ({ record }) => record as SyncedRecordTypes[Name],
      ),
    getMediaFile: (userId: string, remoteKey: string) =>
      storage.getAccountData(userId).mediaFiles.get(remoteKey),
    createSnapshot: storage.createSnapshot,
    /** Puts records and photo files back and changes `syncEpoch`. Sessions stay valid. */
    restoreSnapshot: storage.restoreSnapshot,
  };
}

export type FakeApiServer = ReturnType<typeof createFakeApiServer>;
