import supertest from 'supertest';

import { createCredentials, DAY_MS } from './support/fixtures.js';
import { setUpServerBundle } from './support/serverBundle.js';
import { spawnServer, type ServerProcess } from './support/serverProcess.js';
import { TestDatabase } from './support/TestDatabase.js';

const bundlePath = setUpServerBundle();
const database = new TestDatabase();
let devServer: ServerProcess;
let devUrl: string;

// The dev entry point creates and migrates the database that the other tests use.
beforeAll(async () => {
  devServer = spawnServer('dev/main.ts', { DATABASE_URL: database.url });
  devUrl = await devServer.waitForUrl();
});

afterAll(async () => {
  devServer.sendSignal('SIGTERM');
  await devServer.exitCode;
  await database.drop();
});

describe('the dev entry point', () => {
  it('runs the expiry jobs before it answers a clock advance', async () => {
    const { deviceId, token } = createCredentials();
    const http = supertest(devUrl);
    await http
      .put(`/v1/devices/${deviceId}`)
      .auth(token, { type: 'bearer' })
      .send({ pushToken: null })
      .expect(204);

    await http
      .post('/dev/clock/advance')
      .send({ durationMs: 365 * DAY_MS })
      .expect(200);

    expect(await database.countRows('devices')).toBe(0);
  });

  it('rejects a negative clock advance', async () => {
    const response = await supertest(devUrl).post('/dev/clock/advance').send({ durationMs: -1 });

    expect(response).toMatchObject({ status: 400, body: { error: 'invalid_payload' } });
  });

  it.each([
    ['http://localhost:8082', 'http://localhost:8082'],
    ['https://example.com', undefined],
  ])('answers the origin %s with the allowed origin %s', async (origin, expectedOrigin) => {
    const response = await supertest(devUrl).get('/health/live').set('Origin', origin);

    expect(response.headers['access-control-allow-origin']).toBe(expectedOrigin);
  });
});

describe('the production entry point', () => {
  it('exits with code 0 on SIGTERM', async () => {
    // Not the bundle, so that Node resolves every import as it does in production.
    const server = spawnServer('src/main.ts', { DATABASE_URL: database.url });
    await server.waitForUrl();

    server.sendSignal('SIGTERM');

    expect(await server.exitCode).toBe(0);
  });

  it('requires DATABASE_URL', async () => {
    const server = spawnServer(bundlePath, {});

    expect(await server.exitCode).toBe(1);
    expect(await server.errorOutput).toContain('DATABASE_URL: expected a postgres:// URL');
  });

  it('exits with code 1 if the push credentials are partial', async () => {
    const server = spawnServer(bundlePath, {
      DATABASE_URL: database.url,
      APNS_KEY_ID: 'KEY1234567',
    });

    expect(await server.exitCode).toBe(1);
    expect(await server.errorOutput).toMatch(/^Invalid environment: APNS_KEY_FILE: required.*\n$/);
  });

  it('reports a failed database connection in one line that names the host', async () => {
    const missingDatabase = new TestDatabase();

    const server = spawnServer(bundlePath, { DATABASE_URL: missingDatabase.url });

    const errorOutput = await server.errorOutput;
    expect(errorOutput).toMatch(/^Cannot connect to PostgreSQL .* DATABASE_URL\.\n$/);
    expect(errorOutput).toContain(new URL(missingDatabase.url).host);
  });

  it('reports a port that is in use', async () => {
    const { port } = new URL(devUrl);

    const server = spawnServer(bundlePath, { DATABASE_URL: database.url, PORT: port });

    expect(await server.errorOutput).toContain(`Cannot listen on PORT ${port}`);
  });
});

describe('the shutdown handler', () => {
  it('exits with code 0 although a socket is still open', async () => {
    const server = spawnServer('tests/support/openSocketMain.ts', {});
    await server.waitForUrl();

    server.sendSignal('SIGTERM');

    expect(await server.exitCode).toBe(0);
  });
});
