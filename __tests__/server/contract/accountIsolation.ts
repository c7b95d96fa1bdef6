import { randomUUID } from 'node:crypto';
import type { SignedInClient } from '../../../test/server/apiClient';
import type { ContractServer } from '../../../test/server/contractServers';
import {
  buildEntry,
  buildJpegBytes,
  EARLIER_TIME,
  LATER_TIME,
} from '../../../test/server/fixtures';

export function defineAccountIsolationTests(getServer: () => ContractServer) {
  const entry = buildEntry();
  const photoId = randomUUID();
  const photoBytes = buildJpegBytes();
  let owner: SignedInClient;
  let otherAccount: SignedInClient;
  let remoteKey: string;

  beforeEach(async () => {
    [owner, otherAccount] = await Promise.all([
      getServer().createClient(),
      getServer().createClient(),
    ]);
    await owner.push('entries', [entry]);
    ({ remoteKey } = (await owner.uploadPhoto(photoId, photoBytes)).body);
  });

  it('cannot pull the records', async () => {
    expect(await otherAccount.pullAllRecords('entries')).toEqual([]);
  });

  it('cannot detect a record by pushing an earlier version of its id', async () => {
    const { body } = await otherAccount.push('entries', [
      { ...entry, updatedAt: EARLIER_TIME, baseUpdatedAt: null },
    ]);

    expect(body.acceptedIds).toEqual([entry.id]);
  });

  it('cannot overwrite a record, even with its ownerId', async () => {
    await otherAccount.push('entries', [
      { ...entry, ownerId: owner.userId, updatedAt: LATER_TIME },
    ]);

    expect(await owner.pullAllRecords('entries')).toEqual([entry]);
  });

  it('gets the same 404 for the remoteKey as for an unknown one', async () => {
    const { body } = await otherAccount.downloadPhoto(randomUUID());

    expect(await otherAccount.downloadPhoto(remoteKey)).toMatchObject({
      status: 404,
      body,
    });
  });

  it('cannot overwrite a photo file', async () => {
    await otherAccount.uploadPhoto(photoId, buildJpegBytes());

    expect((await owner.downloadPhoto(remoteKey)).body).toEqual(photoBytes);
  });

  it('deletes only its own data', async () => {
    await otherAccount.push('entries', [entry]);
    await otherAccount.uploadPhoto(photoId, buildJpegBytes());

    await otherAccount.send('DELETE', '/account');

    expect(await owner.pullAllRecords('entries')).toEqual([entry]);
    expect((await owner.downloadPhoto(remoteKey)).status).toBe(200);
  });
}
