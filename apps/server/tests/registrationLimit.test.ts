import { createCredentials } from './support/fixtures.js';
import { setUpRelay } from './support/TestRelay.js';

const limits = { registrationsPerHour: 1 };

const relay = setUpRelay();

function registerForwardedDevice(forwardedFor: string) {
  return relay.putDevice(createCredentials()).set('X-Forwarded-For', forwardedFor);
}

describe('an address that has reached the registration limit', () => {
  const registeredDevice = createCredentials();

  beforeEach(async () => {
    await relay.restart({ limits });
    await relay.putDevice(registeredDevice).expect(204);
  });

  it('cannot register a new device', async () => {
    const response = await relay.putDevice(createCredentials());

    expect(response).toMatchObject({ status: 429, body: { error: 'rate_limited' } });
    expect(await relay.database.countRows('devices')).toBe(1);
  });

  it('receives Retry-After in seconds', async () => {
    const response = await relay.putDevice(createCredentials());

    expect(response.headers['retry-after']).toMatch(/^[1-9]\d*$/);
  });

  it('can still update a registered device', async () => {
    const pushToken = { platform: 'ios', value: 'apns-token' };

    const response = await relay.putDevice(registeredDevice, { pushToken });

    expect(response.status).toBe(204);
  });

  it('does not regain a registration by deleting a device', async () => {
    await relay.deleteDevice(registeredDevice).expect(204);

    const response = await relay.putDevice(registeredDevice);

    expect(response.status).toBe(429);
  });

  it('cannot claim another address in X-Forwarded-For', async () => {
    const response = await registerForwardedDevice('192.0.2.1');

    expect(response.status).toBe(429);
  });
});

describe('the registration limit behind one trusted proxy', () => {
  beforeEach(() => relay.restart({ limits, trustedProxyCount: 1 }));

  it.each([
    ['two IPv4 addresses', '192.0.2.1', '192.0.2.2'],
    ['two IPv4-mapped addresses', '::ffff:192.0.2.1', '::ffff:192.0.2.2'],
    ['two IPv6 /64 networks', '2001:db8:0:1::1', '2001:db8:0:2::1'],
  ])('counts %s separately', async (_description, firstHeader, secondHeader) => {
    await registerForwardedDevice(firstHeader).expect(204);

    const response = await registerForwardedDevice(secondHeader);

    expect(response.status).toBe(204);
  });

  it.each([
    ['an IPv4 address and its mapped form', '192.0.2.1', '::ffff:192.0.2.1'],
    ['two addresses of one IPv6 /64', '2001:db8:0:1::1', '2001:DB8:0:1:ffff::2'],
    ['headers that differ only in what the client wrote', '192.0.2.1', '192.0.2.9, 192.0.2.1'],
    ['values that are not addresses', 'first', 'second'],
  ])('counts %s together', async (_description, firstHeader, secondHeader) => {
    await registerForwardedDevice(firstHeader).expect(204);

    const response = await registerForwardedDevice(secondHeader);

    expect(response.status).toBe(429);
  });

  it('writes the client address to no log line or table', async () => {
    await registerForwardedDevice('192.0.2.1').expect(204);

    await registerForwardedDevice('192.0.2.1').expect(429);

    expect(relay.logLines.join('')).not.toContain('192.0.2.1');
    expect(await relay.database.dumpTables()).not.toContain('192.0.2.1');
  });
});
