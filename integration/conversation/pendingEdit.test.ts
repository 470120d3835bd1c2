import { expectPolledValue } from '../media/helpers';
import { createPairedClients, setUpSharedRelay, waitUntil } from '../support';
import { deliverText, findMessage, listTablesContaining, PRIVATE_TEXT } from './helpers';

const relay = setUpSharedRelay();

async function createPendingEdit() {
  const { initiator: author } = await createPairedClients(relay);
  const messageId = await deliverText(author, 'original');
  const message = await waitUntil(() => findMessage(author, messageId));
  await author.conversation.drafts.setPendingEdit({ message, text: PRIVATE_TEXT });
  return { author, messageId };
}

describe('an unsaved edit', () => {
  it('survives a relaunch', async () => {
    const { author, messageId } = await createPendingEdit();

    await author.relaunch();

    const edit = await waitUntil(() => author.conversation.drafts.pendingEdit.get());
    expect(edit).toMatchObject({ message: { id: messageId }, text: PRIVATE_TEXT });
  });

  it('is removed from the store when its message is deleted for both', async () => {
    const { author, messageId } = await createPendingEdit();

    await author.conversation.actions.deleteForBoth(messageId);

    await expectPolledValue(async () => listTablesContaining(author, PRIVATE_TEXT), []);
  });

  it('is removed at launch when the app was killed as its message was deleted', async () => {
    const { author, messageId } = await createPendingEdit();
    author.device.killAfterWrites(1);
    void author.conversation.actions.deleteForMe([messageId]);
    await waitUntil(() => !author.device.isRunning.get());

    await author.relaunch();

    await expectPolledValue(async () => listTablesContaining(author, PRIVATE_TEXT), []);
  });
});
