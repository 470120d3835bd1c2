import { loadPushSenders } from './features/push/loadPushSenders.js';
import { PlatformPushGateway } from './features/push/PlatformPushGateway.js';
import { createRelay } from './relay.js';
import { parseEnvironment } from './shared/config/environment.js';
import { parseLimits } from './shared/config/limits.js';
import { runWithClient } from './shared/database/client.js';
import { systemClock } from './shared/utils/clock.js';
import { createLogger } from './shared/utils/logger.js';
import { registerShutdownHandler, runEntryPoint } from './shared/utils/process.js';

await runEntryPoint(async () => {
  const { DATABASE_URL, HOST, PORT, LOG_LEVEL, TRUSTED_PROXY_COUNT } = parseEnvironment(
    process.env,
  );
  // Reports a wrong DATABASE_URL at start-up instead of at the first request.
  await runWithClient(DATABASE_URL, (client) => client.query('select 1'));

  const logger = createLogger(LOG_LEVEL);
  const pushSenders = await loadPushSenders(process.env, logger);
  const relay = createRelay({
    databaseUrl: DATABASE_URL,
    limits: parseLimits(process.env),
    trustedProxyCount: TRUSTED_PROXY_COUNT,
    clock: systemClock,
    logger,
    createPushGateway: (tokens) => new PlatformPushGateway(tokens, pushSenders, logger),
  });
  registerShutdownHandler(() => relay.close(), logger);
  await relay.listen(PORT, HOST);
});
