import { useConversation, useToast } from '@/shared/hooks';

export function useMessageRetry(messageId: string): () => void {
  const { sender } = useConversation();
  const { showErrorToast } = useToast();

  return () => {
    sender.retryMessage(messageId).catch(() => {
      showErrorToast("That message couldn't be sent again. Check that this phone has free space.");
    });
  };
}
