import { HistoryPlaceholder } from '@/features/history';
import { Button } from '@/shared/components';

export function HistoryLoadError({ onRetry }: { onRetry: () => void }) {
  return (
    <HistoryPlaceholder
      icon="alert-circle-outline"
      title="Messages didn't load"
      description="Nothing has been erased. They are still on this phone."
      action={<Button label="Try again" variant="neutral" onPress={onRetry} />}
    />
  );
}
