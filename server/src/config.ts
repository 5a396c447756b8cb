import { z } from 'zod';
import { OperatorError } from './operator-error';

const MIN_AUTH_SECRET_LENGTH = 32;

export const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .pipe(z.url({ protocol: /^postgres(ql)?$/, error: 'must have the form postgres://USER:PASSWORD@HOST:PORT/NAME' })),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  MAP_DATA_DIRECTORY: z.string().default('.data/map'),
  AUTH_SECRET: z.string().min(MIN_AUTH_SECRET_LENGTH, `must have at least ${MIN_AUTH_SECRET_LENGTH} characters`),
  SMS_GATEWAY_URL: z.string().pipe(z.url({ protocol: /^https?$/, error: 'must be an HTTP or HTTPS URL' })),
  SMS_GATEWAY_TOKEN: z.string(),
  TRUST_PROXY_HOPS: z.coerce.number('must be the number of reverse proxies').int().min(0).default(0),
});

/** Validates environment variables, treating an empty one as unset. The error names variables, never their values. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment = process.env,
): z.output<Schema> {
  const variables = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(variables), {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new OperatorError(['Invalid environment variables:', ...lines].join('\n'));
}
