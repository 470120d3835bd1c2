import { sendTexts, setUpSharedRelay, waitUntil } from '../support';
import {
  countRelayChunks,
  createMediaClients,
  expectPolledValue,
  loadFirstMediaMessage,
  sendFiles,
} from './helpers';
import { createPhoto } from './sampleFiles';

const relay = setUpSharedRelay();

/** The photo is on the relay, and its envelope waits in the outbox behind an unanswered text. */
async function createUploadWithUnsentEnvelope() {
  const { sender, recipient } = await createMediaClients(relay);
  const heldRequest = sender.proxy.holdNext({ event: 'envelope:send' });
  await sendTexts(sender, ['first']);
  await heldRequest;
  await sendFiles(sender, [createPhoto()]);
  const query = 'SELECT 1 FROM outbox WHERE attachment_id IS NOT NULL';
  await waitUntil(() => sender.device.queryDatabase(query).length > 0);
  return { sender, recipient, messageId: (await loadFirstMediaMessage(sender)).id };
}

it.each(['deleteForMe', 'deleteForBoth'] as const)(
  'deletes an uploaded file from the relay on %s before its envelope is sent',
  async (action) => {
    const { sender, recipient, messageId } = await createUploadWithUnsentEnvelope();
    const { actions } = sender.conversation;

    await (action === 'deleteForMe'
      ? actions.deleteForMe([messageId])
      : actions.deleteForBoth(messageId));

    await expectPolledValue(() => countRelayChunks(relay, recipient), 0);
  },
);
