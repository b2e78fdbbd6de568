import { isIP } from 'node:net';
import { z } from 'zod';
import { CommandError } from '../core/errors';
import { keyFrom, type Keyring } from '../libs/cipher';
import { isLoopback } from '../libs/remote';

const text = z.string();
const secret = text.min(32, 'needs 32 characters or more; "dodam keys new" makes one');
const list = (item: z.ZodType<string, string>) =>
  text.transform((value) => value.split(',').map((part) => part.trim())).pipe(z.array(item));
const whole = (min: number, max: number) =>
  text
    .transform(Number)
    .refine(
      (n) => Number.isInteger(n) && n >= min && n <= max,
      `must be a whole number from ${min} to ${max}`,
    );

const httpUrl = z
  .url({ protocol: /^https?$/, error: 'must be an http or https URL', abort: true })
  .refine((url) => !new URL(url).username, 'must hold no user name or password');
const privateUrl = httpUrl.refine(
  (url) => url.startsWith('https:') || isLoopback(url),
  'must use https, unless it is on this machine',
);
const origin = text.refine(
  (value) => URL.canParse(value) && new URL(value).origin === value,
  'must list origins, such as https://app.example.com',
);
const network = z.union([text.refine(isIP), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges');

/** Reads DODAM_ settings, and keeps every complaint so that one start names them all. No value is ever printed. */
export function readEnvironment<Result>(env: NodeJS.ProcessEnv, read: (settings: Reader) => Result): Result {
  const reader = new Reader(env);
  const result = read(reader);
  if (reader.problems.size === 0) return result;
  throw new CommandError(
    ['These settings are missing or wrong (see docs/operations.md):', ...reader.problems].join('\n  '),
  );
}

class Reader {
  readonly problems = new Set<string>();
  constructor(private readonly env: NodeJS.ProcessEnv) {}

  has = (name: string) => Boolean(this.env[`DODAM_${name}`]?.trim());

  optional<Value>(name: string, shape: z.ZodType<Value, string>): Value | undefined {
    if (!this.has(name)) return undefined;
    const { data, error } = shape.safeParse(this.env[`DODAM_${name}`]?.trim());
    if (error) this.problems.add(`DODAM_${name} ${error.issues[0]?.message}`);
    return data;
  }

  /** The value is absent only when there is a complaint, and then the result is never used. */
  required<Value>(name: string, shape: z.ZodType<Value, string>): Value {
    if (!this.has(name)) this.problems.add(`DODAM_${name} is missing`);
    return this.optional(name, shape) as Value;
  }

  /** Settings that come all together or not at all. */
  together<Field extends string>(fields: Record<Field, [name: string, shape: z.ZodType<string, string>]>) {
    const entries = Object.entries<[string, z.ZodType<string, string>]>(fields);
    if (!entries.some(([, [name]]) => this.has(name))) return undefined;
    const values = entries.map(([field, [name, shape]]) => [field, this.required(name, shape)]);
    return Object.fromEntries(values) as Record<Field, string>;
  }
}

export function keySettings(settings: Reader): Keyring {
  const [current = '', ...older] = settings.required<string[] | undefined>('KEYS', list(secret)) ?? [];
  const retired = settings.optional('RETIRED_KEYS', list(secret)) ?? [];
  return [
    keyFrom(current),
    ...older.map(keyFrom),
    ...retired.map((old) => ({ ...keyFrom(old), retired: true })),
  ];
}

export function bucketSettings(settings: Reader) {
  const bucket = settings.together({
    url: ['S3_URL', httpUrl],
    accessKeyId: ['S3_ACCESS_KEY', text],
    secretAccessKey: ['S3_SECRET_KEY', text],
  });
  return bucket && { ...bucket, region: settings.optional('S3_REGION', text) ?? 'us-east-1' };
}

function senderSettings(settings: Reader) {
  const mail = settings.together({
    url: ['SMTP_URL', z.url({ protocol: /^smtps?$/, error: 'must be an smtp or smtps URL' })],
    from: ['MAIL_FROM', text.includes('@', 'must hold an e-mail address')],
  });
  const sms = settings.together({ url: ['SMS_URL', privateUrl], token: ['SMS_TOKEN', text] });
  if (!mail && !sms) {
    settings.problems.add(
      'A code sender is missing: DODAM_SMTP_URL with DODAM_MAIL_FROM, or DODAM_SMS_URL with DODAM_SMS_TOKEN',
    );
  }
  return { mail, sms };
}

/** What shapes the server's work under load, which `demo --rehearse` takes too. */
export const trafficSettings = (settings: Reader) => ({
  push: settings.together({ url: ['PUSH_URL', httpUrl], iosTopic: ['PUSH_IOS_TOPIC', text] }),
  http: {
    trustedProxies: settings.optional('TRUSTED_PROXIES', list(network)),
    corsOrigins: settings.optional('CORS_ORIGINS', list(origin)) ?? [],
    rateFactor: settings.optional('RATE_FACTOR', whole(1, 1_000_000)) ?? 1,
    maxInFlight: settings.optional('MAX_IN_FLIGHT', whole(1, 100_000)) ?? 1000,
    logLevel:
      settings.optional('LOG_LEVEL', z.enum(['silent', 'warn', 'info'], 'must be silent, warn or info')) ??
      'info',
    business: settings.together({
      name: ['BUSINESS_NAME', text],
      representative: ['BUSINESS_REPRESENTATIVE', text],
      registrationNumber: ['BUSINESS_REGISTRATION_NUMBER', text],
      mailOrderNumber: ['BUSINESS_MAIL_ORDER_NUMBER', text],
      address: ['BUSINESS_ADDRESS', text],
      phone: ['BUSINESS_PHONE', text],
      email: ['BUSINESS_EMAIL', text],
      privacyOfficer: ['BUSINESS_PRIVACY_OFFICER', text],
    }),
  },
});

export const serveSettings = (settings: Reader) => ({
  keyring: keySettings(settings),
  ...senderSettings(settings),
  processor: {
    url: settings.required('PROCESSOR_URL', privateUrl),
    secret: settings.required('PROCESSOR_SECRET', secret),
    timeout: settings.optional('PROCESSOR_TIMEOUT_MS', whole(100, 60_000)),
  },
  bucket: bucketSettings(settings),
  host: settings.optional('HOST', text) ?? '127.0.0.1',
  metricsPort: settings.optional('METRICS_PORT', whole(0, 65_535)),
  connections: settings.optional('DATABASE_CONNECTIONS', whole(4, 500)),
  ...trafficSettings(settings),
});
