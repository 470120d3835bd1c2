import { View } from 'react-native';

import { useStyles } from '@/shared/hooks';

import { SkeletonBar } from './Skeleton';
import { buildStyles } from './styles/HistoryRow.styles';

const TEXT_WIDTHS = ['88%', '64%', '78%', '52%', '70%'] as const;

/** Placeholders for a list of `HistoryRow`, each fainter than the one above. */
export function SkeletonRows({ variant }: { variant: 'row' | 'card' }) {
  const styles = useStyles(buildStyles);

  return TEXT_WIDTHS.map((textWidth, rowIndex) => (
    <View key={rowIndex} style={[styles[variant], { opacity: 1 - rowIndex / TEXT_WIDTHS.length }]}>
      <View style={[styles.button, variant === 'card' && styles.cardButton]}>
        <View style={styles.thumbnail} />
        <View style={styles.skeletonText}>
          <SkeletonBar width="24%" />
          <SkeletonBar width={textWidth} />
        </View>
      </View>
    </View>
  ));
}
