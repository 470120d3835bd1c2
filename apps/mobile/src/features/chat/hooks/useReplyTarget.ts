import { useStore } from '@nanostores/react';

import { useConversation, useToast } from '@/shared/hooks';

export function useReplyTarget() {
  const { drafts } = useConversation();
  const { showErrorToast } = useToast();

  function cancelReply() {
    drafts.setReplyTarget(null).catch(() => {
      showErrorToast("Your reply couldn't be cancelled. Check that this phone has free space.");
    });
  }

  return { replyTarget: useStore(drafts.replyTarget), cancelReply };
}
