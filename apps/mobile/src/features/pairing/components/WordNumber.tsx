import { AppText } from '@/shared/components';

export function WordNumber({ index }: { index: number }) {
  return (
    <AppText aria-hidden variant="overline" color="primary">
      {index + 1}
    </AppText>
  );
}
