import { invariant } from 'es-toolkit';

import { AppService, type Session } from '@/services';

import type { FakeDevice } from '../adapters';
import { pollUntil } from './pollUntil';
import type { PairedClient } from './sendContent';

const SHARED_SECRET = 'river stone 42';

interface ConnectedClient {
  device: FakeDevice;
  app: AppService;
  session: Session;
}

/** Runs the app's services on two empty devices, and pairs them through the relay. */
export async function pairDevices(
  initiatorDevice: FakeDevice,
  joinerDevice: FakeDevice,
  relayUrl: string,
): Promise<[initiator: PairedClient, joiner: PairedClient]> {
  const initiator = await connectDevice(initiatorDevice, relayUrl);
  const joiner = await connectDevice(joinerDevice, relayUrl);

  initiator.session.pairing.createCode();
  const words = await pollUntil('a pairing code', () => {
    const state = initiator.session.pairing.state.get();
    return state.status === 'waiting' && state.words;
  });
  const joinError = await joiner.session.pairing.joinWithCode(words);
  invariant(!joinError, `joinWithCode returned ${joinError}`);
  return Promise.all([completePairing(initiator), completePairing(joiner)]);
}

async function connectDevice(device: FakeDevice, relayUrl: string): Promise<ConnectedClient> {
  const app = new AppService({ adapters: device.createAdapters(), relayUrl });
  await app.launch();
  await app.createIdentity();
  const state = app.state.get();
  invariant(state.status === 'ready', `app status is ${state.status}, expected ready`);

  const { connectionStatus } = state.session;
  await pollUntil('a connection', () => connectionStatus.get() !== 'connecting');
  invariant(connectionStatus.get() === 'connected', `the relay at ${relayUrl} is unreachable`);
  return { device, app, session: state.session };
}

async function completePairing({ device, app, session }: ConnectedClient): Promise<PairedClient> {
  const { pairing } = session;
  await pollUntil('the peer to join', () => pairing.state.get().status === 'enteringSecret');
  pairing.submitSecret(SHARED_SECRET);
  await pollUntil('the secrets to match', () => pairing.state.get().status === 'succeeded');
  pairing.dismissResult();
  const conversation = await pollUntil('the conversation', () => session.conversation.get());
  return { device, app, conversation };
}
