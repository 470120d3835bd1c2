import { randomUUID } from 'node:crypto';

import { generatePairingCode } from '@/crypto';
import { isPairingWord } from '@/services';

import {
  createClient,
  createCode,
  createIdleClients,
  createJoinedClients,
  joinClients,
  setUpSharedRelay,
  SHARED_SECRET,
  waitForPairingStatus,
  waitUntil,
} from '../support';
import {
  CREATE_RESPONSE,
  INCOMING_STEP,
  JOIN_RESPONSE,
  matchRoomState,
  MINUTE_MS,
  waitForOutcomes,
  waitForPacket,
} from './helpers';

const relay = setUpSharedRelay();

describe('creating a code', () => {
  it('shows six words from the word list', async () => {
    const client = await createClient(relay);

    const words = await createCode(client);

    expect(words.map(isPairingWord)).toEqual(Array(6).fill(true));
  });

  it('starts the countdown at 10 minutes when the phone clock is an hour fast', async () => {
    const client = await createClient(relay);
    const phoneTime = Date.now() + 60 * MINUTE_MS;
    jest.spyOn(client.device.clock, 'now').mockReturnValue(phoneTime);

    await createCode(client);

    expect(client.pairing.state.get()).toMatchObject({ expiresAt: phoneTime + 10 * MINUTE_MS });
  });

  it('shows the code once the network returns', async () => {
    const client = await createClient(relay);
    await client.goOffline();
    client.pairing.createCode();

    await client.goOnline();

    expect((await waitForPairingStatus(client, 'waiting')).words).toHaveLength(6);
  });

  it('asks for the secret on return from the background when the joiner joined meanwhile', async () => {
    const { initiator, joiner } = await createIdleClients(relay);
    const words = await createCode(initiator);
    initiator.device.visibility.set('background');
    await waitUntil(() => initiator.session.connectionStatus.get() !== 'connected');
    await joiner.pairing.joinWithCode(words);

    initiator.device.visibility.set('active');

    expect(await waitForPairingStatus(initiator, 'enteringSecret', 'failed')).toEqual({
      status: 'enteringSecret',
    });
  });

  it('asks for the secret when peer:joined arrives before the reply to room:create', async () => {
    const { initiator, joiner } = await createIdleClients(relay);
    const heldReply = initiator.proxy.holdNext(CREATE_RESPONSE);
    initiator.pairing.createCode();
    const { payload, release } = await heldReply;
    joiner.proxy.alterNext({ event: 'room:join' }, () => ({ codeHash: payload.codeHash }));
    await joiner.pairing.joinWithCode(generatePairingCode());
    await waitForPacket(initiator, { event: 'peer:joined' });

    release();

    expect(await waitForPairingStatus(initiator, 'waiting', 'enteringSecret')).toEqual({
      status: 'enteringSecret',
    });
  });

  it.each([{ state: 'none' }, { state: 'failed', roomId: randomUUID(), reason: 'mismatch' }])(
    'ignores a stale $state that arrives after the reply to room:create',
    async (staleRoomState) => {
      const clients = await createIdleClients(relay);
      const { proxy, pairing } = clients.initiator;
      proxy.dropAll(matchRoomState('waiting'));
      proxy.intercept(CREATE_RESPONSE, (_packet, forward) => {
        forward();
        proxy.injectEvent('room:state', staleRoomState);
      });

      await joinClients(clients);

      expect(pairing.state.get()).toEqual({ status: 'enteringSecret' });
    },
  );
});

describe('joining with a code', () => {
  it('returns codeUnknown for a code that nobody created', async () => {
    const client = await createClient(relay);

    expect(await client.pairing.joinWithCode(generatePairingCode())).toBe('codeUnknown');
  });

  it('returns roomFull to a third device', async () => {
    const { words } = await createJoinedClients(relay);
    const thirdClient = await createClient(relay);

    expect(await thirdClient.pairing.joinWithCode(words)).toBe('roomFull');
  });

  it('returns offline without a network', async () => {
    const client = await createClient(relay);
    await client.goOffline();

    expect(await client.pairing.joinWithCode(generatePairingCode())).toBe('offline');
  });

  it('returns rateLimited when the relay limits the request', async () => {
    const client = await createClient(relay);
    client.proxy.alterNext(JOIN_RESPONSE, () => ({ ok: false, error: 'rate_limited' }));

    expect(await client.pairing.joinWithCode(generatePairingCode())).toBe('rateLimited');
  });

  it('repeats room:join when its reply is lost', async () => {
    const clients = await createIdleClients(relay);
    const disconnection = clients.joiner.proxy.disconnectAtNext(JOIN_RESPONSE);

    await Promise.all([joinClients(clients), disconnection]);

    expect(clients.joiner.pairing.state.get()).toEqual({ status: 'enteringSecret' });
  });

  it('pairs when the user repeats a join that the relay had accepted without a reply', async () => {
    const { initiator, joiner } = await createIdleClients(relay);
    const words = await createCode(initiator);
    const lostReply = joiner.proxy.holdNext(JOIN_RESPONSE);
    const firstJoin = joiner.pairing.joinWithCode(words);
    await lostReply;
    await joiner.goOffline();
    await firstJoin;
    await waitForPairingStatus(initiator, 'enteringSecret');
    initiator.pairing.submitSecret(SHARED_SECRET);
    await joiner.goOnline();
    await waitForPacket(joiner, INCOMING_STEP);

    await joiner.pairing.joinWithCode(words);
    joiner.pairing.submitSecret(SHARED_SECRET);

    expect(await waitForOutcomes({ initiator, joiner })).toEqual(['succeeded', 'succeeded']);
  });
});
