import {
  createPairedClients,
  createTexts,
  readMessageColumn,
  sendTexts,
  setUpDedicatedRelay,
  waitForOutgoingStatus,
  waitUntil,
} from '../support';

const ENVELOPES_PER_MINUTE = 5;
const MINUTE_MS = 60_000;
const ACCEPTED_TEXTS = createTexts(ENVELOPES_PER_MINUTE);
const LIMITED_TEXTS = ['limited 1', 'limited 2', 'limited 3'];

const relay = setUpDedicatedRelay({
  environment: { RATE_LIMIT_ENVELOPES_PER_MINUTE: String(ENVELOPES_PER_MINUTE) },
});

/** The initiator has used up its limit, and has processed the refusal of LIMITED_TEXTS. */
async function createRateLimitedClients() {
  const { initiator, joiner } = await createPairedClients(relay);
  await sendTexts(initiator, ACCEPTED_TEXTS);
  await waitForOutgoingStatus(initiator, 'delivered');
  await sendTexts(initiator, LIMITED_TEXTS);
  await waitUntil(() => initiator.proxy.findPackets({ payload: { error: 'rate_limited' } })[0]);
  await initiator.conversation.waitUntilSent();
  return { initiator, joiner };
}

it('keeps rate-limited messages queued', async () => {
  const { initiator } = await createRateLimitedClients();

  const statuses = readMessageColumn(initiator, 'status').slice(ENVELOPES_PER_MINUTE);

  expect(statuses).toEqual(['queued', 'queued', 'queued']);
});

it('retries a rate-limited envelope without reconnecting', async () => {
  const { initiator } = await createRateLimitedClients();
  const sendFilter = { kind: 'request', event: 'envelope:send' } as const;
  const firstRefusedRequest = initiator.proxy.findPackets(sendFilter)[ENVELOPES_PER_MINUTE];
  initiator.proxy.clearPackets();

  initiator.device.clock.advance(MINUTE_MS);
  const retryRequest = await waitUntil(() => initiator.proxy.findPackets(sendFilter)[0]);

  expect(retryRequest).toEqual(firstRefusedRequest);
  expect(initiator.proxy.findPackets({ event: 'room:state' })).toEqual([]);
});

it('sends rate-limited messages in order once the limit resets', async () => {
  const { initiator, joiner } = await createRateLimitedClients();

  // The relay's counters are in memory, so a restart resets them without a real minute's wait.
  await relay.restart();
  initiator.device.clock.advance(MINUTE_MS);
  await waitForOutgoingStatus(initiator, 'delivered');

  expect(readMessageColumn(joiner, 'body')).toEqual([...ACCEPTED_TEXTS, ...LIMITED_TEXTS]);
});
