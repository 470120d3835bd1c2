import { z } from 'zod';

import { formatIssues, StartupError } from '../utils/errors.js';

export const DEFAULT_ATTACHMENT_QUOTA_BYTES = 2 * 1024 ** 3;

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'expected a postgres:// URL' }),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace']).default('info'),
  ATTACHMENT_QUOTA_BYTES: z.coerce
    .number()
    .int()
    .positive()
    .default(DEFAULT_ATTACHMENT_QUOTA_BYTES),
});

type Environment = z.infer<typeof environmentSchema>;

export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const result = environmentSchema.safeParse(variables);
  if (!result.success) {
    throw new StartupError(`Invalid environment: ${formatIssues(result.error)}`);
  }
  return result.data;
}
