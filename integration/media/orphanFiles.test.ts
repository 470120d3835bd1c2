import { deliverPhoto } from '../conversation/helpers';
import { setUpSharedRelay, waitUntil, type TestClient } from '../support';
import { createMediaClients, listPrivateFiles } from './helpers';

const relay = setUpSharedRelay();

async function relaunchAndWaitForCleanup(client: TestClient): Promise<void> {
  await client.relaunch();
  const query = 'SELECT 1 FROM orphan_candidates';
  await waitUntil(() => client.device.queryDatabase(query).length === 0);
}

async function createPhotoFromEarlierLaunch() {
  const { sender } = await createMediaClients(relay);
  const messageId = await deliverPhoto(sender);
  await sender.goOffline();
  await relaunchAndWaitForCleanup(sender);
  return { sender, messageId };
}

async function killAfterCommit(client: TestClient, action: () => Promise<void>): Promise<void> {
  client.device.killAfterWrites(1);
  void action();
  await waitUntil(() => !client.device.isRunning.get());
}

it('keeps the file of a stored message at a launch', async () => {
  const { sender } = await createPhotoFromEarlierLaunch();

  expect(await listPrivateFiles(sender)).not.toEqual([]);
});

it('deletes the file at the next launch after a kill during deleteForMe', async () => {
  const { sender, messageId } = await createPhotoFromEarlierLaunch();
  await killAfterCommit(sender, () => sender.conversation.actions.deleteForMe([messageId]));

  await relaunchAndWaitForCleanup(sender);

  expect(await listPrivateFiles(sender)).toEqual([]);
});

it('deletes the file at the next launch after a kill during deleteForBoth', async () => {
  const { sender, messageId } = await createPhotoFromEarlierLaunch();
  await killAfterCommit(sender, () => sender.conversation.actions.deleteForBoth(messageId));

  await relaunchAndWaitForCleanup(sender);

  expect(await listPrivateFiles(sender)).toEqual([]);
});
