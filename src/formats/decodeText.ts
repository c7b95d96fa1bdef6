import type * as Encoding from '@exodus/bytes/encoding-lite.js';
import { ImportError } from './importError';

/** Reads UTF-8, or the encoding that the byte-order mark names. */
export function decodeText(bytes: Uint8Array): string {
  const { getBOMEncoding, TextDecoder } =
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loading it creates decoders, which start-up does not need.
    require('@exodus/bytes/encoding-lite.js') as typeof Encoding;
  const encoding = getBOMEncoding(bytes) ?? 'utf-8';
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError('invalidEncoding');
  }
}
