import type { Message } from '@/services';
import { useConversation, useToast } from '@/shared/hooks';
import { triggerSelectionHaptic } from '@/shared/utils';

/** The writes that apply to `message`. Each reports a failure in a toast. */
export function useMessageMutations({ id }: Message) {
  const { actions, drafts } = useConversation();
  const { showErrorToast } = useToast();

  function reportFailure(write: Promise<unknown>, errorMessage: string) {
    write.catch(() => showErrorToast(`${errorMessage} Check that this phone has free space.`));
  }

  return {
    setAsReplyTarget: () =>
      reportFailure(drafts.setReplyTarget(id), "Your reply couldn't be started."),
    setReaction: (emoji: string | null) => {
      triggerSelectionHaptic();
      reportFailure(actions.setReaction(id, emoji), "Your reaction couldn't be changed.");
    },
    setStarred: (isStarred: boolean) =>
      reportFailure(actions.setStarred(id, isStarred), "The star couldn't be changed."),
    deleteForMe: () =>
      reportFailure(actions.deleteForMe([id]), "That message couldn't be deleted."),
    deleteForBoth: () =>
      reportFailure(actions.deleteForBoth(id), "That message couldn't be deleted."),
  };
}
