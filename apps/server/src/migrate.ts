import { parseEnvironment } from './shared/config/environment.js';
import { applyMigrations } from './shared/database/migrations.js';
import { createLogger } from './shared/utils/logger.js';
import { runEntryPoint } from './shared/utils/process.js';

await runEntryPoint(async () => {
  const { DATABASE_URL, LOG_LEVEL } = parseEnvironment(process.env);
  await applyMigrations(DATABASE_URL);
  createLogger(LOG_LEVEL).info('migrations applied');
});
