import { useEffect, useState } from 'react';

import { countCharacters, MAX_TEXT_LENGTH } from '@/services';
import { useConversation } from '@/shared/hooks';
import { triggerErrorHaptic } from '@/shared/utils';

const STORAGE_ERROR_MESSAGES = {
  loadDraft: "Your draft couldn't be loaded.",
  saveDraft: "Your draft couldn't be saved. Check that this phone has free space.",
  send: "This message couldn't be saved or sent. Check that this phone has free space.",
};

function describeExcessLength(excessCount: number): string {
  const excess = excessCount === 1 ? '1 character' : `${excessCount.toLocaleString()} characters`;
  return `This message is ${excess} too long. Shorten it, or send it in parts.`;
}

export function useComposer(onSent: () => void) {
  const { sender, drafts } = useConversation();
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
    drafts.saveDraft(nextText).then(
      () => setStorageError(null),
      () => setStorageError(STORAGE_ERROR_MESSAGES.saveDraft),
    );
  }

  function sendText() {
    // Clearing first prevents a duplicate on a double tap, and keeps text typed during the write.
    setText('');
    setStorageError(null);
    sender.sendText(text).then(onSent, () => {
      setText((typedText) => text + typedText);
      setStorageError(STORAGE_ERROR_MESSAGES.send);
      triggerErrorHaptic();
    });
  }

  const characterCount = countCharacters(text.trim());
  const excessCount = characterCount - MAX_TEXT_LENGTH;
  const isTooLong = excessCount > 0;

  return {
    text,
    hasText: characterCount > 0,
    isTooLong,
    errorMessage: isTooLong ? describeExcessLength(excessCount) : storageError,
    changeText,
    sendText,
  };
}
