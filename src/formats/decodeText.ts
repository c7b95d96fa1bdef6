import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { ImportError } from './importError';

/** Reads UTF-8, or the encoding that the byte-order mark names. */
export function decodeText(bytes: Uint8Array): string {
  const encoding = getBOMEncoding(bytes) ?? 'utf-8';
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError('invalidEncoding');
  }
}
