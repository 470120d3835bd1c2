import { useStore } from '@nanostores/react';

import { useConversation, useWriteFailureReporter } from '@/shared/hooks';

export function useReplyTarget() {
  const { drafts } = useConversation();
  const reportFailure = useWriteFailureReporter();

  function cancelReply() {
    reportFailure(drafts.setReplyTarget(null), "Your reply couldn't be cancelled.");
  }

  return { replyTarget: useStore(drafts.replyTarget), cancelReply };
}
