import { noop } from 'es-toolkit';
import { setStringAsync } from 'expo-clipboard';

import type { Message } from '@/services';
import { useConversation, useToast } from '@/shared/hooks';
import { openKeyboard } from '@/shared/utils/openKeyboard';

import type { ActionName } from '../utils/availableActions';
import { useInteractionState } from './useInteractionState';
import { useMessageMutations } from './useMessageMutations';

const UNSAVED_EDIT_MESSAGE = 'Save or cancel your edit first.';

/** Runs an action on `message`, whether it came from the menu, a swipe or a screen reader. */
export function useActionRunner(message: Message): (name: ActionName) => void {
  const { drafts, voiceRecorder } = useConversation();
  const { overlay, inputRef } = useInteractionState();
  const { setAsReplyTarget, setStarred } = useMessageMutations(message);
  const { showErrorToast, showSuccessToast } = useToast();
  const text = message.body ?? '';

  const hasRecording = () => voiceRecorder.state.get().status !== 'idle';

  function hasUnsavedEdit() {
    const edit = drafts.pendingEdit.get();
    return edit !== null && edit.text !== edit.message.body;
  }

  function startReply() {
    if (hasUnsavedEdit()) return showErrorToast(UNSAVED_EDIT_MESSAGE);
    // A failed write loses nothing while the text of the edit is unchanged.
    drafts.setPendingEdit(null).catch(noop);
    setAsReplyTarget();
    if (!hasRecording()) openKeyboard(inputRef.current);
  }

  function startEdit() {
    if (hasUnsavedEdit()) return showErrorToast(UNSAVED_EDIT_MESSAGE);
    if (hasRecording()) return showErrorToast('Finish your recording to edit this message.');
    drafts.setPendingEdit({ message, text }).catch(noop);
    openKeyboard(inputRef.current);
  }

  async function copyText() {
    const isCopied = await setStringAsync(text).catch(() => false);
    if (isCopied) showSuccessToast('Copied');
    else showErrorToast("That message couldn't be copied.");
  }

  const handlers: Record<ActionName, () => void> = {
    reply: startReply,
    copy: () => void copyText(),
    edit: startEdit,
    star: () => setStarred(true),
    unstar: () => setStarred(false),
    delete: () => overlay.set({ type: 'deleteSheet', messageId: message.id }),
  };

  return (name) => handlers[name]();
}
