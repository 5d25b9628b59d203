import { z } from 'zod';

export interface MailConfig {
  smtpUrl: string;
  sender: string;
  recipient: string;
}

export interface RelayConfig extends MailConfig {
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
}

interface ListenConfig {
  port: number;
  /** Undefined listens on every interface. */
  host: string | undefined;
}

const addressSchema = z.email('must be an email address');

function createIntegerSchema(maximum: number) {
  const message = `must be an integer from 0 to ${maximum}`;
  return z.coerce.number(message).int(message).min(0, message).max(maximum, message);
}

const environmentSchema = z.object({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'must be an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: addressSchema,
  MAIL_TO: addressSchema,
  PORT: createIntegerSchema(65_535),
  HOST: z.string().optional(),
  TRUSTED_PROXY_COUNT: createIntegerSchema(10).default(0),
});

/** Throws an error that names each invalid variable. It omits values: SMTP_URL has a password. */
export function parseConfig(
  environment: Record<string, string | undefined>,
): RelayConfig & ListenConfig {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const { data, error } = environmentSchema.safeParse(variables);
  if (error) {
    const descriptions = error.issues.map(({ path, message }) => {
      const name = path.join('.');
      return `${name} ${variables[name] === undefined ? 'is not set' : message}`;
    });
    throw new Error(`${descriptions.join('; ')}. See docs/relay.md.`);
  }
  return {
    smtpUrl: data.SMTP_URL,
    sender: data.MAIL_FROM,
    recipient: data.MAIL_TO,
    trustedProxyCount: data.TRUSTED_PROXY_COUNT,
    port: data.PORT,
    host: data.HOST,
  };
}
