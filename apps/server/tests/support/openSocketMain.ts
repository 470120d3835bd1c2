// An entry point whose shutdown leaves a socket open, as a pending push request does.
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { createLogger } from '../../src/shared/utils/logger.js';
import { registerShutdownHandler } from '../../src/shared/utils/process.js';

const logger = createLogger('info');
registerShutdownHandler(() => Promise.resolve(), logger);

const server = createServer().listen(0, '127.0.0.1');
await once(server, 'listening');
logger.info({ port: (server.address() as AddressInfo).port }, 'listening');
