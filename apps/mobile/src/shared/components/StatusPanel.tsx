import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { Button } from './Button';
import { CenteredMessage } from './CenteredMessage';
import { Halo } from './Halo';
import { Icon, type IconName } from './Icon';

interface StatusPanelProps {
  /** Without it, the panel is an error. */
  icon?: IconName;
  title: string;
  description: string;
  onRetry?: () => void;
}

/** Replaces content that is empty or that failed to load. */
export function StatusPanel({ icon, title, description, onRetry }: StatusPanelProps) {
  const haloSize = useIsShortWindow() ? 96 : 132;
  useAnnouncement(`${title}. ${description}`);

  return (
    <CenteredMessage
      alwaysBounceVertical={false}
      illustration={
        <Halo size={haloSize}>
          <Icon
            name={icon ?? 'alert-circle-outline'}
            size={haloSize / 3}
            color={icon ? 'primary' : 'danger'}
          />
        </Halo>
      }
      title={title}
      description={description}
      action={onRetry && <Button label="Try again" variant="neutral" onPress={onRetry} />}
    />
  );
}
