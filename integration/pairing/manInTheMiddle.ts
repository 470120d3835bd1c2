import { base64 } from '@scure/base';

import { generateKeyPair, type HandshakeChannel } from '@/crypto';
import { exchangeKeysAsInitiator, exchangeKeysAsJoiner } from '@/crypto/pairing/keyExchange';
import { createSmpFrameCodecs } from '@/crypto/pairing/messages';

import { deriveArgon2id } from '../../dev/adapters/sodiumCrypto';
import type { ClientPair, TestClient } from '../support';
import { INCOMING_STEP, matchOutgoingStep, readJoinResult, waitForPacket } from './helpers';

/** Replaces the peer of `client`: it receives the client's steps and injects its own. */
export function interceptHandshake(client: TestClient, roomId: string): HandshakeChannel {
  let sentCount = 0;
  let receivedCount = 0;
  client.proxy.dropAll(INCOMING_STEP);
  return {
    send: (message) => {
      const payload = base64.encode(message);
      client.proxy.injectEvent('pair:msg', { roomId, stepIndex: sentCount++, payload });
    },
    receive: async () => {
      const { payload } = await waitForPacket(client, matchOutgoingStep(receivedCount++));
      return base64.decode(String(payload));
    },
  };
}

/** Simulates a relay that knows the code but not the shared secret. */
export async function createManInTheMiddle(clients: ClientPair & { words: string[] }) {
  const { roomId, initiatorDeviceId } = await readJoinResult(clients);
  const { peerDeviceId } = await waitForPacket(clients.initiator, { event: 'peer:joined' });
  const joinerDeviceId = String(peerDeviceId);
  const initiatorChannel = interceptHandshake(clients.initiator, roomId);
  const joinerChannel = interceptHandshake(clients.joiner, roomId);
  const options = {
    roomId,
    codeWords: clients.words,
    sharedSecret: '',
    deviceKeyPair: generateKeyPair(),
    deriveArgon2id,
  };

  /** Completes a key exchange with each side, then re-encrypts the first SMP message for the joiner. */
  async function forwardSmp(): Promise<void> {
    const [initiatorExchange, joinerExchange] = await Promise.all([
      exchangeKeysAsJoiner({
        ...options,
        role: 'joiner',
        deviceId: joinerDeviceId,
        peerDeviceId: initiatorDeviceId,
        channel: initiatorChannel,
      }),
      exchangeKeysAsInitiator({
        ...options,
        role: 'initiator',
        deviceId: initiatorDeviceId,
        peerDeviceId: joinerDeviceId,
        channel: joinerChannel,
      }),
    ]);
    const initiatorCodec = createSmpFrameCodecs(initiatorExchange.deriveKey).smp1;
    const joinerCodec = createSmpFrameCodecs(joinerExchange.deriveKey).smp1;
    joinerChannel.send(joinerCodec.encode(initiatorCodec.decode(await initiatorChannel.receive())));
  }

  return { forwardSmp };
}
