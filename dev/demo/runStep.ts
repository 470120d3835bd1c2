import { invariant } from 'es-toolkit';

import type { DemoMessage, DemoStep } from './demoScript';
import { pollUntil } from './pollUntil';
import { sendContent, type PairedClient, type SampleReader } from './sendContent';

const PENDING_WORK_QUERY =
  "SELECT 1 FROM outbox UNION SELECT 1 FROM messages WHERE status != 'delivered'";

interface StepContext {
  sender: PairedClient;
  recipient: PairedClient;
  readSample: SampleReader;
}

/** Resolves once both clients have applied and read `step`. Their timelines must be open. */
export async function runStep(step: DemoStep, context: StepContext): Promise<void> {
  const { sender, recipient } = context;
  if ('disappearing' in step) {
    await sender.conversation.disappearing.changeSetting(step.disappearing);
  } else {
    await exchangeMessage(step, context);
  }
  await waitForDelivery(sender);
  await waitForDelivery(recipient);
  await recipient.conversation.timeline.markRead(getLatestMessage(recipient).sequence);
}

async function exchangeMessage(
  message: DemoMessage,
  { sender, recipient, readSample }: StepContext,
) {
  const { drafts, actions } = sender.conversation;
  if (message.isReply) await drafts.setReplyTarget(getLatestMessage(sender).id);
  await sendContent(sender, message, readSample);
  await waitForDelivery(sender);

  const { id } = getLatestMessage(sender);
  if (message.editedText) await actions.editText(id, message.editedText);
  if (message.isDeleted) await actions.deleteForBoth(id);
  if (message.reaction) await recipient.conversation.actions.setReaction(id, message.reaction);
  if (message.isStarred) {
    await actions.setStarred(id, true);
    await recipient.conversation.actions.setStarred(id, true);
  }
}

function getLatestMessage({ conversation }: PairedClient) {
  const message = conversation.timeline.state.get().messages.at(-1);
  invariant(message, 'the timeline has no messages');
  return message;
}

async function waitForDelivery({ device }: PairedClient): Promise<void> {
  await pollUntil('a delivery', () => device.queryDatabase(PENDING_WORK_QUERY).length === 0);
}
