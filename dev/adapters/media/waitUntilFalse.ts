import type { ReadableAtom } from 'nanostores';

/** Also resolves when `signal` is aborted. */
export async function waitUntilFalse(
  flag: ReadableAtom<boolean>,
  signal?: AbortSignal,
): Promise<void> {
  if (!flag.get() || signal?.aborted) return;
  await new Promise<void>((resolve) => {
    const unsubscribe = flag.listen(stopWaiting);
    signal?.addEventListener('abort', stopWaiting);

    function stopWaiting() {
      unsubscribe();
      signal?.removeEventListener('abort', stopWaiting);
      resolve();
    }
  });
}
