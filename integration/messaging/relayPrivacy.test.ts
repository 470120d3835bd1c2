import {
  pairClientsByHandshake,
  sendTexts,
  setUpDedicatedRelay,
  SHARED_SECRET,
  waitForOutgoingStatus,
} from '../support';

const MESSAGE_TEXT = 'meet me at the lighthouse';

const relay = setUpDedicatedRelay({ environment: { LOG_LEVEL: 'trace' } });

/** Every value in every table, as stored and as decoded from base64. */
async function dumpTables(): Promise<string> {
  const tables = await relay.queryDatabase<{ tablename: string }>(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const values: string[] = [];
  for (const { tablename } of tables) {
    const rows = await relay.queryDatabase<{ value: string }>(
      `SELECT cell.value FROM "${tablename}" AS t, json_each_text(row_to_json(t)) AS cell
       WHERE cell.value IS NOT NULL`,
    );
    values.push(...rows.flatMap(({ value }) => [value, Buffer.from(value, 'base64').toString()]));
  }
  return values.join('\n');
}

/** Pairs two clients, leaves an envelope pending, and returns all that the relay holds or saw. */
async function observeConversation() {
  const { initiator, joiner, words } = await pairClientsByHandshake(relay);
  await sendTexts(joiner, [MESSAGE_TEXT]);
  await waitForOutgoingStatus(joiner, 'delivered');
  await joiner.goOffline();
  await sendTexts(initiator, [MESSAGE_TEXT]);
  await waitForOutgoingStatus(initiator, 'sent');

  const traffic = JSON.stringify([initiator, joiner].map((client) => client.proxy.findPackets()));
  const relayData = [await dumpTables(), ...relay.logs, traffic].join('\n');
  return { relayData, words };
}

function splitWords(text: string): Set<string> {
  return new Set(text.split(/[^\w+/=]+/));
}

it('holds no message text in its tables, logs or traffic', async () => {
  const { relayData } = await observeConversation();

  expect(relayData).not.toContain(MESSAGE_TEXT);
});

it('holds no shared secret in its tables, logs or traffic', async () => {
  const { relayData } = await observeConversation();

  expect(relayData).not.toContain(SHARED_SECRET);
});

it('holds no code word in its tables, logs or traffic', async () => {
  // The word list includes protocol vocabulary, which an earlier conversation identifies.
  const protocolWords = splitWords((await observeConversation()).relayData);

  const { relayData, words } = await observeConversation();

  const relayWords = splitWords(relayData);
  expect(words.filter((word) => relayWords.has(word) && !protocolWords.has(word))).toEqual([]);
});
