import { useToast } from './useToast';

/** Returns a function that shows `errorMessage` in a toast if a write to the local store rejects. */
export function useWriteFailureReporter() {
  const { showErrorToast } = useToast();

  return (write: Promise<unknown>, errorMessage: string): void => {
    write.catch(() => showErrorToast(`${errorMessage} Check that this phone has free space.`));
  };
}
