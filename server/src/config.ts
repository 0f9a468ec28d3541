import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'expected an email address'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' })
    .transform(url => new URL(url).origin),
  AUTH_SECRET: z.string().min(32, 'expected at least 32 characters'),
  MEDIA_DIRECTORY: z.string().min(1),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LISTEN_HOST: z.string().optional(),
  DEPARTMENT_CREATION: z.enum(['open', 'closed']).default('open'),
  SENTRY_DSN: z
    .url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' })
    .or(z.literal(''))
    .optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
});

export type Config = z.infer<typeof environmentSchema>;

/** An error that the operator can fix. Entry points print its message without a stack trace. */
export class StartupError extends Error {}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = environmentSchema.safeParse(environment);
  if (result.success) return result.data;

  const lines = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return environment[name] ? `${name} is invalid: ${issue.message}` : `${name} is missing`;
  });
  throw new StartupError(lines.join('\n'));
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
