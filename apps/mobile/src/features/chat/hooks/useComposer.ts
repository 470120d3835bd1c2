import { useEffect, useState } from 'react';

import { useConversation } from '@/shared/hooks';
import { triggerErrorHaptic } from '@/shared/utils';

const STORAGE_ERROR_MESSAGES = {
  loadDraft: "Your draft couldn't be loaded.",
  saveDraft: "Your draft couldn't be saved. Check that this phone has free space.",
  send: "This message couldn't be saved or sent. Check that this phone has free space.",
};

export function useComposer(onSent: () => void) {
  const { sender, drafts, typing } = useConversation();
  const [text, setText] = useState('');
  const [storageError, setStorageError] = useState<string | null>(null);

  useEffect(() => {
    drafts.loadDraft().then(
      (draft) => setText((typedText) => typedText || draft),
      () => setStorageError(STORAGE_ERROR_MESSAGES.loadDraft),
    );
  }, [drafts]);

  function changeText(nextText: string) {
    setText(nextText);
    typing.reportComposerText(nextText);
    drafts.saveDraft(nextText).then(
      () => setStorageError(null),
      () => setStorageError(STORAGE_ERROR_MESSAGES.saveDraft),
    );
  }

  function sendText() {
    // Clearing first prevents a duplicate on a double tap, and keeps text typed during the write.
    setText('');
    typing.reportComposerText('');
    setStorageError(null);
    sender.sendText(text).then(onSent, () => {
      setText((typedText) => text + typedText);
      setStorageError(STORAGE_ERROR_MESSAGES.send);
      triggerErrorHaptic();
    });
  }

  return { text, storageError, changeText, sendText };
}
