import type { ConversationContext } from './conversationContext';

/** Frees the quota that a failed message's chunks use. If this fails, the relay sweeps them later. */
export async function discardUpload(
  { attachmentApi, stopSignal }: ConversationContext,
  attachmentId: string,
): Promise<void> {
  await attachmentApi.deleteAttachment(attachmentId, stopSignal).catch(() => {});
}
