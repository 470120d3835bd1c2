import { useStore } from '@nanostores/react';

import { useConversation, useDeletionListener, useWriteFailureReporter } from '@/shared/hooks';

import { useInteractionState } from './useInteractionState';

/** The edit in progress, or null. Its text is separate from the draft, which returns afterwards. */
export function useMessageEditor() {
  const { actions } = useConversation();
  const { pendingEdit } = useInteractionState();
  const reportFailure = useWriteFailureReporter();
  const edit = useStore(pendingEdit);
  const closeEditor = () => pendingEdit.set(null);
  useDeletionListener(edit?.message.id, closeEditor);

  if (edit === null) return null;

  return {
    ...edit,
    closeEditor,
    changeText: (text: string) => pendingEdit.set({ ...edit, text }),
    saveEdit: () => {
      const write = actions.editText(edit.message.id, edit.text).then(closeEditor);
      reportFailure(write, "Your edit couldn't be saved.");
    },
  };
}
