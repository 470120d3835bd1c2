import { PAGE_SIZE } from '@/services/messaging/Timeline';

import { createMediaClients, expectPolledValue } from '../media/helpers';
import { createTexts, sendTexts, setUpSharedRelay, waitUntil } from '../support';
import { deliverText, findMessage, queueText, waitForEmptyQueues } from './helpers';

const relay = setUpSharedRelay();

async function createReplyDraft() {
  const { sender: author, recipient: replier } = await createMediaClients(relay);
  const originalId = await deliverText(author, 'original');
  await replier.conversation.drafts.setReplyTarget(originalId);
  await waitUntil(() => replier.conversation.drafts.replyTarget.get());
  return { author, replier, originalId };
}

describe('a reply target', () => {
  it('goes with the next message only', async () => {
    const { author, replier, originalId } = await createReplyDraft();

    const replyId = await deliverText(replier, 'first');
    const laterId = await deliverText(replier, 'second');

    expect(await findMessage(author, replyId)).toMatchObject({ quoted: { id: originalId } });
    expect(await findMessage(author, laterId)).toMatchObject({ replyToId: null });
  });

  it('survives a relaunch', async () => {
    const { replier, originalId } = await createReplyDraft();

    await replier.relaunch();

    const { replyTarget } = replier.conversation.drafts;
    await expectPolledValue(async () => replyTarget.get()?.id, originalId);
  });

  it('is cleared when the author deletes the original', async () => {
    const { author, replier, originalId } = await createReplyDraft();

    await author.conversation.actions.deleteForBoth(originalId);
    await waitForEmptyQueues(author);

    expect(replier.conversation.drafts.replyTarget.get()).toBeNull();
  });
});

it('updates a displayed quote when the original is edited', async () => {
  const { author, replier, originalId } = await createReplyDraft();
  const { timeline } = replier.conversation;
  await deliverText(replier, 'reply');
  await timeline.open();

  await author.conversation.actions.editText(originalId, 'edited');
  await waitForEmptyQueues(author);

  expect(timeline.state.get().messages.at(-1)?.quoted).toMatchObject({ body: 'edited' });
});

it('moves the window to an original that is older than the loaded page', async () => {
  const { sender } = await createMediaClients(relay);
  const { timeline } = sender.conversation;
  await sender.goOffline();
  const originalId = await queueText(sender, 'original');
  await sendTexts(sender, createTexts(2 * PAGE_SIZE));
  await timeline.open();

  await timeline.showMessage(originalId);

  expect(timeline.state.get().messages[0]?.id).toBe(originalId);
});
