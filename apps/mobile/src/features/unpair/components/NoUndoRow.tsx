import { FeatureRow } from '@/shared/components';

export function NoUndoRow() {
  return (
    <FeatureRow
      icon="refresh-outline"
      title="There is no undo"
      description="A new pairing starts from nothing."
    />
  );
}
