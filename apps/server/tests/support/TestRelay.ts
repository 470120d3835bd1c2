import { jest } from '@jest/globals';
import supertest from 'supertest';

import { AdjustableClock } from '../../dev/AdjustableClock.js';
import { FakePushGateway } from '../../dev/FakePushGateway.js';
import { NotificationLog } from '../../dev/NotificationLog.js';
import type { PushGatewayFactory } from '../../src/features/push/PushGateway.js';
import { createRelay, type Relay } from '../../src/relay.js';
import { parseLimits, type Limits } from '../../src/shared/config/limits.js';
import { JobScheduler } from '../../src/shared/utils/JobScheduler.js';
import { createLogger } from '../../src/shared/utils/logger.js';
import { TestClient, type Credentials } from './TestClient.js';
import { TestDatabase } from './TestDatabase.js';

const START_TIME = new Date('2030-01-01T00:00:00.000Z');

/** The defaults, with rate limits that only a test that lowers them can reach. */
const TEST_LIMITS: Limits = {
  ...parseLimits({}),
  envelopesPerMinute: Number.MAX_SAFE_INTEGER,
  joinsPerMinute: Number.MAX_SAFE_INTEGER,
  registrationsPerHour: Number.MAX_SAFE_INTEGER,
};

interface StartOptions {
  limits?: Partial<Limits>;
  trustedProxyCount?: number;
}

function createStoppedClock(): AdjustableClock {
  return new AdjustableClock({ now: () => START_TIME });
}

/** An in-process relay whose clock moves only when a test advances it. */
export class TestRelay {
  clock = createStoppedClock();
  logLines: string[] = [];
  url = '';
  private relay?: Relay;
  private readonly clients: TestClient[] = [];

  constructor(
    private readonly createPushGateway: PushGatewayFactory,
    readonly database = new TestDatabase(),
  ) {}

  get http() {
    return supertest(this.url);
  }

  async start({ limits, trustedProxyCount = 0 }: StartOptions = {}): Promise<void> {
    // Jobs run only in `advanceTime`, so that their timers cannot interleave with a test.
    jest.spyOn(JobScheduler.prototype, 'start').mockReturnValue();
    const logger = createLogger('trace', { write: (line) => this.logLines.push(line) });
    this.relay = createRelay({
      databaseUrl: this.database.url,
      limits: { ...TEST_LIMITS, ...limits },
      trustedProxyCount,
      clock: { now: () => this.clock.now() },
      logger,
      createPushGateway: this.createPushGateway,
    });
    this.url = `http://127.0.0.1:${await this.relay.listen(0, '127.0.0.1')}`;
  }

  async stop(): Promise<void> {
    await this.relay?.close();
    this.relay = undefined;
  }

  async restart(options?: StartOptions): Promise<void> {
    await this.stop();
    await this.start(options);
  }

  async resetState(): Promise<void> {
    await this.database.deleteAllRows();
    for (const client of this.clients.splice(0)) client.socket.disconnect();
    this.clock = createStoppedClock();
    this.logLines = [];
  }

  /** Advances the clock and runs the scheduled jobs. */
  async advanceTime(durationMs: number): Promise<void> {
    this.clock.advanceBy(durationMs);
    await this.relay?.runScheduledJobs();
  }

  putDevice({ deviceId, token }: Credentials, body: object | string = { pushToken: null }) {
    return this.http
      .put(`/v1/devices/${deviceId}`)
      .auth(token, { type: 'bearer' })
      .type('json')
      .send(body);
  }

  deleteDevice({ deviceId, token }: Credentials) {
    return this.http.delete(`/v1/devices/${deviceId}`).auth(token, { type: 'bearer' });
  }

  /** Resolves once the connection has received its first `room:state`. */
  async connectDevice(credentials: Credentials): Promise<TestClient> {
    const client = new TestClient(this.url, credentials);
    this.clients.push(client);
    await client.waitForConnection();
    await client.waitForPayloads('room:state');
    return client;
  }
}

export const createFakePushGateway: PushGatewayFactory = (tokens) =>
  new FakePushGateway(tokens, new NotificationLog());

function setUpStoppedRelay(createPushGateway: PushGatewayFactory): TestRelay {
  const relay = new TestRelay(createPushGateway);
  beforeAll(() => relay.database.create());
  afterAll(async () => {
    await relay.stop();
    await relay.database.drop();
  });
  return relay;
}

/** Registers Jest hooks that run one relay for a file. Each test starts with empty tables. */
export function setUpRelay({
  createPushGateway = createFakePushGateway,
  ...options
}: StartOptions & { createPushGateway?: PushGatewayFactory } = {}): TestRelay {
  const relay = setUpStoppedRelay(createPushGateway);
  beforeAll(() => relay.start(options));
  beforeEach(() => relay.resetState());
  return relay;
}

/** A slower `setUpRelay`, for tests that stop the relay, or depend on its memory or its logs. */
export function setUpRelayPerTest(createPushGateway = createFakePushGateway): TestRelay {
  const relay = setUpStoppedRelay(createPushGateway);
  beforeEach(async () => {
    await relay.resetState();
    await relay.start();
  });
  afterEach(() => relay.stop());
  return relay;
}
