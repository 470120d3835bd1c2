import {
  createJoinedClients,
  setUpSharedRelay,
  SHARED_SECRET,
  submitSecrets,
  type PacketFilter,
} from '../support';
import {
  COMMIT_REQUEST,
  matchIncomingStep,
  matchOutgoingStep,
  matchRoomState,
  MINUTE_MS,
  ROLES,
  STEP_INDEXES,
  waitForOutcomes,
  waitForPacket,
} from './helpers';

const relay = setUpSharedRelay();

const DISCONNECTION_CASES: { description: string; filters: PacketFilter[] }[] = [
  { description: 'request', filters: [...STEP_INDEXES.map(matchOutgoingStep), COMMIT_REQUEST] },
  {
    description: 'incoming event',
    filters: [...STEP_INDEXES.map(matchIncomingStep), matchRoomState('paired')],
  },
  {
    description: 'step acknowledgement',
    filters: STEP_INDEXES.map(() => ({ kind: 'response', event: 'pair:msg' })),
  },
];

describe.each(ROLES)('the %s', (role) => {
  it.each(DISCONNECTION_CASES)(
    'pairs when the connection drops once at each $description',
    async ({ filters }) => {
      const clients = await createJoinedClients(relay);
      const disconnections = filters.map((filter) => clients[role].proxy.disconnectAtNext(filter));

      submitSecrets(clients);
      await Promise.all(disconnections);

      expect(await waitForOutcomes(clients)).toEqual(['succeeded', 'succeeded']);
    },
  );
});

it('resends the same bytes after a reconnection', async () => {
  const { initiator, joiner } = await createJoinedClients(relay);
  const disconnection = initiator.proxy.disconnectAtNext(matchOutgoingStep(0));

  initiator.pairing.submitSecret(SHARED_SECRET);
  await disconnection;

  const lostStep = await waitForPacket(initiator, matchOutgoingStep(0));
  expect(await waitForPacket(joiner, matchIncomingStep(0))).toEqual(lostStep);
});

it('pairs after a half-open socket times out', async () => {
  const clients = await createJoinedClients(relay);
  clients.joiner.proxy.simulateHalfOpen();
  submitSecrets(clients);
  await waitForPacket(clients.initiator, matchOutgoingStep(0));

  clients.joiner.device.clock.advance(MINUTE_MS);

  expect(await waitForOutcomes(clients)).toEqual(['succeeded', 'succeeded']);
});

it('pairs when the second step overtakes the hello', async () => {
  const clients = await createJoinedClients(relay);
  const heldHello = clients.initiator.proxy.holdNext(matchIncomingStep(0));
  submitSecrets(clients);
  await waitForPacket(clients.initiator, matchIncomingStep(1));

  (await heldHello).release();

  expect(await waitForOutcomes(clients)).toEqual(['succeeded', 'succeeded']);
});
