import { EraseButton } from '@/features/lock';
import type { LaunchFailureReason } from '@/services';
import { AppText, Button, Halo, Icon, Screen, type IconName } from '@/shared/components';

import { styles } from './styles/LaunchFailureScreen.styles';

const CONTENT_BY_REASON: Record<
  LaunchFailureReason,
  { icon: IconName; title: string; message: string }
> = {
  storageUnreadable: {
    icon: 'lock-closed-outline',
    title: "Sotto can't open yet",
    message:
      "This phone's secure storage didn't answer. Nothing was erased. Try again, or restart your phone.",
  },
  keyMissing: {
    icon: 'key-outline',
    title: 'Your key is missing',
    message:
      "Your conversation is on this phone, but the key that opens it isn't. If trying again doesn't help, you can only erase it and start over.",
  },
  eraseIncomplete: {
    icon: 'flame-outline',
    title: "Erasing isn't finished",
    message:
      "Some of the conversation couldn't be removed from this phone yet. Try again, or restart your phone.",
  },
  unexpected: {
    icon: 'alert-circle-outline',
    title: 'Something went wrong',
    message: 'Nothing was erased. Try again, and if it keeps happening, close Sotto and reopen it.',
  },
};

interface LaunchFailureScreenProps {
  reason: LaunchFailureReason;
  onRetry: () => void;
}

export function LaunchFailureScreen({ reason, onRetry }: LaunchFailureScreenProps) {
  const { icon, title, message } = CONTENT_BY_REASON[reason];

  const footer = (
    <>
      <Button label="Try again" onPress={onRetry} />
      {reason === 'keyMissing' && <EraseButton variant="text" />}
    </>
  );

  return (
    <Screen isCentered footer={footer}>
      <Halo size={160}>
        <Icon name={icon} size={56} color="primary" />
      </Halo>
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
    </Screen>
  );
}
