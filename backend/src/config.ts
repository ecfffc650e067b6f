import { emailSchema } from '@plotling/core/contracts/auth';
import { z } from 'zod';

const emailListSchema = z
  .string()
  .default('')
  .transform((list) => list.split(/[\s,;]+/).filter(Boolean))
  .pipe(z.array(emailSchema));

const httpUrlSchema = z.url({ protocol: /^https?$/ }).overwrite((url) => url.replace(/\/+$/, ''));

/** Accepts `\n` for a line break, because many hosts allow only one line per variable. */
const privateKeySchema = z
  .string()
  .trim()
  .overwrite((key) => key.replaceAll('\\n', '\n'))
  .startsWith('-----BEGIN PRIVATE KEY-----', 'must be the contents of a PKCS #8 (.p8) file');

/** A sign-in provider needs all of its variables or none. */
const PROVIDER_VARIABLE_GROUPS = [
  ['GOOGLE_ISSUER', 'GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET'],
  ['APPLE_ISSUER', 'APPLE_CLIENT_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
] as const;

const configSchema = z
  .object({
    DATABASE_URL: z.string(),
    JWT_SECRET: z.string().min(32),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MEDIA_DIRECTORY: z.string(),
    FORECAST_URL: httpUrlSchema,
    PUBLIC_URL: httpUrlSchema,
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    TRUSTED_PROXIES: z.string().default('loopback'),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    MAIL_FROM: z.string().optional(),
    SUPPORT_AGENT_EMAILS: emailListSchema,
    AI_BASE_URL: httpUrlSchema.optional(),
    AI_MODEL: z.string().optional(),
    AI_API_KEY: z.string().optional(),
    APP_REDIRECT_URL: z
      .url()
      .regex(/^[^?#]+$/, 'must have no query or fragment')
      .default('plotling://sign-in'),
    GOOGLE_ISSUER: httpUrlSchema.optional(),
    GOOGLE_CLIENT_ID: z.string().optional(),
    GOOGLE_CLIENT_SECRET: z.string().optional(),
    APPLE_ISSUER: httpUrlSchema.optional(),
    APPLE_CLIENT_ID: z.string().optional(),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: privateKeySchema.optional(),
  })
  .refine((config) => !config.AI_BASE_URL || config.AI_MODEL, {
    path: ['AI_MODEL'],
    error: 'missing, and required by AI_BASE_URL',
  })
  .superRefine((config, context) => {
    for (const names of PROVIDER_VARIABLE_GROUPS) {
      const presentName = names.find((name) => config[name]);
      if (!presentName) continue;
      for (const missingName of names.filter((name) => !config[name])) {
        context.addIssue({
          code: 'custom',
          path: [missingName],
          message: `missing, and required by ${presentName}`,
        });
      }
    }
  });

export type Config = z.infer<typeof configSchema>;

/** A start-up failure whose message tells the operator what to change. */
export class ConfigurationError extends Error {}

/** An empty variable counts as unset. The error names every missing or invalid variable. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'missing' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new ConfigurationError(['Invalid environment variables:', ...problems].join('\n'));
}
