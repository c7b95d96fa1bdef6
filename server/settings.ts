import * as z from 'zod';

const requiredString = z.string('is required').min(1, 'is required');

function createUrlSchema(protocol: RegExp, example: string): z.ZodType<string> {
  return requiredString.pipe(
    z.string().regex(protocol, `must be a URL such as ${example}`),
  );
}

const settingsSchema = z.object({
  DATABASE_URL: createUrlSchema(
    /^postgres(ql)?:\/\//,
    'postgres://user:password@host:5432/dotleaf',
  ),
  SMTP_URL: createUrlSchema(/^smtps?:\/\//, 'smtps://user:password@host:465'),
  MAIL_FROM: requiredString,
  MEDIA_DIRECTORY: requiredString,
  PORT: requiredString
    .refine(
      port => /^\d*$/.test(port) && Number(port) <= 65_535,
      'must be an integer from 0 to 65535',
    )
    .transform(Number),
  HOST: z.string().min(1, 'must not be empty').default('127.0.0.1'),
  /** Comma-separated IP addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z
    .enum(
      ['info', 'warn', 'error', 'silent'],
      'must be info, warn, error or silent',
    )
    .default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that names every missing or invalid variable, and none of their values. */
export function parseSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const result = settingsSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(
      result.error.issues
        .map(({ path, message }) => `${path.join('.')} ${message}`)
        .join('; '),
    );
  }
  return result.data;
}
