import type { Message } from '@/services';
import { useConversation, useWriteFailureReporter } from '@/shared/hooks';
import { triggerSelectionHaptic } from '@/shared/utils';

/** The writes that apply to `message`. Each reports a failure in a toast. */
export function useMessageMutations({ id }: Message) {
  const { actions, drafts, sender } = useConversation();
  const reportFailure = useWriteFailureReporter();

  return {
    setAsReplyTarget: () =>
      reportFailure(drafts.setReplyTarget(id), "Your reply couldn't be started."),
    setReaction: (emoji: string | null) => {
      triggerSelectionHaptic();
      reportFailure(actions.setReaction(id, emoji), "Your reaction couldn't be changed.");
    },
    setStarred: (isStarred: boolean) =>
      reportFailure(actions.setStarred(id, isStarred), "The star couldn't be changed."),
    retryMessage: () =>
      reportFailure(sender.retryMessage(id), "That message couldn't be sent again."),
    deleteForMe: () =>
      reportFailure(actions.deleteForMe([id]), "That message couldn't be deleted."),
    deleteForBoth: () =>
      reportFailure(actions.deleteForBoth(id), "That message couldn't be deleted."),
  };
}
