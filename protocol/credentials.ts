import * as z from 'zod/mini';
import { SIGN_IN_CODE_LENGTH } from './limits';

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z.pipe(
  z.string().check(z.trim(), z.toLowerCase(), z.maxLength(MAX_EMAIL_LENGTH)),
  z.email('must be an e-mail address'),
);

export const signInCodeSchema = z
  .string()
  .check(
    z.regex(
      new RegExp(`^[0-9]{${SIGN_IN_CODE_LENGTH}}$`),
      `must be ${SIGN_IN_CODE_LENGTH} digits`,
    ),
  );
