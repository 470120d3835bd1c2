import { z } from 'zod';

import { formatIssues, StartupError } from '../utils/errors.js';

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'expected a postgres:// URL' }),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
});

type Environment = z.infer<typeof environmentSchema>;

export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  return parseVariables(environmentSchema, variables);
}

/** A blank value counts as unset, because deployment templates often define empty variables. */
export function readVariable(variables: NodeJS.ProcessEnv, name: string): string | undefined {
  return variables[name]?.trim() || undefined;
}

export function parseVariables<Values>(
  schema: z.ZodType<Values>,
  variables: NodeJS.ProcessEnv,
): Values {
  const entries = Object.keys(variables).map((name) => [name, readVariable(variables, name)]);
  const result = schema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    throw new StartupError(`Invalid environment: ${formatIssues(result.error)}`);
  }
  return result.data;
}
