import { useStore } from '@nanostores/react';

import { useConversation, useDeletionListener, useToast } from '@/shared/hooks';

import { useInteractionState } from './useInteractionState';

/** The edit in progress, or null. Its text is separate from the draft, which returns afterwards. */
export function useMessageEditor() {
  const { actions } = useConversation();
  const { pendingEdit } = useInteractionState();
  const { showErrorToast } = useToast();
  const edit = useStore(pendingEdit);
  const closeEditor = () => pendingEdit.set(null);
  useDeletionListener(edit?.message.id, closeEditor);

  if (edit === null) return null;

  return {
    ...edit,
    closeEditor,
    changeText: (text: string) => pendingEdit.set({ ...edit, text }),
    saveEdit: () => {
      actions.editText(edit.message.id, edit.text).then(closeEditor, () => {
        showErrorToast("Your edit couldn't be saved. Check that this phone has free space.");
      });
    },
  };
}
