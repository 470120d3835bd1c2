import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);

  return (
    <AppText role="alert" variant="secondary" color="danger">
      {message}
    </AppText>
  );
}
