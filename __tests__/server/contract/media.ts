import { randomUUID } from 'node:crypto';
import { MAX_PHOTO_BYTES } from '../../../protocol/limits';
import {
  JPEG_HEADERS,
  type SignedInClient,
} from '../../../test/server/apiClient';
import type { ContractServer } from '../../../test/server/contractServers';
import { expectErrorResponse } from '../../../test/server/expectErrorResponse';
import { buildJpegBytes } from '../../../test/server/fixtures';

export function defineMediaTests(getServer: () => ContractServer) {
  let client: SignedInClient;

  beforeAll(async () => {
    client = await getServer().createClient();
  });

  it.each([2048, MAX_PHOTO_BYTES])(
    'returns the %i bytes that were uploaded',
    async byteCount => {
      const bytes = buildJpegBytes(byteCount);
      const upload = await client.uploadPhoto(randomUUID(), bytes);

      const download = await client.downloadPhoto(upload.body.remoteKey);

      expect(download.headers).toMatchObject(JPEG_HEADERS);
      expect(bytes.equals(download.body)).toBe(true);
    },
  );

  it('gives a repeated upload the same remoteKey', async () => {
    const photoId = randomUUID();
    const bytes = buildJpegBytes();

    const [first, second] = await Promise.all([
      client.uploadPhoto(photoId, bytes),
      client.uploadPhoto(photoId, bytes),
    ]);

    expect(second).toMatchObject({ status: 200, body: first.body });
  });

  it('answers 404 for an unknown remoteKey', async () => {
    expectErrorResponse(
      await client.downloadPhoto(randomUUID()),
      404,
      'not_found',
      'remoteKey',
    );
  });

  it.each([
    ['a PNG', Buffer.from('89504e470d0a1a0a', 'hex')],
    ['a truncated signature', Buffer.from('ffd8', 'hex')],
    ['an empty body', Buffer.alloc(0)],
  ])('refuses %s', async (_title, bytes) => {
    expectErrorResponse(
      await client.uploadPhoto(randomUUID(), bytes),
      415,
      'unsupported_media_type',
      'body',
    );
  });

  it('refuses another Content-Type', async () => {
    const response = await client.send(
      'PUT',
      `/media/${randomUUID()}`,
      buildJpegBytes(),
      {
        'content-type': 'image/png',
      },
    );

    expectErrorResponse(
      response,
      415,
      'unsupported_media_type',
      'Content-Type',
    );
  });

  it.each([
    ['a Content-Length', JPEG_HEADERS],
    ['chunked encoding', { ...JPEG_HEADERS, 'transfer-encoding': 'chunked' }],
  ])('refuses an oversized photo sent with %s', async (_title, headers) => {
    const bytes = buildJpegBytes(MAX_PHOTO_BYTES + 1);

    const response = await client.send(
      'PUT',
      `/media/${randomUUID()}`,
      bytes,
      headers,
    );

    expectErrorResponse(response, 413, 'payload_too_large', 'body');
  });

  it('keeps the stored file when a later upload is refused', async () => {
    const photoId = randomUUID();
    const bytes = buildJpegBytes();
    const { body } = await client.uploadPhoto(photoId, bytes);

    await client.uploadPhoto(photoId, Buffer.from('not a photo'));

    expect((await client.downloadPhoto(body.remoteKey)).body).toEqual(bytes);
  });

  describe.each(['../photo', '..%2Fphoto', 'album/photo.jpg'])(
    'with %s in place of an id',
    path => {
      it('refuses an upload', async () => {
        expectErrorResponse(
          await client.uploadPhoto(path, buildJpegBytes()),
          400,
          'invalid_request',
          'photoId',
        );
      });

      it('refuses a download', async () => {
        expectErrorResponse(
          await client.downloadPhoto(path),
          400,
          'invalid_request',
          'remoteKey',
        );
      });
    },
  );
}
