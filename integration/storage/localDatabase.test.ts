import { generateSymmetricKey } from '@/crypto';
import { LocalDatabase, type NewMessage } from '@/storage';
import { MIGRATIONS } from '@/storage/migrations';

import { createNodeDevice } from '../../dev/adapters/createNodeDevice';

const MESSAGE: NewMessage = {
  id: '3f0c8a52-6d0e-4c55-9a53-0b6d1c1f7a10',
  isOutgoing: true,
  kind: 'text',
  body: 'hi',
  status: 'queued',
  createdAt: 1_800_000_000_000,
};

function openDatabase(): Promise<LocalDatabase> {
  return LocalDatabase.open(
    createNodeDevice().createAdapters().sqlDatabase,
    generateSymmetricKey(),
  );
}

async function runFailingInsert(database: LocalDatabase): Promise<void> {
  const transaction = database.runTransaction(async ({ messages }) => {
    await messages.insert(MESSAGE);
    throw new Error('task failed');
  });
  await expect(transaction).rejects.toThrow('task failed');
}

it('rolls back the writes of a failed transaction', async () => {
  const database = await openDatabase();

  await runFailingInsert(database);

  expect(await database.runTransaction(({ messages }) => messages.findById(MESSAGE.id))).toBeNull();
});

it('publishes the message changes of a committed transaction', async () => {
  const database = await openDatabase();
  const listener = jest.fn();
  database.onMessagesChanged(listener);

  await database.runTransaction(({ messages }) => messages.insert(MESSAGE));

  expect(listener.mock.calls).toMatchObject([[[{ type: 'inserted', message: MESSAGE }]]]);
});

it('publishes nothing from a failed transaction', async () => {
  const database = await openDatabase();
  const listener = jest.fn();
  database.onMessagesChanged(listener);

  await runFailingInsert(database);

  expect(listener).not.toHaveBeenCalled();
});

it('finishes a requested transaction before it closes', async () => {
  const database = await openDatabase();
  const transaction = database.runTransaction(({ history }) => history.countUnread());

  await database.close();

  expect(await transaction).toBe(0);
});

it('refuses a database that a newer release has migrated', async () => {
  const { sqlDatabase } = createNodeDevice().createAdapters();
  const storeKey = generateSymmetricKey();
  const connection = await sqlDatabase.open(storeKey);
  await connection.executeScript(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  await connection.close();

  await expect(LocalDatabase.open(sqlDatabase, storeKey)).rejects.toThrow('user_version');
});
