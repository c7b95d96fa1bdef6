import type { Readable } from 'node:stream';
import type { FastifyInstance } from 'fastify';
import type { UploadResponse } from '../../protocol/api';
import {
  createBodySizeError,
  createContentTypeError,
  ERROR_RESPONSES,
  RequestError,
} from '../../protocol/errors';
import {
  hasJpegSignature,
  JPEG_CONTENT_TYPE,
  JPEG_SIGNATURE,
} from '../../protocol/jpeg';
import { MAX_PHOTO_BYTES } from '../../protocol/limits';
import {
  downloadParamsSchema,
  parseRequest,
  uploadParamsSchema,
} from '../../protocol/requests';
import { upsertMediaFile } from '../database/mediaQueries';
import type { Services } from '../services';
import { getSession } from './authentication';

/** The routes take a wildcard, so that a path in place of an id is a 400 that names the field. */
interface MediaRoute {
  Params: { '*': string };
}

/** Yields the chunks of `body`, and throws if it is too large or is not a JPEG. */
async function* readJpegChunks(body: Readable): AsyncGenerator<Buffer> {
  const leadingBytes: number[] = [];
  let byteCount = 0;
  try {
    // Destroying `body` would close the socket before the error response is sent.
    const chunks: AsyncIterable<Buffer> = body.iterator({
      destroyOnReturn: false,
    });
    for await (const chunk of chunks) {
      byteCount += chunk.length;
      if (byteCount > MAX_PHOTO_BYTES) {
        throw createBodySizeError(MAX_PHOTO_BYTES);
      }
      leadingBytes.push(
        ...chunk.subarray(0, JPEG_SIGNATURE.length - leadingBytes.length),
      );
      yield chunk;
    }
  } finally {
    // Discards the rest of a refused body.
    body.resume();
  }
  if (!hasJpegSignature(leadingBytes)) {
    throw new RequestError(ERROR_RESPONSES.notJpeg);
  }
}

export function addMediaRoutes(
  app: FastifyInstance,
  { database, mediaStore }: Services,
): void {
  app.put<MediaRoute>('/media/*', async (request): Promise<UploadResponse> => {
    const { photoId } = parseRequest(uploadParamsSchema, {
      photoId: request.params['*'],
    });
    if (request.headers['content-type'] !== JPEG_CONTENT_TYPE) {
      throw createContentTypeError(JPEG_CONTENT_TYPE);
    }
    if (Number(request.headers['content-length']) > MAX_PHOTO_BYTES) {
      throw createBodySizeError(MAX_PHOTO_BYTES);
    }

    const key = { ownerId: getSession(request).userId, remoteKey: photoId };
    // The row comes first, so that no file exists that the clean-up job cannot find.
    await upsertMediaFile(database, key);
    await mediaStore.writeFile(key, readJpegChunks(request.raw));
    return { remoteKey: key.remoteKey };
  });

  app.get<MediaRoute>('/media/*', async (request, reply) => {
    const { remoteKey } = parseRequest(downloadParamsSchema, {
      remoteKey: request.params['*'],
    });
    const ownerId = getSession(request).userId;
    const file = await mediaStore.openFile({ ownerId, remoteKey });
    if (!file) {
      throw new RequestError(ERROR_RESPONSES.photoNotFound);
    }
    // A phone's HTTP cache would keep the photo after the app has removed it.
    return reply
      .type(JPEG_CONTENT_TYPE)
      .header('content-length', file.byteCount)
      .header('cache-control', 'no-store')
      .send(file.stream);
  });
}
