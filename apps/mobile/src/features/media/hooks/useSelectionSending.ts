import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useConversation, useWakeLock } from '@/shared/hooks';

/** Cancelling keeps every item that is not queued yet. */
export function useSelectionSending() {
  const { mediaSender } = useConversation();
  const controllerRef = useRef<AbortController>(null);
  const [isSending, setIsSending] = useState(false);

  useWakeLock(isSending);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function startSending() {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    Keyboard.dismiss();
    setIsSending(true);
    void mediaSender.sendSelection(controllerRef.current.signal).finally(() => {
      controllerRef.current = null;
      setIsSending(false);
    });
  }

  return { isSending, startSending, cancelSending: () => controllerRef.current?.abort() };
}
