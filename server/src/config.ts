import { z } from 'zod';

export const databaseConfigSchema = z.object({ DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }) });

const configSchema = databaseConfigSchema.extend({
  /** The address to listen on; every address when unset. */
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  /** Where uploaded files are stored. Every process must see the same directory. */
  MEDIA_DIRECTORY: z.string().min(1),
  /** The server's address as phones and browsers reach it. Links in emails start with it. */
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  /** Signs media URLs, emailed codes and unsubscribe links. Every process must use the same value. */
  MEDIA_SIGNING_SECRET: z.string().min(32),
  /** The number of reverse proxies in front of the server. When unset, only one on this machine is trusted. */
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).optional(),
});

export type Config = z.infer<typeof configSchema>;

/** A failure that the operator can fix from its one-line message. */
export class StartupError extends Error {}

/** A blank setting, such as `PORT=` in `.env`, counts as unset. */
export function omitBlankSettings(environment: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
}

export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const result = schema.safeParse(omitBlankSettings(environment));
  if (result.success) return result.data;
  const causes = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new StartupError(`Invalid configuration. ${causes.join('; ')}`);
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}
