import {
  createHash,
  randomBytes,
  randomInt,
  scrypt,
  timingSafeEqual,
} from 'node:crypto';
import { promisify } from 'node:util';
import { SIGN_IN_CODE_LENGTH } from '../protocol/limits';

const SALT_BYTES = 16;
const CODE_HASH_BYTES = 32;
const TOKEN_BYTES = 32;

const deriveKey = promisify<string, Buffer, number, Buffer>(scrypt);

export interface HashedCode {
  salt: Buffer;
  hash: Buffer;
}

export function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
}

export async function hashCode(
  code: string,
  salt: Buffer = randomBytes(SALT_BYTES),
): Promise<HashedCode> {
  return { salt, hash: await deriveKey(code, salt, CODE_HASH_BYTES) };
}

export async function isMatchingCode(
  code: string,
  expected: HashedCode,
): Promise<boolean> {
  const { hash } = await hashCode(code, expected.salt);
  return timingSafeEqual(hash, expected.hash);
}

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
