import { useState } from 'react';

import { EraseButton, IllustratedHeader } from '@/features/lock';
import type { LaunchFailureReason } from '@/services';
import { Button, Notice, Screen, type IconName } from '@/shared/components';

const CONTENT_BY_REASON: Record<
  LaunchFailureReason,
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
  unexpected: {
    icon: 'alert-circle-outline',
    title: 'Something went wrong',
    description:
      'Nothing was erased. Try again, and if it keeps happening, close Sotto and reopen it.',
  },
};

interface LaunchFailureScreenProps {
  reason: LaunchFailureReason;
  /** A successful retry unmounts this screen. */
  onRetry: () => Promise<void> | void;
}

export function LaunchFailureScreen({ reason, onRetry }: LaunchFailureScreenProps) {
  const [retryStatus, setRetryStatus] = useState<'idle' | 'pending' | 'failed'>('idle');

  async function retryLaunch() {
    setRetryStatus('pending');
    await onRetry();
    setRetryStatus('failed');
  }

  const footer = (
    <>
      <Button
        label="Try again"
        isLoading={retryStatus === 'pending'}
        onPress={() => void retryLaunch()}
      />
      {reason === 'keyMissing' && <EraseButton variant="text" />}
    </>
  );

  return (
    <Screen isCentered footer={footer}>
      <IllustratedHeader {...CONTENT_BY_REASON[reason]} />
      {retryStatus === 'failed' && <Notice tone="warning" message="That still didn't work." />}
    </Screen>
  );
}
