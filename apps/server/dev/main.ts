import { createRelay, type Relay } from '../src/relay.js';
import { parseEnvironment } from '../src/shared/config/environment.js';
import { parseLimits } from '../src/shared/config/limits.js';
import { systemClock } from '../src/shared/utils/clock.js';
import { createLogger } from '../src/shared/utils/logger.js';
import { registerShutdownHandler, runEntryPoint } from '../src/shared/utils/process.js';
import { AdjustableClock } from './AdjustableClock.js';
import { DEFAULT_DATABASE_URL, prepareDatabase } from './database.js';
import { FakePushGateway } from './FakePushGateway.js';
import { NotificationLog } from './NotificationLog.js';
import { createDevRouter } from './routes.js';

await runEntryPoint(async () => {
  const { DATABASE_URL, HOST, PORT, LOG_LEVEL, TRUSTED_PROXY_COUNT } = parseEnvironment({
    DATABASE_URL: DEFAULT_DATABASE_URL,
    ...process.env,
  });
  await prepareDatabase(DATABASE_URL);

  const logger = createLogger(LOG_LEVEL);
  const clock = new AdjustableClock(systemClock);
  const notificationLog = new NotificationLog();
  const devRouter = createDevRouter(clock, notificationLog, () => relay.runScheduledJobs());
  const relay: Relay = createRelay({
    databaseUrl: DATABASE_URL,
    limits: parseLimits(process.env),
    trustedProxyCount: TRUSTED_PROXY_COUNT,
    clock,
    logger,
    createPushGateway: (tokens) => new FakePushGateway(tokens, notificationLog),
    middleware: [devRouter],
  });
  registerShutdownHandler(() => relay.close(), logger);
  await relay.listen(PORT, HOST);
});
