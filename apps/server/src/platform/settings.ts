import { join, resolve } from 'node:path';
import { US_HELP_CONTACTS } from '@veteran-fitness/core/coach';
import { LIMITS } from '@veteran-fitness/core/contract';
import { helpContacts } from '@veteran-fitness/core/schemas/coach';
import { z } from 'zod';
import { StartError } from './errors';

/** `lan` is local mode opened to the network. Only `local` has the stand-in sign-in. */
export type Mode = 'local' | 'lan' | 'production';

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

function json<Value>(schema: z.ZodType<Value>, error: string): z.ZodType<Value> {
  return z.string().transform((input, { issues }) => {
    try {
      return schema.parse(JSON.parse(input));
    } catch {
      issues.push({ code: 'custom', message: error, input });
      return z.NEVER;
    }
  });
}

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])]);
const LOG_LEVELS = ['silent', 'error', 'warn', 'info'] as const;

/** Every setting, by the name of its environment variable. docs/production.md describes them. */
const variables = z.object({
  PORT: wholeNumber(0, 65535).default(3000),
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an IP address or a host name')
    .default('127.0.0.1'),
  DATA_DIR: z.string().default('.data'),
  MEDIA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must be an address like smtps://user:password@host' })
    .optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .refine(
      (list) => list.every((item) => proxy.safeParse(item).success),
      'must list IP addresses or ranges, with commas',
    )
    .default(['loopback', 'uniquelocal']),
  REQUESTS_PER_MINUTE: wholeNumber(1, 100_000_000).default(1200),
  LLM_URL: z
    .url({ protocol: /^https?$/, error: 'must be an address like http://127.0.0.1:8080/v1' })
    .regex(/^[^@]*$/, 'must not hold a password: set LLM_API_KEY')
    .optional(),
  LLM_MODEL: z.string().optional(),
  LLM_API_KEY: z.string().optional(),
  LLM_TIMEOUT_SEC: wholeNumber(1, LIMITS.modelWaitSec).default(60),
  HELP_CONTACTS: json(
    helpContacts,
    `must be JSON like ${JSON.stringify(US_HELP_CONTACTS)}, where the last two are optional`,
  ).default(US_HELP_CONTACTS),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).optional(),
});

export const SETTING_NAMES = Object.keys(variables.shape);

export type Settings = z.infer<typeof variables> & { mode: Mode; MEDIA_DIR: string };
export type Environment = Record<string, string | undefined>;

export function readSettings(mode: Mode, env: Environment): Settings {
  const given = Object.entries(env).filter(([, value]) => value?.trim());
  const result = variables.safeParse(Object.fromEntries(given.map(([name, value]) => [name, value?.trim()])));
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`);
    throw new StartError([...new Set(problems)].join('\n'));
  }
  const DATA_DIR = resolve(result.data.DATA_DIR);
  return {
    ...result.data,
    mode,
    DATA_DIR,
    MEDIA_DIR: resolve(result.data.MEDIA_DIR ?? join(DATA_DIR, 'media')),
  };
}

export function requireSettings(settings: Settings, names: (keyof Settings)[]): void {
  const missing = names.filter((name) => !settings[name]);
  if (missing.length > 0)
    throw new StartError(missing.map((name) => `${name} must be set in production.`).join('\n'));
}
