import { generateSymmetricKey } from '@/crypto';
import { HistoryService } from '@/services/history/HistoryService';
import { LocalDatabase, type NewMessage, type Repositories } from '@/storage';

import { createNodeDevice } from '../../dev/adapters/createNodeDevice';

/** Stores one message for each of `bodies`, with its index as its id. */
async function createHistory(bodies: string[], kind: NewMessage['kind'] = 'text') {
  const { sqlDatabase } = createNodeDevice().createAdapters();
  const database = await LocalDatabase.open(sqlDatabase, generateSymmetricKey());
  const fields = { kind, isOutgoing: false, status: 'delivered', createdAt: 0 } as const;
  await database.runTransaction(async ({ messages }) => {
    for (const [index, body] of bodies.entries()) {
      await messages.insert({ ...fields, id: String(index), body });
    }
  });
  const stopSignal = new AbortController().signal;
  return { database, history: new HistoryService({ database, stopSignal }) };
}

async function searchBodies(history: HistoryService, query: string) {
  const { messages } = await history.searchMessages(query);
  return messages.map(({ body }) => body);
}

it.each([
  ['CAFE', 'Le Café', 'Le cave'],
  ['北京', '我们明天去北京吧', '东京在北边'],
  ['مرحبا', 'مَرْحَبًا بك', 'مع السلامة'],
  ['🎉', 'done🎉🎉', 'done 🎈'],
  ['0%', '100% sure', '100 times'],
  ['a*', 'a* in maths', 'about maths'],
  ['a_b', 'a_b', 'a-b'],
  ['"yes"', 'she said “yes”', 'she said yes'],
  ["it's", 'it’s late', 'its tail'],
  ['  noon   ferry ', 'ferry at noon', 'ferry at six'],
  ['noon\0ferry', 'ferry at noon', 'lunch at noon'],
])('finds %j in %j and not in %j', async (query, matchingBody, otherBody) => {
  const { history } = await createHistory([matchingBody, otherBody]);

  expect(await searchBodies(history, query)).toEqual([matchingBody]);
});

it('finds nothing for a blank query', async () => {
  const { history } = await createHistory(['ferry at noon']);

  expect(await searchBodies(history, ' ')).toEqual([]);
});

it('does not search the codes of notices', async () => {
  const { history } = await createHistory(['disappearingHour'], 'notice');

  expect(await searchBodies(history, 'hour')).toEqual([]);
});

it('searches only the current text of an edited message', async () => {
  const { database, history } = await createHistory(['ferry at noon']);

  await database.runTransaction(({ messages }) => messages.update('0', { body: 'ferry at six' }));

  expect(await searchBodies(history, 'noon')).toEqual([]);
  expect(await searchBodies(history, 'six')).toEqual(['ferry at six']);
});

it('returns every match once across pages, newest first', async () => {
  const bodies = Array.from({ length: 70 }, (_, index) => `note ${index}`);
  const { history } = await createHistory(bodies);

  const firstPage = await history.searchMessages('note');
  const secondPage = await history.searchMessages('note', firstPage.messages.at(-1)?.sequence);

  const results = [...firstPage.messages, ...secondPage.messages];
  expect(results.map(({ body }) => body)).toEqual([...bodies].reverse());
  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
});

describe('the media list, once loaded', () => {
  const photo = {
    kind: 'photo',
    isOutgoing: false,
    status: 'queued',
    createdAt: 0,
    attachment: { fileSecret: '', mediaType: 'image/jpeg', sizeBytes: 1 },
  } as const;

  async function listMediaAfter(change: (repositories: Repositories) => Promise<unknown>) {
    const { database, history } = await createHistory([]);
    history.start();
    await database.runTransaction(({ messages }) => messages.insert({ ...photo, id: 'first' }));
    await history.listMedia();
    await database.runTransaction(change);
    return history.listMedia();
  }

  it('appends a new photo', async () => {
    const media = await listMediaAfter(({ messages }) => messages.insert({ ...photo, id: 'new' }));

    expect(media).toMatchObject([{ id: 'first' }, { id: 'new' }]);
  });

  it('follows a change of status', async () => {
    const media = await listMediaAfter(({ messages }) =>
      messages.update('first', { status: 'delivered' }),
    );

    expect(media).toMatchObject([{ status: 'delivered' }]);
  });

  it('drops a photo that is deleted for me', async () => {
    expect(await listMediaAfter(({ messages }) => messages.delete('first'))).toEqual([]);
  });

  it('drops a photo that is deleted for both', async () => {
    const media = await listMediaAfter(({ messages }) =>
      messages.update('first', { kind: 'deleted', attachment: null }),
    );

    expect(media).toEqual([]);
  });
});
