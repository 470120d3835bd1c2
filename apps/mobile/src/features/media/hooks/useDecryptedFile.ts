import { useEffect, useState } from 'react';

import type { MediaMessage } from '@/services';
import { useConversation } from '@/shared/hooks';

interface DecryptedFile {
  uri: string | null;
  hasFailed: boolean;
}

const PENDING_FILE: DecryptedFile = { uri: null, hasFailed: false };

/** Decrypts to a temporary file, which is deleted on unmount and when `message` changes. */
export function useDecryptedFile(message: MediaMessage | null): DecryptedFile {
  const { mediaReader } = useConversation();
  const [result, setResult] = useState<{ message: MediaMessage; file: DecryptedFile }>();

  useEffect(() => {
    if (!message) return;
    const controller = new AbortController();
    const setFile = (file: DecryptedFile) => {
      if (!controller.signal.aborted) setResult({ message, file });
    };
    mediaReader.openFile(message, controller.signal).then(
      (uri) => setFile({ uri, hasFailed: false }),
      () => setFile({ uri: null, hasFailed: true }),
    );
    return () => {
      controller.abort();
      setResult(undefined);
    };
  }, [mediaReader, message]);

  return result?.message === message ? result.file : PENDING_FILE;
}
