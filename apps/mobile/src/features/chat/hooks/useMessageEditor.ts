import { useStore } from '@nanostores/react';

import { useConversation, useWriteFailureReporter } from '@/shared/hooks';

const SAVE_ERROR_MESSAGE = "Your edit couldn't be saved.";

/** The edit in progress, or null. Its text is separate from the draft, which returns afterwards. */
export function useMessageEditor() {
  const { actions, drafts } = useConversation();
  const reportFailure = useWriteFailureReporter();
  const edit = useStore(drafts.pendingEdit);

  if (edit === null) return null;

  return {
    ...edit,
    closeEditor: () =>
      reportFailure(drafts.setPendingEdit(null), "Your edit couldn't be discarded."),
    changeText: (text: string) =>
      reportFailure(drafts.setPendingEdit({ ...edit, text }), SAVE_ERROR_MESSAGE),
    saveEdit: () => {
      const write = actions.editText(edit.message.id, edit.text);
      reportFailure(
        write.then(() => drafts.setPendingEdit(null)),
        SAVE_ERROR_MESSAGE,
      );
    },
  };
}
