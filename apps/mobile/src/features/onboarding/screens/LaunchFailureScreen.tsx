import { useState } from 'react';

import { EraseButton, IllustratedHeader } from '@/features/lock';
import type { LaunchFailureReason } from '@/services';
import { Button, Notice, Screen, type IconName } from '@/shared/components';

/** `renderError` comes from the error boundary, and never offers to erase the stored data. */
type FailureReason = LaunchFailureReason | 'renderError';

const RETRY_FAILURE_MESSAGE = "That still didn't work.";
const CORRUPTION_MESSAGE = `${RETRY_FAILURE_MESSAGE} Unless this phone is out of space, your conversation may be damaged.`;

const GENERIC_CONTENT = {
  icon: 'alert-circle-outline',
  title: 'Something went wrong',
  description:
    'Nothing was erased. Try again, and if it keeps happening, close Sotto and reopen it.',
} as const;

const CONTENT_BY_REASON: Record<
  FailureReason,
  { icon: IconName; title: string; description: string }
> = {
  storageUnreadable: {
    icon: 'lock-closed-outline',
    title: "Sotto can't open yet",
    description:
      "This phone's secure storage didn't answer. Nothing was erased. Try again, or restart your phone.",
  },
  keyMissing: {
    icon: 'key-outline',
    title: 'Your key is missing',
    description:
      "Your conversation is on this phone, but the key that opens it isn't. If trying again doesn't help, you can only erase it and start over.",
  },
  eraseIncomplete: {
    icon: 'flame-outline',
    title: "Erasing isn't finished",
    description:
      "Some of the conversation couldn't be removed from this phone yet. Try again, or restart your phone.",
  },
  unexpected: GENERIC_CONTENT,
  renderError: GENERIC_CONTENT,
};

interface LaunchFailureScreenProps {
  reason: FailureReason;
  /** A successful retry unmounts this screen. */
  onRetry: () => Promise<void> | void;
}

export function LaunchFailureScreen({ reason, onRetry }: LaunchFailureScreenProps) {
  const [isRetrying, setIsRetrying] = useState(false);
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  // A corrupt database is reported as `unexpected`, and fails again on every retry.
  const mayBeCorrupt = reason === 'unexpected' && hasRetryFailed;

  async function retryLaunch() {
    setIsRetrying(true);
    await onRetry();
    setIsRetrying(false);
    setHasRetryFailed(true);
  }

  const footer = (
    <>
      <Button label="Try again" isLoading={isRetrying} onPress={() => void retryLaunch()} />
      {(reason === 'keyMissing' || mayBeCorrupt) && <EraseButton variant="text" />}
    </>
  );

  return (
    <Screen isCentered footer={footer}>
      <IllustratedHeader {...CONTENT_BY_REASON[reason]} />
      {hasRetryFailed && !isRetrying && (
        <Notice
          tone="warning"
          message={mayBeCorrupt ? CORRUPTION_MESSAGE : RETRY_FAILURE_MESSAGE}
        />
      )}
    </Screen>
  );
}
