import { AppText } from '@/shared/components';

import { styles } from './styles/WordNumber.styles';

export function WordNumber({ index }: { index: number }) {
  return (
    <AppText aria-hidden variant="overline" color="primary" style={styles.number}>
      {index + 1}
    </AppText>
  );
}
