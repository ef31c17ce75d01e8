import { z } from 'zod';

function createUrlSchema(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `must be set to an address such as ${example}` });
}

const httpUrlSchema = createUrlSchema(/^https?$/, 'https://rootling.example');

const settingsSchema = z.object({
  DATABASE_URL: z
    .string({ error: 'must be set to an address such as postgres://user:password@localhost:5432/rootling' })
    .regex(/^postgres(ql)?:\/\//),
  PORT: z.coerce.number({ error: 'must be a port number' }).int().min(0).max(65_535).default(3000),
  PUBLIC_URL: httpUrlSchema,
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@mail.example:465'),
  MAIL_FROM: z.string({ error: 'must be set to a sender such as "Rootling <hello@rootling.example>"' }).includes('@'),
  ADMIN_TOKEN: z.string().min(16, 'must have at least 16 characters').optional(),
  APPLE_CLIENT_ID: z.string().default('app.rootling'),
  CORS_ORIGINS: z
    .string()
    .transform((origins) =>
      origins
        .split(',')
        .map((origin) => origin.trim())
        .filter(Boolean),
    )
    .pipe(z.array(httpUrlSchema.transform((url) => new URL(url).origin)))
    .default([]),
  TRUSTED_PROXY_COUNT: z.coerce.number({ error: 'must be a whole number' }).int().min(0).default(0),
  TUTOR_URL: createUrlSchema(/^https?$/, 'http://localhost:11434').optional(),
  TUTOR_MODEL: z.string().default('default'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.output<typeof settingsSchema>;

/** A start-up failure that the operator fixes by changing the settings that the message names. */
export class SettingsError extends Error {}

export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const nonEmptyValues = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = settingsSchema.safeParse(nonEmptyValues);
  if (result.success) return result.data;
  throw new SettingsError(result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`).join('\n'));
}
