import { generatePairingCode } from '@/crypto';
import { REQUEST_TIMEOUT_MS } from '@/relay';

import {
  createClient,
  createCode,
  createIdleClients,
  createJoinedClients,
  setUpSharedRelay,
  SHARED_SECRET,
  waitForPairingStatus,
  waitUntil,
} from '../support';
import {
  createHalfCommittedClients,
  INCOMING_STEP,
  MINUTE_MS,
  waitForOutcomes,
  waitForPacket,
} from './helpers';

const relay = setUpSharedRelay();

describe('by the relay clock', () => {
  it('expires a code after 10 minutes', async () => {
    const { initiator, joiner } = await createIdleClients(relay);
    const words = await createCode(initiator);

    await relay.advanceClock(10 * MINUTE_MS);

    expect(await waitForPairingStatus(initiator, 'codeExpired', 'failed')).toEqual({
      status: 'codeExpired',
    });
    expect(await joiner.pairing.joinWithCode(words)).toBe('codeExpired');
  });

  it('fails both sides 2 minutes after the only secret', async () => {
    const clients = await createJoinedClients(relay);
    clients.initiator.pairing.submitSecret(SHARED_SECRET);
    await waitForPacket(clients.joiner, INCOMING_STEP);

    await relay.advanceClock(2 * MINUTE_MS);

    expect(await waitForOutcomes(clients)).toEqual(['timeout', 'timeout']);
  });
});

describe('by the phone clock, while the relay is silent', () => {
  it('replaces a code that expired after 10 minutes', async () => {
    const client = await createClient(relay);
    const expiredWords = await createCode(client);

    client.device.clock.advance(10 * MINUTE_MS);

    expect(client.pairing.state.get()).toEqual({ status: 'codeExpired' });
    expect(await createCode(client)).not.toEqual(expiredWords);
  });

  it.each([
    { minuteCount: 9, status: 'enteringSecret' },
    { minuteCount: 10, status: 'failed' },
  ])(
    'is $status $minuteCount minutes after a join with no secret',
    async ({ minuteCount, status }) => {
      const { joiner } = await createJoinedClients(relay);

      joiner.device.clock.advance(minuteCount * MINUTE_MS);

      expect(joiner.pairing.state.get().status).toBe(status);
    },
  );

  it('fails both sides 2 minutes after the only secret', async () => {
    const clients = await createJoinedClients(relay);
    clients.initiator.pairing.submitSecret(SHARED_SECRET);

    clients.initiator.device.clock.advance(2 * MINUTE_MS);

    expect(await waitForOutcomes(clients)).toEqual(['timeout', 'timeout']);
  });

  it('does not time out after its commit, when the peer may have sealed', async () => {
    const clients = await createHalfCommittedClients(relay);

    clients.initiator.device.clock.advance(60 * MINUTE_MS);
    clients.joinerCommit.release();

    expect(await waitForOutcomes(clients)).toEqual(['succeeded', 'succeeded']);
  });

  it('returns unreachable when room:join and its repetition get no reply', async () => {
    const client = await createClient(relay);
    client.proxy.dropAll({ event: 'room:join' });
    const join = client.pairing.joinWithCode(generatePairingCode());

    for (const requestCount of [1, 2]) {
      await waitUntil(
        () => client.proxy.findPackets({ event: 'room:join' }).length === requestCount,
      );
      client.device.clock.advance(REQUEST_TIMEOUT_MS);
    }

    expect(await join).toBe('unreachable');
  });
});
